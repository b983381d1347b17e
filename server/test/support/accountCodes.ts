import { generateEmail } from '../factories/users.js';
import { api, messageLog, requestAs } from './testServer.js';

/** Returns a well-formed code that differs from `code`. */
export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export function requestEmailChange(user, email = generateEmail()) {
  return requestAs(user).post('/me/email/code').send({ email });
}

/** Returns the body of POST /me/email. */
export async function receiveChangeCodes(user, email = generateEmail()) {
  await requestEmailChange(user, email).expect(204);
  return {
    email,
    currentCode: messageLog.findLatestCode(user.email ?? user.phone),
    newCode: messageLog.findLatestCode(email),
  };
}

/** Returns the new address. */
export async function completeEmailChange(user) {
  const codes = await receiveChangeCodes(user);
  await requestAs(user).post('/me/email').send(codes).expect(200);
  return codes.email;
}

export function submitDeletionForm(fields) {
  return api.post('/delete-account').type('form').send(fields);
}

/** Returns the fields of the deletion page's second form. */
export async function receiveDeletionCode(email) {
  await submitDeletionForm({ email }).expect(200);
  return { email, code: messageLog.findLatestCode(email) };
}
