import { isRangeFree, selectSlot } from './slotSelection';

const HOUR_MS = 3_600_000;

function createRange(startHour, endHour = startHour + 0.5) {
  return {
    start: new Date(startHour * HOUR_MS).toISOString(),
    end: new Date(endHour * HOUR_MS).toISOString(),
  };
}

// 09:00 to 17:00, with 14:00 to 15:00 occupied.
const slots = Array.from({ length: 16 }, (_, index) => ({
  ...createRange(9 + index / 2),
  status: index === 10 || index === 11 ? 'occupied' : 'free',
}));
const grid = { slots, maxMinutes: 240 };

describe('selectSlot', () => {
  it.each([
    ['starts a range', null, 11, createRange(11)],
    ['extends forwards', createRange(11), 12, createRange(11, 12.5)],
    ['extends backwards', createRange(11), 10, createRange(10, 11.5)],
    ['extends to exactly the maximum', createRange(9), 12.5, createRange(9, 13)],
    ['clears the only slot', createRange(11), 11, null],
    ['removes the first slot', createRange(11, 13), 11, createRange(11.5, 13)],
    ['removes the last slot', createRange(11, 13), 12.5, createRange(11, 12.5)],
    ['ends the range with an inner slot', createRange(11, 13), 11.5, createRange(11, 12)],
  ])('%s', (_behaviour, range, pressedHour, expectedRange) => {
    expect(selectSlot(range, createRange(pressedHour), grid)).toEqual({ range: expectedRange });
  });

  it.each([
    ['tooLong', 9, 13],
    ['occupied', 13.5, 15],
  ])('restarts with reason %s from hour %d to hour %d', (restartReason, firstHour, pressedHour) => {
    expect(selectSlot(createRange(firstHour), createRange(pressedHour), grid)).toEqual({
      range: createRange(pressedHour),
      restartReason,
    });
  });
});

describe('isRangeFree', () => {
  it.each([
    [13, 14, true],
    [15, 17, true],
    [14.5, 15.5, false],
    [8.5, 10, false],
    [16, 17.5, false],
  ])('from hour %d to hour %d is %s', (startHour, endHour, expected) => {
    expect(isRangeFree(createRange(startHour, endHour), slots)).toBe(expected);
  });
});
