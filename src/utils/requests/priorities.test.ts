import '../../config/i18n';
import { DistrictCalendar } from '../dates';
import { compareByPriority, describeDelay, describeDueTime, isLate } from './priorities';

const NOW_MS = Date.parse('2027-01-08T09:00:00Z');

function createRequest(overrides) {
  return {
    number: 1001,
    status: 'accepted',
    dueAt: '2027-01-08T08:00:00Z',
    fulfilledAt: null,
    pass: null,
    isUrgent: false,
    isDuplicate: false,
    ...overrides,
  };
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW_MS));

afterEach(() => jest.mocked(Date.now).mockRestore());

it.each([
  [{}, true],
  [{ dueAt: '2027-01-08T09:00:00Z' }, false],
  [{ status: 'rejected' }, false],
  [{ fulfilledAt: '2027-01-08T08:30:00Z' }, false],
  [{ isDuplicate: true }, false],
])('for a request with %j, isLate returns %s', (overrides, expectedResult) => {
  expect(isLate(createRequest(overrides), NOW_MS)).toBe(expectedResult);
});

it('orders urgent work first, then by due time, and duplicates last', () => {
  const requests = [
    createRequest({ number: 1, isUrgent: true, isDuplicate: true }),
    createRequest({ number: 2, dueAt: '2027-01-09T08:00:00Z' }),
    createRequest({ number: 3 }),
    createRequest({ number: 4, isUrgent: true, dueAt: '2027-01-10T08:00:00Z' }),
  ];

  expect(requests.sort(compareByPriority).map(({ number }) => number)).toEqual([4, 3, 2, 1]);
});

it('orders late work before an earlier taxi that has started', () => {
  const taxi = createRequest({
    dueAt: '2027-01-08T07:00:00Z',
    fulfilledAt: '2027-01-08T07:00:00Z',
  });

  expect(compareByPriority(createRequest({}), taxi)).toBeLessThan(0);
});

it.each([
  ['2027-01-08T08:59:50Z', '1 min late'],
  ['2027-01-08T08:01:00Z', '59 min late'],
  ['2027-01-07T09:01:00Z', '23 h late'],
  ['2027-01-07T09:00:00Z', '1 day late'],
  ['2027-01-05T10:00:00Z', '2 days late'],
])('describes the delay since %s as "%s"', (dueAt, expectedText) => {
  expect(describeDelay(dueAt, NOW_MS)).toBe(expectedText);
});

it.each([
  ['2027-01-08T13:00:00Z', 'Due 14:00'],
  ['2027-01-08T23:00:00Z', 'Due today'],
  ['2027-01-10T23:00:00Z', 'Due 10 Jan'],
  ['2027-01-11T09:00:00Z', 'Due 11 Jan'],
])('describes the due time %s as "%s" in Berlin', (dueAt, expectedText) => {
  expect(describeDueTime(dueAt, new DistrictCalendar('Europe/Berlin'))).toBe(expectedText);
});
