import '../../config/i18n';
import {
  describeRemainingTime,
  describeTerm,
  getContractPhase,
  getElapsedPercent,
  getTermEndDate,
} from './contracts';
import { DistrictCalendar } from '../dates';

const calendar = new DistrictCalendar('Europe/Berlin');
const term = {
  status: 'active',
  startDate: '2026-03-01',
  endDate: '2028-02-29',
  terminationDate: null,
};

beforeEach(() => {
  jest.spyOn(calendar, 'getNow').mockImplementation(() => calendar.parseDate('2027-01-08T10:00'));
});

it.each([
  ['2027-01-01', 1, '2027-12-31'],
  ['2027-03-01', 1, '2028-02-29'],
  ['2028-02-29', 1, '2029-02-28'],
  ['2027-06-15', 3, '2030-06-14'],
])('a term from %s of %i years ends on %s', (startDate, yearCount, expectedDate) => {
  expect(getTermEndDate(startDate, yearCount, calendar)).toBe(expectedDate);
});

it.each([
  [{}, 'Until 29 Feb 2028'],
  [{ startDate: '2027-02-01' }, 'Starts 1 Feb 2027'],
  [{ status: 'ended', endDate: '2026-12-31' }, 'Ended 31 Dec 2026'],
  [{ status: 'ended', terminationDate: '2027-01-05' }, 'Ended 5 Jan 2027'],
])('describes the term %j as "%s"', (overrides, expectedText) => {
  expect(describeTerm({ ...term, ...overrides }, calendar)).toBe(expectedText);
});

it.each([
  ['2028-02-29', '13 months left'],
  ['2027-02-28', '51 days left'],
  ['2027-01-09', 'Ends tomorrow'],
  ['2027-01-08', 'Ends today'],
  ['2027-01-07', null],
])('describes the time until %s as %p', (endDate, expectedText) => {
  expect(describeRemainingTime({ ...term, endDate }, calendar)).toBe(expectedText);
});

it.each([
  ['2027-01-03', '2027-01-12', 50],
  ['2027-01-08', '2027-01-08', 0],
  ['2027-02-01', '2027-12-31', 0],
  ['2026-01-01', '2026-12-31', 100],
])('a term from %s to %s has elapsed by %i percent', (startDate, endDate, expectedPercent) => {
  expect(getElapsedPercent({ ...term, startDate, endDate }, calendar)).toBe(expectedPercent);
});

it.each([
  [{ startDate: '2027-01-09' }, 'upcoming'],
  [{ startDate: '2027-01-08', endDate: '2027-01-08' }, 'active'],
  [{ endDate: '2027-01-07' }, 'ended'],
  [{ startDate: '2027-03-01', status: 'ended' }, 'ended'],
])('returns the phase of the term %j', (overrides, expectedPhase) => {
  expect(getContractPhase({ ...term, ...overrides }, calendar)).toBe(expectedPhase);
});
