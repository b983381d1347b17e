import { formatAndroidName } from './deviceName';

it.each([
  ['Google', 'Pixel 8', 'Google Pixel 8, Android 15'],
  ['samsung', 'SM-S921B', 'Samsung SM-S921B, Android 15'],
  ['OnePlus', 'ONEPLUS A6013', 'ONEPLUS A6013, Android 15'],
])('formats %s and %s as "%s"', (Manufacturer, Model, expected) => {
  expect(formatAndroidName({ Manufacturer, Model, Release: '15' })).toBe(expected);
});

it("truncates a name to the server's limit", () => {
  const device = { Manufacturer: 'Acme', Model: 'X'.repeat(100), Release: '15' };

  expect(formatAndroidName(device)).toHaveLength(80);
});
