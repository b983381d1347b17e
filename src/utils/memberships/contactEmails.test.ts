import { mergeContactEmails } from './contactEmails';

describe('mergeContactEmails', () => {
  it.each([
    ['both additions', ['a', 'b', ''], ['a'], ['a', 'c'], ['a', 'b', 'c']],
    ['an addition of both once', ['a', ' B'], ['a'], ['a', 'b'], ['a', 'b']],
    ['neither removed address', ['', 'b', 'c'], ['a', 'b', 'c'], ['a', 'c'], ['c']],
  ])('returns %s', (_description, typedEmails, previousEmails, savedEmails, expectedEmails) => {
    expect(mergeContactEmails(typedEmails, previousEmails, savedEmails)).toEqual(expectedEmails);
  });
});
