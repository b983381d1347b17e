import {
  calculatePercent,
  formatAmount,
  multiplyDecimals,
  parseTypedAmount,
  sumAmounts,
} from './money';

it.each([
  ['1250.50', '€1,250.50'],
  ['-149.50', '-€149.50'],
  ['9999999999.99', '€9,999,999,999.99'],
])('formats %s as %s', (amount, expectedText) => {
  expect(formatAmount(amount, 'EUR')).toBe(expectedText);
});

it.each([
  ['1250.50', '1250.50'],
  ['1250,5', '1250.50'],
  [' 007 ', '7.00'],
  [',5', '0.50'],
  ['12.', '12.00'],
  ['9999999999.99', '9999999999.99'],
  ['10000000000', null],
  ['1.250', null],
  ['1,250.50', null],
  ['-5', null],
  ['1e3', null],
  ['.', null],
  ['', null],
])('reads the typed amount "%s" as %s', (text, expectedAmount) => {
  expect(parseTypedAmount(text)).toBe(expectedAmount);
});

it.each([
  [['0.10', '0.10', '0.10'], '0.30'],
  [['1.00', '-1.05'], '-0.05'],
  [[], '0.00'],
])('adds %j exactly', (amounts, expectedSum) => {
  expect(sumAmounts(amounts)).toBe(expectedSum);
});

it.each([
  ['999.99', '1000.00', 99],
  ['1000.00', '1000.00', 100],
  ['0.00', '0.00', 0],
])('calculates %s of %s as %i percent', (partialAmount, totalAmount, expectedPercent) => {
  expect(calculatePercent(partialAmount, totalAmount)).toBe(expectedPercent);
});

describe('multiplyDecimals', () => {
  it.each([
    ['12400', '0.3142', '3896.08'],
    ['1.005', '1', '1.01'],
    ['1.004999', '1', '1.00'],
    ['3', '4', '12.00'],
  ])('returns %s × %s as %s', (left, right, expectedAmount) => {
    expect(multiplyDecimals(left, right)).toBe(expectedAmount);
  });
});
