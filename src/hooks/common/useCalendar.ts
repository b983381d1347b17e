import { createContext, useContext } from 'react';
import type { DistrictCalendar } from '../../utils/dates';

export const CalendarContext = createContext<{ calendar: DistrictCalendar; today: string } | null>(
  null,
);

/** The calling component renders again at the district's midnight. */
export function useCalendar(): DistrictCalendar {
  const context = useContext(CalendarContext);
  if (!context) {
    throw new Error('useCalendar was called outside CalendarProvider');
  }
  return context.calendar;
}
