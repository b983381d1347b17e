import { describe, expect, it } from 'vitest';
import { parseDate } from '../../src/modules/imports/formats/dates.js';
import { NumberParser, parsePercent } from '../../src/modules/imports/formats/numbers.js';

describe('parseAmount', () => {
  const parser = new NumberParser('EUR');

  it.each([
    ['1250.5', 'point', '1250.50'],
    ['€1,250.50', 'point', '1250.50'],
    ["1'250.50", 'point', '1250.50'],
    ['1,25,000.00', 'point', '125000.00'],
    ['.5', 'point', '0.50'],
    ['12.5000', 'point', '12.50'],
    ['1.250,50 €', 'comma', '1250.50'],
    ['eur 1 250,50', 'comma', '1250.50'],
    ['-€149.50', 'point', '-149.50'],
    ['€ −149.50', 'point', '-149.50'],
    ['(€149.50)', 'point', '-149.50'],
    ['149,50-', 'comma', '-149.50'],
    ['-0', 'point', '0.00'],
    [0.1 + 0.2, 'comma', '0.30'],
    [9999999999.99, 'point', '9999999999.99'],
  ])('reads %j with a decimal %s as %s', (cell, separator, expected) => {
    expect(parser.parseAmount(cell, separator)).toBe(expected);
  });

  it.each([
    '',
    '-',
    '.',
    '€',
    '$12',
    '12,34',
    '0,250',
    '1.234',
    '1€500',
    '1e3',
    '10%',
    '(-5)',
    100 / 3,
    1e30,
    NaN,
  ])('rejects %j with a decimal point', cell => {
    expect(parser.parseAmount(cell, 'point')).toBeNull();
  });
});

describe('parseDate', () => {
  it.each([
    ['2027-03-04', 'day_first'],
    ['2027/3/4', 'day_first'],
    ['20270304', 'day_first'],
    ['2027-03-04 17:30:00', 'day_first'],
    ['2027-03-04T00:00:00.000Z', 'day_first'],
    ['04/03/2027', 'day_first'],
    ['4.3.27', 'day_first'],
    ['3/4/2027 12:00 AM', 'month_first'],
    ['4-Mar-27', 'month_first'],
    ['4th March 2027', 'month_first'],
    ['Thursday, March 4, 2027', 'day_first'],
  ])('reads %s in a %s file as 4 March 2027', (cell, order) => {
    expect(parseDate(cell, order)).toBe('2027-03-04');
  });

  it.each([
    '29/02/2027',
    '03/24/2027',
    '4/3',
    '4/3/202',
    '4 Marzo 2027',
    '2027-03-03T23:00:00Z',
    46450,
  ])('rejects %j in a day-first file', cell => {
    expect(parseDate(cell, 'day_first')).toBeNull();
  });
});

describe('parsePercent', () => {
  it.each([
    ['10%', '0.10'],
    ['12,5 %', '0.125'],
    [5, '0.05'],
    ['100', '1.00'],
    ['100.5', null],
    ['half', null],
  ])('returns for %j the rate %j', (cell, expected) => {
    expect(parsePercent(cell)).toBe(expected);
  });
});
