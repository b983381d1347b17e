import { DistrictCalendar } from '../dates';
import { getRentValues } from './rent';

it.each([
  ['2026-12-31', '2027-02'],
  ['2027-01-08', '2027-01'],
  ['2027-04-15', '2027-04'],
])('invoices a tenancy that starts on %s from %s by default', (startDate, firstMonth) => {
  const calendar = new DistrictCalendar('Europe/Berlin');
  jest.spyOn(calendar, 'getToday').mockReturnValue('2027-01-08');
  const contract = { startDate, endDate: '2027-12-31', rent: null };

  expect(getRentValues(contract, calendar)).toMatchObject({ firstMonth });
});
