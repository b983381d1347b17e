import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { getMonth } from '../../utils/dates';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { MonthGrid } from './MonthGrid';

const MONTHS_PER_YEAR = 12;

type DateSheetProps = {
  title: string;
  /** Empty when no date is selected. Every date is YYYY-MM-DD. */
  selectedDate: string;
  minDate?: string;
  maxDate?: string;
  hasYearButtons?: boolean;
  onSelect: (date: string) => void;
  onDismiss: () => void;
};

/** Picks a date. It is visible while it is mounted. */
export function DateSheet({
  title,
  hasYearButtons,
  onDismiss,
  ...gridProps
}: DateSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { selectedDate, minDate } = gridProps;
  const [requestedMonth, setRequestedMonth] = useState(
    getMonth(selectedDate || minDate || calendar.getToday()),
  );
  // A month before `minDate` has no date to select.
  const month = minDate && requestedMonth < getMonth(minDate) ? getMonth(minDate) : requestedMonth;

  return (
    <BottomSheet isVisible title={title} onDismiss={onDismiss}>
      <MonthGrid {...gridProps} month={month} onMonthChange={setRequestedMonth} />
      {hasYearButtons && (
        <ButtonRow>
          <Button
            variant="text"
            label={t('common.previousYear')}
            onPress={() => setRequestedMonth(calendar.addMonths(month, -MONTHS_PER_YEAR))}
          />
          <Button
            variant="text"
            label={t('common.nextYear')}
            onPress={() => setRequestedMonth(calendar.addMonths(month, MONTHS_PER_YEAR))}
          />
        </ButtonRow>
      )}
    </BottomSheet>
  );
}
