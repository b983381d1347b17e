import { sectionSchema, type Section } from '../../src/common/schemas.js';
import type { Database } from '../../src/database/connection.js';
import type { MembershipRole } from '../../src/database/schema.generated.js';
import { DEMO_ACCOUNTS, DEMO_CLASSES, type DemoAccount } from './accounts.js';
import { createDemoId } from './ids.js';

type DemoMembership = {
  section: Section;
  role: MembershipRole;
  billingAccountId?: string;
  canViewBilling?: boolean;
};

export type DemoUser = {
  id: string;
  email: string;
  displayName: string;
  description: string;
  memberships: DemoMembership[];
};

function defineUser(
  login: string,
  displayName: string,
  description: string,
  memberships: DemoMembership[],
): DemoUser {
  return {
    id: createDemoId(login),
    email: `${login}@example.com`,
    displayName,
    description,
    memberships,
  };
}

function defineMembership(role: MembershipRole, account: DemoAccount): DemoMembership {
  return { section: account.section, role, billingAccountId: account.id };
}

export const DEMO_USERS = {
  parent: defineUser('parent', 'Elena Novak', 'Parent of Mia and Leo', [
    defineMembership('parent', DEMO_ACCOUNTS.mia),
    defineMembership('parent', DEMO_ACCOUNTS.leo),
  ]),
  parent2: defineUser('parent2', 'Daniel Weber', 'Parent of Mia', [
    defineMembership('parent', DEMO_ACCOUNTS.mia),
  ]),
  leaver: defineUser('leaver', 'Femke Jansen', 'Parent of Saskia, who has left', [
    defineMembership('parent', DEMO_ACCOUNTS.saskia),
  ]),
  student: defineUser('student', 'Omar Haddad', 'Student in 7C', [
    defineMembership('member', DEMO_ACCOUNTS.omar),
  ]),
  mentor: defineUser('mentor', 'Ingrid Larsen', 'Mentor of 5B', [
    { section: 'school', role: 'member' },
  ]),
  tenant: defineUser('tenant', 'Sofia Marin', 'Apartment tenant', [
    defineMembership('member', DEMO_ACCOUNTS.household),
  ]),
  office: defineUser('office', 'Kenji Mori', 'Office tenant', [
    defineMembership('member', DEMO_ACCOUNTS.company),
  ]),
  colleague: defineUser('colleague', 'Ines Duarte', 'Office tenant who sees no billing', [
    { ...defineMembership('member', DEMO_ACCOUNTS.company), canViewBilling: false },
  ]),
  expert: defineUser('expert', 'Amara Okafor', 'Expert', [{ section: 'expert', role: 'member' }]),
  executor: defineUser('executor', 'Tomas Reyes', 'Driver, cleaner and guard', [
    { section: 'school', role: 'executor' },
    { section: 'apartment', role: 'executor' },
    { section: 'office', role: 'executor' },
  ]),
  staff: defineUser(
    'staff',
    'Marta Keller',
    'Staff of every section',
    sectionSchema.options.map(section => ({ section, role: 'staff' })),
  ),
  manager: defineUser(
    'manager',
    'Hanna Berg',
    'Manager of every section',
    sectionSchema.options.map(section => ({ section, role: 'manager' })),
  ),
  admin: defineUser('admin', 'Viktor Lind', 'Admin, who edits issuer details', []),
  new: defineUser('new', 'Noah Fischer', 'No memberships', []),
};

export async function seedUsers(db: Database): Promise<void> {
  for (const { id, email, displayName, memberships } of Object.values(DEMO_USERS)) {
    await db.insertInto('users').values({ id, email, displayName }).execute();
    for (const [index, membership] of memberships.entries()) {
      // Memberships are listed by creation time, which must therefore differ.
      const createdAt = new Date(Date.now() + index);
      await db
        .insertInto('memberships')
        .values({ ...membership, userId: id, status: 'active', createdAt })
        .execute();
    }
  }
  await db
    .updateTable('users')
    .set({ roles: ['admin'] })
    .where('id', '=', DEMO_USERS.admin.id)
    .execute();
  await db
    .updateTable('classes')
    .set({ mentorId: DEMO_USERS.mentor.id })
    .where('id', '=', DEMO_CLASSES['5B'].id)
    .execute();
}
