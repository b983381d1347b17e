import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useOnChange } from '../../hooks/common/useOnChange';
import { usePrefilledField } from '../../hooks/common/usePrefilledField';
import type { ContractValues } from '../../types/contracts';
import { getTermEndDate } from '../../utils/contracts/contracts';
import { Card, ChipGroup, FormDateField } from '../common';

const TERM_YEAR_COUNTS = [1, 2, 3, 5];

type TermFieldsProps = { form: UseFormReturn<ContractValues> };

export function TermFields({ form }: TermFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });
  const endDateField = usePrefilledField(form, 'endDate');
  const [chosenYearCount, setChosenYearCount] = useState<number>();
  const getEndDate = (yearCount: number): string => getTermEndDate(startDate, yearCount, calendar);

  useOnChange(startDate, () => {
    if (chosenYearCount) {
      endDateField.suggestValue(getEndDate(chosenYearCount));
    }
  });

  function selectTermEnd(date: string): void {
    setChosenYearCount(TERM_YEAR_COUNTS.find(count => getEndDate(count) === date));
    endDateField.applyValue(date);
  }

  return (
    <Card title={t('contracts.term.title')}>
      <FormDateField
        control={form.control}
        name="startDate"
        label={t('contracts.fields.startDate')}
        dependentField="endDate"
        isRequired
        hasYearButtons
      />
      <FormDateField
        control={form.control}
        name="endDate"
        label={t('contracts.fields.endDate')}
        minDate={startDate}
        validate={(date, values) =>
          date < values.startDate ? t('fieldErrors.contract_end_before_start') : undefined
        }
        isRequired
        hasYearButtons
      />
      <ChipGroup
        label={t('contracts.term.length')}
        options={TERM_YEAR_COUNTS.map(count => ({
          value: getEndDate(count),
          label: t('contracts.term.years', { count }),
        }))}
        value={endDate}
        onChange={selectTermEnd}
      />
    </Card>
  );
}
