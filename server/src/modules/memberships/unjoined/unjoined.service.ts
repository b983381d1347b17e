import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import { groupBy } from '../../../common/collections.js';
import { addMilliseconds, DAY_MS } from '../../../common/dates.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { InvitationService } from '../invitations/invitations.service.js';
import { nameCursorSchema, toNameCursor } from '../listExpressions.js';
import type { MembershipNotifier } from '../membershipNotifier.js';
import { MEMBERSHIP_LIMITS } from '../memberships.limits.js';
import { REINVITATION_INTERVAL_MS } from './unjoined.limits.js';
import {
  getUnjoinedTotals,
  listContacts,
  listUnjoinedPage,
  lockInvitableContacts,
  renewInvitations,
  type ContactRow,
  type InvitableFilter,
} from './unjoined.repository.js';
import type {
  ListUnjoinedQuery,
  Reinvitation,
  UnjoinedAccount,
  UnjoinedContact,
  UnjoinedTotals,
} from './unjoined.schemas.js';

function toContact({ email, status, invitedAt, isRejected }: ContactRow): UnjoinedContact {
  return { email, status, invitedAt: invitedAt?.toISOString() ?? null, isRejected };
}

/** The billing accounts that have no payer, and so get no invoice or reminder. */
export class UnjoinedAccountService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly invitationService: InvitationService,
    private readonly notifier: MembershipNotifier,
  ) {}

  async getTotals(user: AuthenticatedUser, section: BillingSection): Promise<UnjoinedTotals> {
    assertManager(user, section);
    return getUnjoinedTotals(this.dependencies.db, this.createFilter(section));
  }

  async listAccounts(
    user: AuthenticatedUser,
    { section, cursor, limit }: ListUnjoinedQuery,
  ): Promise<Page<UnjoinedAccount>> {
    const { db } = this.dependencies;
    assertManager(user, section);
    const rows = await listUnjoinedPage(db, {
      section,
      cursor: decodeCursor(cursor, nameCursorSchema),
      limit: limit + 1,
    });
    const accountIds = rows.map(row => row.id);
    const contacts = await listContacts(db, this.createFilter(section), accountIds);
    const contactsByAccount = groupBy(contacts, contact => contact.billingAccountId);
    const accounts = rows.map(row => ({
      ...row,
      contacts: contactsByAccount.get(row.id)?.map(toContact) ?? [],
    }));
    return createPage(accounts, limit, toNameCursor);
  }

  /** A contact with a valid code gets that code again, and any other a new one. */
  async inviteAgain(user: AuthenticatedUser, section: BillingSection): Promise<Reinvitation> {
    assertManager(user, section);
    return this.dependencies.db.transaction().execute(async transaction => {
      const contacts = await lockInvitableContacts(transaction, this.createFilter(section));
      const newCount = await this.invitationService.inviteContacts(transaction, {
        inviterId: user.id,
        section,
        contacts,
      });
      const resentCount = await this.resendValidCodes(transaction, contacts);
      await this.notifier.publishDirectoryChange(transaction, section);
      return { invitationCount: newCount + resentCount };
    });
  }

  /** Also starts the interval for the new codes of `contacts`, which have had their email. */
  private async resendValidCodes(
    transaction: Transaction,
    contacts: ContactRow[],
  ): Promise<number> {
    const resentAt = this.dependencies.clock.now();
    const expiresAt = addMilliseconds(resentAt, MEMBERSHIP_LIMITS.invitationLifetimeDays * DAY_MS);
    const invitations = await renewInvitations(transaction, contacts, { resentAt, expiresAt });
    const earlierIds = new Set(contacts.map(contact => contact.invitationId));
    const earlierInvitations = invitations.filter(({ id }) => earlierIds.has(id));
    await this.invitationService.enqueueEmails(transaction, earlierInvitations);
    return earlierInvitations.length;
  }

  private createFilter(section: BillingSection): InvitableFilter {
    const now = this.dependencies.clock.now();
    return { section, now, resentBefore: addMilliseconds(now, -REINVITATION_INTERVAL_MS) };
  }
}
