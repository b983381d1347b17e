import { useState } from 'react';
import { useCalendar } from '../../hooks/common/useCalendar';
import { getMonth } from '../../utils/dates';
import { BottomSheet } from './BottomSheet';
import { MonthGrid } from './MonthGrid';

type DateSheetProps = {
  title: string;
  /** Empty when no date is selected. Every date is YYYY-MM-DD. */
  selectedDate: string;
  minDate?: string;
  maxDate?: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
};

/** Picks a date. It is visible while it is mounted. */
export function DateSheet({ title, onDismiss, ...gridProps }: DateSheetProps): React.JSX.Element {
  const calendar = useCalendar();
  const [month, setMonth] = useState(
    getMonth(gridProps.selectedDate || gridProps.minDate || calendar.getToday()),
  );

  return (
    <BottomSheet isVisible title={title} onDismiss={onDismiss}>
      <MonthGrid {...gridProps} month={month} onMonthChange={setMonth} />
    </BottomSheet>
  );
}
