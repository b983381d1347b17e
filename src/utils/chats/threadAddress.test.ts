import { getStaffTarget, parseThreadAddress } from './threadAddress';

it.each([
  [{ threadId: 'thread-1' }, { threadId: 'thread-1' }],
  [{ threadId: undefined, kind: 'admin' }, { kind: 'admin' }],
  [{ kind: 'manager', section: 'school' }, { kind: 'support' }],
  [{ kind: 'mentor' }, { kind: 'support' }],
  [undefined, { kind: 'support' }],
])('parseThreadAddress(%j) is %j', (params, expected) => {
  expect(parseThreadAddress(params)).toStrictEqual(expected);
});

it.each([
  ['school', { kind: 'admin' }],
  ['office', { kind: 'manager', section: 'office' }],
  ['city', { kind: 'support' }],
])('getStaffTarget(%s) is %j', (section, expected) => {
  expect(getStaffTarget(section)).toEqual(expected);
});
