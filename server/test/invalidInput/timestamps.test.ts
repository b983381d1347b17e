import { describe, expect, it } from 'vitest';
import { timestampSchema } from '../../src/common/schemas.js';
import { eventCursorSchema } from '../../src/modules/events/events.schemas.js';

describe.each([
  ['a timestamp', timestampSchema],
  ["an event cursor's start", eventCursorSchema.shape.start],
])('%s', (_name, schema) => {
  it.each([
    ['year 0', '0000-01-01T00:00:00Z'],
    ['an offset of 16 hours', '2027-01-08T09:00:00+16:00'],
    ['an offset of -23:59', '2027-01-08T09:00:00-23:59'],
    ['200 fractional digits', `2027-01-08T09:00:00.${'1'.repeat(200)}Z`],
  ])('cannot have %s, which PostgreSQL rejects', (_description, timestamp) => {
    expect(schema.safeParse(timestamp).success).toBe(false);
  });

  it.each(['2027-01-08T09:00:00+14:00', '2027-01-08T09:00:00.123456789Z'])(
    'can be %s',
    timestamp => {
      expect(schema.safeParse(timestamp).success).toBe(true);
    },
  );
});
