import { formatAmount } from './money';

it.each([
  ['1250.50', '€1,250.50'],
  ['-149.50', '-€149.50'],
  ['9999999999.99', '€9,999,999,999.99'],
])('formats %s as %s', (amount, expectedText) => {
  expect(formatAmount(amount, 'EUR')).toBe(expectedText);
});
