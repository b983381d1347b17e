import { generateEmail } from '../factories/users.js';
import { api, messageLog } from './testServer.js';

/** Returns the body of POST /auth/code/verify. */
export async function receiveCode(email = generateEmail()) {
  await api.post('/auth/code/request').send({ email }).expect(204);
  return { email, code: messageLog.findLatestCode(email) };
}

export function verifyCode(credentials, guest?) {
  return api.post('/auth/code/verify').send({ ...credentials, guestToken: guest?.accessToken });
}

/** Signs in with the token of `guest`, and returns the session. */
export async function signInFromGuest(guest, email?) {
  const { body } = await verifyCode(await receiveCode(email), guest).expect(200);
  return body;
}
