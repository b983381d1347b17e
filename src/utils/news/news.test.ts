import '../../config/i18n';
import { DistrictCalendar } from '../dates';
import { formatAge } from './news';

afterEach(() => jest.useRealTimers());

it.each([
  ['2027-01-08T09:02:00Z', 'Just now'],
  ['2027-01-08T08:59:00Z', '1 minute ago'],
  ['2027-01-07T23:00:00Z', '10 hours ago'],
  ['2027-01-07T22:59:00Z', 'Yesterday'],
  ['2026-12-30T09:00:00Z', '30 Dec 2026'],
])('formats %s as "%s" on 8 January at 10:00 in Berlin', (timestamp, expectedText) => {
  jest.useFakeTimers({ now: new Date('2027-01-08T09:00:00Z') });

  expect(formatAge(timestamp, new DistrictCalendar('Europe/Berlin'))).toBe(expectedText);
});
