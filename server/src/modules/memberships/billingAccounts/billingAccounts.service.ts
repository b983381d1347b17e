import { randomUUID } from 'node:crypto';
import { assertManager, assertStaff, type AuthenticatedUser } from '../../../common/access.js';
import { assertAccountNotArchived } from '../../../common/activeAccounts.js';
import type { Creation } from '../../../common/creation.js';
import { ValidationError } from '../../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Section } from '../../../common/schemas.js';
import { assertCurrentVersion } from '../../../common/versions.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { mapConstraintViolation } from '../../../database/constraintViolation.js';
import type { Dependencies } from '../../../dependencies.js';
import { createAccountReference } from '../../billing/transfers/transferReferences.js';
import { insertMissingClasses, lockClasses } from '../classes/classes.repository.js';
import { withdrawContactInvitations } from '../invitations/invitations.repository.js';
import type { AccountContact } from '../invitations/invitations.schemas.js';
import type { InvitationService } from '../invitations/invitations.service.js';
import { nameCursorSchema, toNameCursor } from '../listExpressions.js';
import type { MembershipNotifier } from '../membershipNotifier.js';
import {
  assertAccountVisible,
  lockManagedAccount,
  redactAccount,
} from './billingAccounts.access.js';
import {
  findBillingAccount,
  getAccountByClientId,
  getAccountNumber,
  insertBillingAccount,
  listAccountsByClass,
  listAccountsByExternalId,
  listAccountsBySection,
  listBillingAccountPage,
  updateBillingAccount,
  upsertBillingAccounts,
} from './billingAccounts.repository.js';
import type {
  BillingAccount,
  BillingAccountDraft,
  BillingAccountFields,
  CreateBillingAccountBody,
  ListBillingAccountsQuery,
  UpdateBillingAccountBody,
} from './billingAccounts.schemas.js';

async function assertClassAssignable(
  transaction: Transaction,
  section: Section,
  classId: string | null,
): Promise<void> {
  if (!classId) {
    return;
  }
  if (section !== 'school' || (await lockClasses(transaction, [classId], 'reference')) === 0) {
    throw new ValidationError({
      classId: { code: 'class_unknown', message: `Section "${section}" has no class ${classId}` },
    });
  }
}

export function createUnknownPropertyError(propertyId: string | null): ValidationError {
  return new ValidationError({
    propertyId: { code: 'property_unknown', message: `The section has no property ${propertyId}` },
  });
}

/** Awaits a `statement` that writes `fields`, and reports a violated constraint at its field. */
function mapAccountViolation<Result>(
  statement: Promise<Result>,
  { externalId, propertyId }: BillingAccountFields,
): Promise<Result> {
  return mapConstraintViolation(statement, {
    billing_accounts_section_external_id_key: new ValidationError({
      externalId: { code: 'external_id_taken', message: `externalId "${externalId}" is in use` },
    }),
    billing_accounts_property_fkey: createUnknownPropertyError(propertyId),
  });
}

/** Lists the contacts whose address is in `emails` and not in `excludedEmails`. */
function listContacts(
  billingAccountId: string,
  emails: string[],
  excludedEmails: string[] = [],
): AccountContact[] {
  return emails
    .filter(email => !excludedEmails.includes(email))
    .map(email => ({ billingAccountId, email }));
}

/** Lists those of `previousAccounts` that differ in one of `fieldNames` from their copy in `accounts`. */
function listChangedAccounts(
  previousAccounts: BillingAccount[],
  accounts: BillingAccount[],
  fieldNames: (keyof BillingAccount)[],
): BillingAccount[] {
  const accountsById = new Map(accounts.map(account => [account.id, account]));
  return previousAccounts.filter(previous =>
    fieldNames.some(name => accountsById.get(previous.id)?.[name] !== previous[name]),
  );
}

export class BillingAccountService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly invitationService: InvitationService,
    private readonly notifier: MembershipNotifier,
  ) {}

  async listAccounts(
    user: AuthenticatedUser,
    query: ListBillingAccountsQuery,
  ): Promise<Page<BillingAccount>> {
    assertStaff(user, query.section);
    const accounts = await listBillingAccountPage(this.dependencies.db, {
      ...query,
      cursor: decodeCursor(query.cursor, nameCursorSchema),
      limit: query.limit + 1,
    });
    return createPage(accounts, query.limit, toNameCursor);
  }

  async getAccount(user: AuthenticatedUser, accountId: string): Promise<BillingAccount> {
    const account = await findBillingAccount(this.dependencies.db, accountId);
    assertAccountVisible(user, accountId, account);
    const transferReference = createAccountReference(
      await getAccountNumber(this.dependencies.db, accountId),
    );
    return redactAccount(user, { ...account, transferReference });
  }

  /** Also invites the account's contacts. */
  async createAccount(
    user: AuthenticatedUser,
    { clientId = randomUUID(), ...body }: CreateBillingAccountBody,
  ): Promise<Creation<BillingAccount>> {
    assertManager(user, body.section);

    return this.dependencies.db.transaction().execute(async transaction => {
      await assertClassAssignable(transaction, body.section, body.classId);
      const values = { ...body, authorId: user.id, clientId };
      const isInserted = await mapAccountViolation(insertBillingAccount(transaction, values), body);
      const record = await getAccountByClientId(transaction, user.id, clientId);
      // A replay can name another section than the first request did.
      assertManager(user, record.section);
      if (isInserted) {
        await this.invitationService.inviteContacts(transaction, {
          inviterId: user.id,
          section: body.section,
          contacts: listContacts(record.id, body.contactEmails),
        });
        await this.notifier.publishDirectoryChange(transaction, body.section);
      }
      return { record, isReplay: !isInserted };
    });
  }

  /** Also invites each added contact, and withdraws the open invitation of each removed one. */
  async updateAccount(
    user: AuthenticatedUser,
    accountId: string,
    { version, ...fields }: UpdateBillingAccountBody,
  ): Promise<BillingAccount> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const account = await lockManagedAccount(transaction, user, accountId);
      assertCurrentVersion(account, version);
      if (fields.classId || fields.propertyId) {
        assertAccountNotArchived(account);
      }
      await assertClassAssignable(transaction, account.section, fields.classId);

      await mapAccountViolation(updateBillingAccount(transaction, accountId, fields), fields);
      await this.publishChanges(
        transaction,
        account.section,
        [account],
        [{ ...account, ...fields }],
      );
      const removedContacts = listContacts(accountId, account.contactEmails, fields.contactEmails);
      await withdrawContactInvitations(transaction, removedContacts);
      if (!account.isArchived) {
        await this.invitationService.inviteContacts(transaction, {
          inviterId: user.id,
          section: account.section,
          contacts: listContacts(accountId, fields.contactEmails, account.contactEmails),
        });
      }
    });
    return this.getAccount(user, accountId);
  }

  /** Unknown ids are omitted, and the order is unspecified. The caller checks access. */
  listByExternalIds(
    db: Database,
    section: Section,
    externalIds: string[],
  ): Promise<BillingAccount[]> {
    return listAccountsByExternalId(db, section, externalIds);
  }

  /** The order is unspecified. The caller checks access. */
  listSectionAccounts(db: Database, section: Section): Promise<BillingAccount[]> {
    return listAccountsBySection(db, section);
  }

  /** Lists the class's students by name. The caller checks access. */
  listClassAccounts(db: Database, classId: string): Promise<BillingAccount[]> {
    return listAccountsByClass(db, classId);
  }

  /**
   * Creates or replaces accounts by `externalId`, which must be unique in `drafts`. Skips archived
   * accounts, creates missing classes, and withdraws the open invitations of removed contacts. The
   * caller checks access.
   */
  async upsertAccounts(
    transaction: Transaction,
    section: Section,
    drafts: BillingAccountDraft[],
  ): Promise<BillingAccount[]> {
    const emailsByExternalId = new Map(
      drafts.map(draft => [draft.externalId, draft.contactEmails]),
    );
    const externalIds = [...emailsByExternalId.keys()];
    const previousAccounts = await listAccountsByExternalId(transaction, section, externalIds);
    const removedContacts = previousAccounts.flatMap(({ id, externalId, contactEmails }) =>
      listContacts(id, contactEmails, emailsByExternalId.get(externalId)),
    );

    const classNames = new Set(drafts.flatMap(draft => draft.className ?? []));
    await insertMissingClasses(transaction, [...classNames]);
    await upsertBillingAccounts(transaction, section, drafts);
    await withdrawContactInvitations(transaction, removedContacts);

    const accounts = await listAccountsByExternalId(transaction, section, externalIds);
    await this.publishChanges(transaction, section, previousAccounts, accounts);
    return accounts;
  }

  private async publishChanges(
    transaction: Transaction,
    section: Section,
    previousAccounts: BillingAccount[],
    accounts: BillingAccount[],
  ): Promise<void> {
    const movedStudents = listChangedAccounts(previousAccounts, accounts, ['classId']);
    const renamedAccounts = listChangedAccounts(previousAccounts, accounts, ['name', 'classId']);
    await this.notifier.publishClassChange(
      transaction,
      movedStudents.map(({ classId }) => classId),
    );
    await this.notifier.publishNameChange(transaction, section, renamedAccounts);
    await this.notifier.publishDirectoryChange(transaction, section);
  }
}
