import { useQueryClient } from '@tanstack/react-query';
import { useMemo, type PropsWithChildren } from 'react';
import { CalendarContext } from '../hooks/common/useCalendar';
import { useCurrentTime } from '../hooks/common/useCurrentTime';
import { useOnChange } from '../hooks/common/useOnChange';
import { useServerConfig } from '../hooks/common/useServerConfig';
import { DistrictCalendar } from '../utils/dates';

/** Makes open screens follow the district's midnight. */
export function CalendarProvider({ children }: PropsWithChildren): React.JSX.Element {
  const { timeZone } = useServerConfig();
  const queryClient = useQueryClient();
  const nowMs = useCurrentTime();
  const today = new DistrictCalendar(timeZone).getDate(new Date(nowMs).toISOString());
  // A new instance each day also invalidates the values that are memoized on the calendar.
  const context = useMemo(
    () => ({ calendar: new DistrictCalendar(timeZone), today }),
    [timeZone, today],
  );

  // The server derives statuses such as "overdue" and "ended" from the date, and publishes no change.
  useOnChange(today, () => queryClient.invalidateQueries());

  return <CalendarContext value={context}>{children}</CalendarContext>;
}
