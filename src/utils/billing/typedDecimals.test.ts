import { listDecimalReadings, parseTypedDecimal } from './typedDecimals';

describe('parseTypedDecimal', () => {
  it.each([
    ['12400', '12400'],
    [' 7,4 ', '7.4'],
    ['0.3142', '0.3142'],
    ['0,314', '0.314'],
    [',5', '0.5'],
    ['007.50', '7.5'],
    ['3.', '3'],
    ['1234.567', '1234.567'],
    ['7.4250', '7.425'],
  ])('returns "%s" as %s', (text, expectedDecimal) => {
    expect(parseTypedDecimal(text)).toBe(expectedDecimal);
  });

  it.each(['', '.', '-1', '1e3', '12,400', '7.425', '1,250.50', '12345678901'])(
    'returns null for "%s"',
    text => {
      expect(parseTypedDecimal(text)).toBeNull();
    },
  );
});

describe('listDecimalReadings', () => {
  it.each([
    ['12,400', ['12400', '12.40']],
    ['7.425', ['7425', '7.4250']],
    ['7.42', []],
  ])('returns for "%s" the readings %j', (text, expectedReadings) => {
    expect(listDecimalReadings(text)).toEqual(expectedReadings);
  });
});
