import { randomUUID } from 'node:crypto';
import { assertStaff, type AuthenticatedUser } from '../../../common/access.js';
import { assertAccountNotArchived } from '../../../common/activeAccounts.js';
import type { Creation } from '../../../common/creation.js';
import { addMilliseconds, DAY_MS } from '../../../common/dates.js';
import { ConflictError, NotFoundError } from '../../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { EmailService } from '../../notifications/emails.service.js';
import { findBillingAccount } from '../billingAccounts/billingAccounts.repository.js';
import {
  assertCanGrantRole,
  canGrantRole,
  getGrantableRoles,
} from '../members/memberships.access.js';
import { composeInvitationEmail } from '../membershipEmails.js';
import type { MembershipNotifier } from '../membershipNotifier.js';
import { MEMBERSHIP_LIMITS } from '../memberships.limits.js';
import { generateInvitationCode } from './invitationCodes.js';
import { assertRoleValid, getContactRole, INVITATION_ROLES } from './invitationRoles.js';
import { getInvitationStatus, toInvitation } from './invitations.mapper.js';
import {
  findInvitation,
  getInvitationByClientId,
  insertInvitations,
  listOpenInvitationPage,
  listUninvitedContacts,
  lockInvitation,
  updateInvitation,
  type InsertedInvitation,
  type InvitationRecipient,
  type InvitationRow,
  type InvitationTerms,
} from './invitations.repository.js';
import {
  invitationCursorSchema,
  type AccountContact,
  type CreateInvitationBody,
  type Invitation,
  type InvitationOptions,
  type ListInvitationsQuery,
} from './invitations.schemas.js';

type ContactInvitations = { inviterId: string; section: Section; contacts: AccountContact[] };

/** An invitation shows its code, so only those who can grant its role see it. */
function assertInvitationVisible(
  user: AuthenticatedUser,
  invitationId: string,
  invitation: InvitationRow | undefined,
): asserts invitation is InvitationRow {
  if (!invitation || !canGrantRole(user, invitation)) {
    throw new NotFoundError('Invitation', invitationId);
  }
}

async function assertAccountInvitable(
  db: Database,
  section: Section,
  accountId: string,
): Promise<void> {
  const account = await findBillingAccount(db, accountId);
  if (account?.section !== section) {
    throw new NotFoundError('Billing account', accountId);
  }
  assertAccountNotArchived(account);
}

export class InvitationService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly emailService: EmailService,
    private readonly notifier: MembershipNotifier,
  ) {}

  getOptions(user: AuthenticatedUser, section: Section): InvitationOptions {
    assertStaff(user, section);
    return {
      roles: INVITATION_ROLES[section].filter(({ role }) => canGrantRole(user, { section, role })),
    };
  }

  async listInvitations(
    user: AuthenticatedUser,
    query: ListInvitationsQuery,
  ): Promise<Page<Invitation>> {
    assertStaff(user, query.section);
    const now = this.dependencies.clock.now();
    const rows = await listOpenInvitationPage(this.dependencies.db, {
      ...query,
      roles: getGrantableRoles(user, query.section),
      now,
      cursor: decodeCursor(query.cursor, invitationCursorSchema),
      limit: query.limit + 1,
    });
    const invitations = rows.map(row => toInvitation(row, now));
    return createPage(invitations, query.limit, ({ expiresAt, id }) => ({ expiresAt, id }));
  }

  async getInvitation(user: AuthenticatedUser, invitationId: string): Promise<Invitation> {
    const { db, clock } = this.dependencies;
    const invitation = await findInvitation(db, invitationId);
    assertInvitationVisible(user, invitationId, invitation);
    return toInvitation(invitation, clock.now());
  }

  async createInvitation(
    user: AuthenticatedUser,
    body: CreateInvitationBody,
  ): Promise<Creation<Invitation>> {
    const { db, clock } = this.dependencies;
    const {
      section,
      role,
      billingAccountId,
      email,
      canViewBilling,
      clientId = randomUUID(),
    } = body;
    assertCanGrantRole(user, body);
    assertRoleValid(body);
    if (billingAccountId) {
      await assertAccountInvitable(db, section, billingAccountId);
    }

    const terms = { section, role, createdBy: user.id };
    const recipient = { billingAccountId, email, clientId, canViewBilling };
    return db.transaction().execute(async transaction => {
      const insertedRows = await this.issueCodes(transaction, terms, [recipient]);
      const row = await getInvitationByClientId(transaction, user.id, clientId);
      assertInvitationVisible(user, row.id, row);
      await this.notifier.publishDirectoryChange(transaction, section);
      return { record: toInvitation(row, clock.now()), isReplay: insertedRows.length === 0 };
    });
  }

  async sendInvitation(
    user: AuthenticatedUser,
    invitationId: string,
    email: string,
  ): Promise<void> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const invitation = await this.lockOpenInvitation(transaction, user, invitationId);
      await updateInvitation(transaction, invitationId, { email });
      await this.enqueueEmails(transaction, [{ ...invitation, email }]);
      await this.notifier.publishDirectoryChange(transaction, invitation.section);
    });
  }

  async withdrawInvitation(user: AuthenticatedUser, invitationId: string): Promise<void> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const { section } = await this.lockOpenInvitation(transaction, user, invitationId);
      await updateInvitation(transaction, invitationId, { status: 'withdrawn' });
      await this.notifier.publishDirectoryChange(transaction, section);
    });
  }

  /**
   * Drops duplicates, members, and contacts with any invitation but an expired one. A repeated
   * import therefore does not undo a withdrawal, a rejection or a revocation.
   */
  filterUninvitedContacts(db: Database, contacts: AccountContact[]): Promise<AccountContact[]> {
    return listUninvitedContacts(db, contacts, this.dependencies.clock.now());
  }

  /** Emails a code to each uninvited contact, and returns their count. The caller checks access. */
  async inviteContacts(
    transaction: Transaction,
    { inviterId, section, contacts }: ContactInvitations,
  ): Promise<number> {
    const recipients = await this.filterUninvitedContacts(transaction, contacts);
    const terms = { section, role: getContactRole(section), createdBy: inviterId };
    await this.issueCodes(transaction, terms, recipients);
    return recipients.length;
  }

  private async issueCodes(
    transaction: Transaction,
    terms: InvitationTerms,
    recipients: InvitationRecipient[],
  ): Promise<InsertedInvitation[]> {
    const createdAt = this.dependencies.clock.now();
    const expiresAt = addMilliseconds(createdAt, MEMBERSHIP_LIMITS.invitationLifetimeDays * DAY_MS);
    const invitations = await insertInvitations(
      transaction,
      { ...terms, createdAt, expiresAt },
      recipients.map(recipient => ({ ...recipient, code: generateInvitationCode() })),
    );
    await this.enqueueEmails(transaction, invitations);
    return invitations;
  }

  enqueueEmails(transaction: Transaction, invitations: InsertedInvitation[]): Promise<void> {
    const { config } = this.dependencies;
    const emails = invitations.flatMap(invitation =>
      invitation.email
        ? { to: invitation.email, ...composeInvitationEmail(invitation, config) }
        : [],
    );
    return this.emailService.enqueueEmails(transaction, emails);
  }

  private async lockOpenInvitation(
    transaction: Transaction,
    user: AuthenticatedUser,
    invitationId: string,
  ): Promise<InvitationRow> {
    const invitation = await lockInvitation(transaction, 'id', invitationId);
    assertInvitationVisible(user, invitationId, invitation);
    const status = getInvitationStatus(invitation, this.dependencies.clock.now());
    if (status !== 'open') {
      throw new ConflictError(
        'invitation_not_open',
        `Invitation ${invitationId} has status "${status}"`,
      );
    }
    return invitation;
  }
}
