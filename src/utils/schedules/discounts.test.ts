import { parseTypedPercent } from './discounts';

it.each([
  ['10', '10'],
  ['12,5 %', '12.5'],
  ['100', '100'],
  ['100.01', null],
  ['0', null],
  ['-5', null],
  ['1.005', null],
])('reads the percentage "%s" as %s', (text, expected) => {
  expect(parseTypedPercent(text)).toBe(expected);
});
