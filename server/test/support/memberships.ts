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

export async function setBillingAccess(member, canViewBilling) {
  return requestAs(await factories.createAdmin())
    .put(`/memberships/${member.membershipId}/billing-access`)
    .send({ canViewBilling });
}

export async function archiveAccount({ billingAccountId }, leavingOn?) {
  return requestAs(await factories.createAdmin())
    .post(`/billing-accounts/${billingAccountId}/archive`)
    .send({ leavingOn });
}

export async function restoreAccount({ billingAccountId }) {
  return requestAs(await factories.createAdmin()).post(
    `/billing-accounts/${billingAccountId}/restore`,
  );
}

export async function fetchAccount({ billingAccountId }) {
  const admin = await factories.createAdmin();
  return (await requestAs(admin).get(`/billing-accounts/${billingAccountId}`).expect(200)).body;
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
