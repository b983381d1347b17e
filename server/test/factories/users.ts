import { randomUUID } from 'node:crypto';
import { hashAccessToken, SessionService } from '../../src/modules/auth/sessions.service.js';

export function generateEmail() {
  return `${randomUUID()}@example.org`;
}

export function createUserFactories(dependencies) {
  const { db } = dependencies;
  const sessionService = new SessionService(dependencies);

  function insertRow(table, values) {
    return db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
  }

  async function createUser(overrides = {}) {
    const user = await insertRow('users', {
      email: generateEmail(),
      displayName: 'Elena Novak',
      ...overrides,
    });
    return { ...user, accessToken: await sessionService.issueToken(db, user.id) };
  }

  /** Signs a user in on a further phone. */
  async function createSession({ userId, deviceName = 'iPad, iPadOS 26.1' }) {
    const { accessToken } = await sessionService.createSession(db, userId, deviceName);
    const { id } = await db
      .selectFrom('accessTokens')
      .select('id')
      .where('tokenHash', '=', hashAccessToken(accessToken))
      .executeTakeFirstOrThrow();
    return { id, accessToken };
  }

  function createGuest(overrides = {}) {
    return createUser({ email: null, displayName: null, isGuest: true, ...overrides });
  }

  function createClass(overrides = {}) {
    return insertRow('classes', { name: `Class ${randomUUID().slice(0, 8)}`, ...overrides });
  }

  function createBillingAccount(overrides = {}) {
    return insertRow('billingAccounts', {
      section: 'school',
      externalId: randomUUID(),
      name: 'Mia Novak',
      ...overrides,
    });
  }

  function createMembership(overrides) {
    return insertRow('memberships', {
      section: 'school',
      role: 'parent',
      status: 'active',
      ...overrides,
    });
  }

  /** A user with one active membership. */
  async function createMember({
    section = 'school',
    role = 'member',
    billingAccountId = null,
    canViewBilling = true,
    ...userOverrides
  } = {}) {
    const user = await createUser(userOverrides);
    const membership = await createMembership({
      userId: user.id,
      section,
      role,
      billingAccountId,
      canViewBilling,
    });
    return { ...user, membershipId: membership.id, billingAccountId };
  }

  async function createParent({ childName = 'Mia Novak', ...overrides } = {}) {
    const billingAccountId =
      overrides.billingAccountId ?? (await createBillingAccount({ name: childName })).id;
    return createMember({ ...overrides, role: 'parent', billingAccountId });
  }

  async function createTenant({
    section = 'apartment',
    accountName = 'Linden Court 14',
    propertyId = null,
    ...overrides
  } = {}) {
    const account = await createBillingAccount({ section, name: accountName, propertyId });
    return createMember({
      displayName: 'Sofia Marin',
      ...overrides,
      section,
      billingAccountId: account.id,
    });
  }

  function createManager(overrides = {}) {
    return createMember({ displayName: 'Hanna Berg', ...overrides, role: 'manager' });
  }

  /** Links another student to a parent, and returns that student's billing account. */
  async function addChild({ parentId, name = 'Leo Novak' }) {
    const account = await createBillingAccount({ name });
    await createMembership({ userId: parentId, billingAccountId: account.id });
    return account;
  }

  async function setMembershipStatus({ membershipId, status }) {
    await db.updateTable('memberships').set({ status }).where('id', '=', membershipId).execute();
  }

  return {
    createUser,
    createSession,
    createGuest,
    createClass,
    createBillingAccount,
    createMembership,
    createMember,
    createParent,
    createTenant,
    createManager,
    addChild,
    setMembershipStatus,
  };
}
