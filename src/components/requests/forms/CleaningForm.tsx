import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { CleaningSlot, CommonRequestValues, RequestInput } from '../../../types/requests';
import { getMonth } from '../../../utils/dates';
import { getDateRanges, validateMinDate } from '../../../utils/requests/requestRules';
import { Card, Field, MonthGrid } from '../../common';
import { CleaningSlotField } from './CleaningSlotField';
import { RequestFormLayout, type RequestFormProps } from './RequestFormLayout';

type CleaningValues = CommonRequestValues & { date: string; slot: CleaningSlot };

function toRequestInput({ date, slot }: CleaningValues): RequestInput {
  return { type: 'cleaning', fields: { date, slot } };
}

export function CleaningForm(props: RequestFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const dateRange = getDateRanges(limits, useCalendar()).cleaning;
  const draft = props.failedRequest?.payload;
  const form = useForm<CleaningValues>({
    defaultValues: {
      ...props.commonValues,
      date: dateRange.minDate,
      slot: undefined,
      ...(draft?.type === 'cleaning' && draft.fields),
    },
  });
  const { field: date, fieldState: dateState } = useController({
    control: form.control,
    name: 'date',
    rules: { validate: value => validateMinDate(value, dateRange, 'cleaning_too_soon') },
  });
  const [month, setMonth] = useState(getMonth(date.value));

  function selectDate(selectedDate: string): void {
    date.onChange(selectedDate);
    form.clearErrors('slot');
  }

  return (
    <RequestFormLayout
      {...props}
      form={form}
      fieldNames={{ 'fields.date': 'date', 'fields.slot': 'slot' }}
      toRequestInput={toRequestInput}
    >
      <Card>
        <Field label={t('requestForms.cleaning.date')} error={dateState.error?.message}>
          <MonthGrid
            month={month}
            selectedDate={date.value}
            {...dateRange}
            onMonthChange={setMonth}
            onSelect={selectDate}
          />
        </Field>
      </Card>
      <Card>
        <CleaningSlotField control={form.control} name="slot" date={date.value} />
      </Card>
    </RequestFormLayout>
  );
}
