import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { CommonRequestValues, RequestInput } from '../../../types/requests';
import {
  getLastSelectableDate,
  getTextRules,
  normalizePlate,
  validateCarPassEnd,
  validateCarPassStart,
} from '../../../utils/requests/requestRules';
import { getMovedEnd } from '../../../utils/timeRanges';
import { Card, FormTextField, FormTimeField } from '../../common';
import { RequestFormLayout, type RequestFormProps } from './RequestFormLayout';

const DEFAULT_DURATION_HOURS = 3;

type CarPassValues = CommonRequestValues & { plate: string; validFrom: string; validTo: string };

function toRequestInput({ plate, validFrom, validTo }: CarPassValues): RequestInput {
  return { type: 'car_pass', fields: { plate: normalizePlate(plate), validFrom, validTo } };
}

export function CarPassForm(props: RequestFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const calendar = useCalendar();
  const draft = props.failedRequest?.payload;
  const form = useForm<CarPassValues>({
    defaultValues: {
      ...props.commonValues,
      plate: '',
      // The current hour, so that the pass is valid for a car that is already at the gate.
      validFrom: calendar.getFullHour(0),
      validTo: calendar.getFullHour(DEFAULT_DURATION_HOURS),
      ...(draft?.type === 'car_pass' && draft.fields),
    },
  });
  const [validFrom, validTo] = useWatch({ control: form.control, name: ['validFrom', 'validTo'] });

  function moveEnd(start: string): void {
    const end = getMovedEnd({ start: validFrom, end: validTo }, start, calendar);
    form.setValue('validTo', end, { shouldValidate: true });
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
          minDate={calendar.getToday()}
          maxDate={getLastSelectableDate(validFrom, limits.carPassMaxDaysAhead, calendar)}
          validate={value => validateCarPassStart(value, limits)}
          onChange={moveEnd}
        />
        <FormTimeField
          control={form.control}
          name="validTo"
          label={t('requestForms.carPass.end')}
          hint={t('requestForms.carPass.windowHint', {
            hours: limits.carPassMaxHours,
            days: limits.carPassMaxDaysAhead,
          })}
          minDate={calendar.getDate(validFrom)}
          validate={(_, values) => validateCarPassEnd(values, limits)}
        />
      </Card>
    </RequestFormLayout>
  );
}
