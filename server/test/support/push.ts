import { requestAs } from './testServer.js';

/** Sends a poll that returns at once, unless `query` has `waitSeconds`. */
export async function pollPush(user, query = {}) {
  const { body } = await requestAs(user)
    .get('/push')
    .query({ waitSeconds: 0, ...query })
    .expect(200);
  return body;
}

/** Returns the push message that `action` causes for `user`, or undefined. */
export async function capturePushMessage(user, action) {
  const { cursor } = await pollPush(user);
  await action();
  return (await pollPush(user, { cursor })).message;
}
