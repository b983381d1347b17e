import { useMemo } from 'react';
import { DistrictCalendar } from '../../utils/dates';
import { useServerConfig } from './useServerConfig';

export function useCalendar(): DistrictCalendar {
  const { timeZone } = useServerConfig();
  return useMemo(() => new DistrictCalendar(timeZone), [timeZone]);
}
