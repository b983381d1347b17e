import { deliverQueuedEmails } from './notifications.js';
import { factories, messageLog, requestAs } from './testServer.js';

export function linkMembership(user, code) {
  return requestAs(user).post('/memberships/link').send({ code });
}

/** `action` is "approve", "reject" or "revoke". */
export function changeMembership(user, action, member) {
  return requestAs(user).post(`/memberships/${member.membershipId}/${action}`);
}

export async function revokeMembership(member) {
  await changeMembership(await factories.createAdmin(), 'revoke', member).expect(204);
}

export async function listOwnMemberships(user) {
  const { body } = await requestAs(user).get('/me').expect(200);
  return body.memberships;
}

/** Returns the first page of a school list. */
export async function listSchoolItems(user, path, query = {}) {
  const { body } = await requestAs(user)
    .get(path)
    .query({ section: 'school', ...query })
    .expect(200);
  return body.items;
}

/** Delivers the queued emails, and returns the invitation codes sent to `email`, newest first. */
export async function listEmailedCodes(email) {
  await deliverQueuedEmails();
  return messageLog
    .listMessages(email)
    .flatMap(message => message.text.match(/invitation code: (\S+)/)?.[1] ?? []);
}
