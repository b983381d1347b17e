import { DistrictCalendar } from '../dates';
import { getCurrentStatus } from './invoices';

const calendar = new DistrictCalendar('Europe/Berlin');

it.each([
  ['unpaid', 0, 'unpaid'],
  ['unpaid', -1, 'overdue'],
  ['pending', -1, 'pending'],
])('shows a cached %s invoice that is due in %i days as %s', (status, dayCount, expectedStatus) => {
  const dueDate = calendar.addDays(calendar.getToday(), dayCount);

  expect(getCurrentStatus({ status, dueDate }, calendar)).toBe(expectedStatus);
});
