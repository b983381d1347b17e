import { DistrictCalendar } from '../dates';
import { getScheduleFields, getScheduleValues } from './scheduleForm';
import { listMonthlyDates } from './schedules';

const calendar = new DistrictCalendar('Europe/Berlin');

function createSchedule(issuedDates, plannedDates, overrides = {}) {
  return {
    title: 'Tuition',
    lines: [{ title: 'Tuition', qty: 1, price: '600.00' }],
    classes: [],
    billingAccounts: [],
    leadDayCount: 14,
    dueDates: [...issuedDates, ...plannedDates],
    periods: [
      ...issuedDates.map(dueDate => ({ dueDate, status: 'issued' })),
      ...plannedDates.map(dueDate => ({ dueDate, status: 'planned' })),
    ],
    ...overrides,
  };
}

it('returns to day 31 after a shorter month', () => {
  expect(listMonthlyDates('2028-01-31', 3, calendar)).toEqual([
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
  ]);
});

describe.each([
  ['monthly', ['2027-01-05'], ['2027-02-10', '2027-03-10']],
  ['chosen', ['2027-01-31'], ['2027-02-28', '2027-03-31']],
  ['chosen', ['2027-01-05'], ['2027-01-19']],
  ['chosen', ['2027-01-05'], []],
])('the %s dates after issued %j and planned %j', (dateKind, issuedDates, plannedDates) => {
  const schedule = createSchedule(issuedDates, plannedDates);

  it('open in that mode', () => {
    expect(getScheduleValues(schedule, calendar).dateKind).toBe(dateKind);
  });

  it('are saved unchanged', () => {
    expect(getScheduleFields(schedule, calendar).dueDates).toEqual(schedule.dueDates);
  });
});

it('keeps the total of a discount line that has a quantity', () => {
  const lines = [{ title: 'Voucher', qty: 2, price: '-10.00' }];

  const fields = getScheduleFields(createSchedule([], ['2027-02-05'], { lines }), calendar);

  expect(fields.lines).toMatchObject([{ quantity: '1', unitPrice: '-20' }]);
});
