import { useState } from 'react';
import { useCalendar } from './useCalendar';

/**
 * The YYYY-MM-DD date of a day picker, by default today. A date that midnight moves into the past
 * becomes today, and one that was already past when the user chose it stays.
 */
export function useSelectedDate(initialDate?: string): [string, (date: string) => void] {
  const today = useCalendar().getToday();
  const [selection, setSelection] = useState({ date: initialDate ?? today, wasPast: false });
  const selectedDate = selection.wasPast || selection.date >= today ? selection.date : today;

  return [selectedDate, date => setSelection({ date, wasPast: date < today })];
}
