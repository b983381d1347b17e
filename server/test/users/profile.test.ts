import { expect, it } from 'vitest';
import { capturePushMessage } from '../support/push.js';
import { factories, requestAs } from '../support/testServer.js';

it('saves the display name without surrounding spaces', async () => {
  const user = await factories.createUser();

  const response = await requestAs(user).patch('/me').send({ displayName: '  Ирина Ким ' });

  expect(response.body.displayName).toBe('Ирина Ким');
});

it.each([
  ['a tab as a space', 'Anna\tSchmidt', 'Anna Schmidt'],
  ['a zero-width non-joiner between letters', 'علی\u200cرضا', 'علی\u200cرضا'],
])('saves %s', async (_description, displayName, expectedName) => {
  const user = await factories.createUser();

  const response = await requestAs(user).patch('/me').send({ displayName });

  expect(response.body.displayName).toBe(expectedName);
});

it.each([
  ['blank', '   ', 'required'],
  ['a zero-width space', '\u200b', 'required'],
  ['a Hangul filler and a word joiner', '\u3164 \u2060', 'required'],
  ['a blank Braille pattern', '\u2800', 'required'],
  ['81 characters long', 'a'.repeat(81), 'too_long'],
  ['terminated by NUL', 'Ana\u0000', 'invalid'],
])('rejects a display name that is %s', async (_description, displayName, expectedCode) => {
  const user = await factories.createUser();

  const response = await requestAs(user).patch('/me').send({ displayName });

  expect(response.body).toMatchObject({
    status: 422,
    fieldErrors: { displayName: { code: expectedCode } },
  });
});

it.each(['parent', 'staff'])("pushes a parent's new name to the %s", async readerName => {
  const readers = {
    parent: await factories.createParent(),
    staff: await factories.createStaff({ section: 'school' }),
  };

  const message = await capturePushMessage(readers[readerName], () =>
    requestAs(readers.parent).patch('/me').send({ displayName: 'Elena Weber' }),
  );

  expect(message.topics).toEqual(['memberships']);
});
