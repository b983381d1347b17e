import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { CommonRequestValues, RequestFormProps, RequestInput } from '../../types/requestForms';
import {
  getDateRanges,
  getTextRules,
  normalizePlate,
  validateCarPassEnd,
  validateCarPassStart,
} from '../../utils/requests/requestRules';
import { Card, FormTextField, FormTimeField } from '../common';
import { RequestFormLayout } from './RequestFormLayout';

const DEFAULT_DURATION_HOURS = 2;

type CarPassValues = CommonRequestValues & { plate: string; validFrom: string; validTo: string };

function toRequestInput({ plate, validFrom, validTo }: CarPassValues): RequestInput {
  return { type: 'car_pass', fields: { plate: normalizePlate(plate), validFrom, validTo } };
}

export function CarPassForm(props: RequestFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const calendar = useCalendar();
  const startRange = getDateRanges(limits, calendar).carPass;
  const draft = props.failedRequest?.payload;
  const form = useForm<CarPassValues>({
    defaultValues: {
      ...props.commonValues,
      plate: '',
      validFrom: calendar.getFullHour(1),
      validTo: calendar.getFullHour(1 + DEFAULT_DURATION_HOURS),
      ...(draft?.type === 'car_pass' && draft.fields),
    },
  });

  /** Keeps the duration when the start moves, as calendar apps do. */
  function shiftEnd(offsetMs: number): void {
    const validTo = new Date(Date.parse(form.getValues('validTo')) + offsetMs).toISOString();
    form.setValue('validTo', validTo, { shouldValidate: true });
  }

  return (
    <RequestFormLayout
      {...props}
      form={form}
      fieldNames={{
        'fields.plate': 'plate',
        'fields.validFrom': 'validFrom',
        'fields.validTo': 'validTo',
      }}
      toRequestInput={toRequestInput}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="plate"
          rules={getTextRules(limits).plate}
          label={t('requestForms.carPass.plate')}
          placeholder={t('requestForms.carPass.platePlaceholder')}
          hint={t('requestForms.carPass.plateHint', { limit: limits.plateMaxLength })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Card>
      <Card>
        <FormTimeField
          control={form.control}
          name="validFrom"
          label={t('requestForms.carPass.start')}
          {...startRange}
          validate={validFrom => validateCarPassStart(validFrom, limits)}
          onShift={shiftEnd}
        />
        <FormTimeField
          control={form.control}
          name="validTo"
          label={t('requestForms.carPass.end')}
          hint={t('requestForms.carPass.windowHint', {
            hours: limits.carPassMaxHours,
            days: limits.carPassMaxDaysAhead,
          })}
          minDate={startRange.minDate}
          validate={(_, values) => validateCarPassEnd(values, limits)}
        />
      </Card>
    </RequestFormLayout>
  );
}
