import { addMilliseconds, DAY_MS } from '../../src/common/dates.js';
import { generateInvitationCode } from '../../src/modules/memberships/invitations/invitationCodes.js';
import { createUserFactories } from './users.js';

export function createMembershipFactories(dependencies) {
  const { db, clock } = dependencies;
  const { createBillingAccount, createMember, createParent, createUser, setMembershipStatus } =
    createUserFactories(dependencies);

  function createAdmin(overrides = {}) {
    return createUser({ displayName: 'Ada Lindqvist', ...overrides, roles: ['admin'] });
  }

  /** An open invitation for the parent of a new student. */
  async function createInvitation({ childName = 'Mia Novak', ...overrides } = {}) {
    return db
      .insertInto('invitations')
      .values({
        code: generateInvitationCode(),
        section: 'school',
        role: 'parent',
        billingAccountId:
          overrides.billingAccountId ?? (await createBillingAccount({ name: childName })).id,
        createdBy: (await createUser({ displayName: 'Hanna Berg' })).id,
        createdAt: clock.now(),
        expiresAt: addMilliseconds(clock.now(), DAY_MS),
        ...overrides,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** A user with one pending membership, as a parent unless `overrides` has a role. */
  async function createPendingMember(overrides = {}) {
    const member = await (overrides.role ? createMember(overrides) : createParent(overrides));
    await setMembershipStatus({ membershipId: member.membershipId, status: 'pending' });
    return member;
  }

  return { createAdmin, createInvitation, createPendingMember };
}
