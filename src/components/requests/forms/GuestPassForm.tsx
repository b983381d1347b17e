import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { CommonRequestValues, RequestInput } from '../../../types/requests';
import { getDateRanges, getTextRules, validateMinDate } from '../../../utils/requests/requestRules';
import { Card, FormDateField, FormTextField } from '../../common';
import { RequestFormLayout, type RequestFormProps } from './RequestFormLayout';

type GuestPassValues = CommonRequestValues & { guestName: string; date: string };

function toRequestInput({ guestName, date }: GuestPassValues): RequestInput {
  return { type: 'guest_pass', fields: { guestName: guestName.trim(), date } };
}

export function GuestPassForm(props: RequestFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const dateRange = getDateRanges(limits, useCalendar()).guestPass;
  const draft = props.failedRequest?.payload;
  const form = useForm<GuestPassValues>({
    defaultValues: {
      ...props.commonValues,
      guestName: '',
      date: dateRange.minDate,
      ...(draft?.type === 'guest_pass' && draft.fields),
    },
  });

  return (
    <RequestFormLayout
      {...props}
      form={form}
      fieldNames={{ 'fields.guestName': 'guestName', 'fields.date': 'date' }}
      toRequestInput={toRequestInput}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="guestName"
          rules={getTextRules(limits).guestName}
          label={t('requestForms.guestPass.name')}
          placeholder={t('requestForms.guestPass.namePlaceholder')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <FormDateField
          control={form.control}
          name="date"
          label={t('requestForms.guestPass.date')}
          hint={t('requestForms.guestPass.dateHint')}
          {...dateRange}
          validate={date => validateMinDate(date, dateRange, 'date_in_past')}
        />
      </Card>
    </RequestFormLayout>
  );
}
