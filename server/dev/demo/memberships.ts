import { sql } from 'kysely';
import { addMilliseconds, DAY_MS } from '../../src/common/dates.js';
import type { MembershipRole } from '../../src/database/schema.generated.js';
import type { Dependencies } from '../../src/dependencies.js';
import { generateInvitationCode } from '../../src/modules/memberships/invitations/invitationCodes.js';
import { MEMBERSHIP_LIMITS } from '../../src/modules/memberships/memberships.limits.js';
import { DEMO_ACCOUNTS, type DemoAccount } from './accounts.js';
import { createDemoId } from './ids.js';
import { DEMO_USERS } from './users.js';

type DemoInvitation = {
  role: MembershipRole;
  /** Without an account, the invitation is for the school. */
  account?: DemoAccount;
  ageDays: number;
  email?: string;
  code?: string;
  /** The user who entered the code, and whose membership is pending. */
  linkedBy?: { displayName: string; email: string };
};

export const MISTYPED_EMAIL = 'karim.rahmna@example.org';

const ACTIVE_MEMBERSHIP_AGE_DAYS = 140;

const { omar, tilda, yusuf, noor, household, company } = DEMO_ACCOUNTS;
const { manager } = DEMO_USERS;

function defineLink(
  displayName: string,
  email: string,
): Pick<DemoInvitation, 'email' | 'linkedBy'> {
  return { email, linkedBy: { displayName, email } };
}

const DEMO_INVITATIONS: DemoInvitation[] = [
  { role: 'parent', account: omar, ageDays: 0, email: DEMO_USERS.new.email, code: 'QUADRA2345' },
  { role: 'parent', account: noor, ageDays: 3, email: 'leila.rahman@example.org' },
  { role: 'parent', account: noor, ageDays: 3, email: MISTYPED_EMAIL },
  { role: 'parent', account: tilda, ageDays: 6, email: 'jon.ekberg@example.org' },
  { role: 'executor', ageDays: 12 },
  { role: 'member', account: company, ageDays: 4, email: 'finance@brightline.example.org' },
  {
    role: 'parent',
    account: tilda,
    ageDays: 1.2,
    ...defineLink('Maja Ekberg', 'maja.ekberg@example.org'),
  },
  {
    role: 'parent',
    account: yusuf,
    ageDays: 2,
    ...defineLink('Selin Arslan', 'selin.arslan@example.org'),
  },
  {
    role: 'parent',
    account: yusuf,
    ageDays: 2.6,
    email: 'emre.arslan@example.org',
    linkedBy: { displayName: 'Emre Arslan', email: 'emre@work.example.org' },
  },
  { role: 'member', ageDays: 4, ...defineLink('Paul Lindner', 'paul.lindner@example.org') },
  {
    role: 'member',
    account: household,
    ageDays: 2,
    ...defineLink('Luca Marin', 'luca.marin@example.org'),
  },
];

async function seedInvitation(
  { db, clock }: Dependencies,
  { role, account, ageDays, email, code = generateInvitationCode(), linkedBy }: DemoInvitation,
): Promise<void> {
  const invitationId = createDemoId(code);
  const scope = { section: account?.section ?? 'school', role, billingAccountId: account?.id };
  const createdAt = addMilliseconds(clock.now(), -ageDays * DAY_MS);
  await db
    .insertInto('invitations')
    .values({
      ...scope,
      id: invitationId,
      code,
      email,
      status: linkedBy ? 'used' : 'open',
      createdBy: manager.id,
      createdAt,
      expiresAt: addMilliseconds(createdAt, MEMBERSHIP_LIMITS.invitationLifetimeDays * DAY_MS),
    })
    .execute();
  if (!linkedBy) {
    return;
  }

  const userId = createDemoId(linkedBy.email);
  const linkedAt = addMilliseconds(createdAt, DAY_MS);
  await db
    .insertInto('users')
    .values({ ...linkedBy, id: userId })
    .execute();
  await db
    .insertInto('memberships')
    .values({ ...scope, userId, invitationId, status: 'pending', createdAt: linkedAt })
    .execute();
}

/** Gives the active memberships of the other demo files an approval. */
async function seedApprovals({ db, clock }: Dependencies): Promise<void> {
  const approvedAt = addMilliseconds(clock.now(), -ACTIVE_MEMBERSHIP_AGE_DAYS * DAY_MS);
  await db
    .updateTable('memberships')
    .set({ createdAt: sql`created_at - make_interval(days => ${ACTIVE_MEMBERSHIP_AGE_DAYS + 1})` })
    .execute();
  await db
    .updateTable('memberships')
    .set({ approvedBy: manager.id, approvedAt })
    .where('userId', '<>', manager.id)
    .execute();
}

async function seedContactEmails({ db }: Dependencies): Promise<void> {
  await sql`
    update billing_accounts set contact_emails = array(
      select email from memberships join users on users.id = user_id
      where billing_account_id = billing_accounts.id and status = 'active'
      union
      select email from invitations where billing_account_id = billing_accounts.id
    )
  `.execute(db);
}

export async function seedMemberships(dependencies: Dependencies): Promise<void> {
  await seedApprovals(dependencies);
  for (const invitation of DEMO_INVITATIONS) {
    await seedInvitation(dependencies, invitation);
  }
  await seedContactEmails(dependencies);
}
