import { assertManager, findPayerMembership, type AuthenticatedUser } from '../../common/access.js';
import { assertAccountNotArchived } from '../../common/activeAccounts.js';
import type { Creation } from '../../common/creation.js';
import { applyRetry } from '../../common/creationRetry.js';
import { getToday } from '../../common/dates.js';
import { ConflictError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import { assertCurrentVersion } from '../../common/versions.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { enqueueBillingRun } from '../billing/issuing/billingRunJob.js';
import type { FileServices } from '../files/files.module.js';
import { UPLOAD_URL_PREFIX } from '../files/files.schemas.js';
import type { FileDownload } from '../files/files.service.js';
import type { UserServices } from '../users/users.module.js';
import type { ContractNotifier } from './contractNotifier.js';
import { assertValidTerm, mapContractViolation } from './contractRules.js';
import { authorizeListScope, getVisibleContract, lockManagedContract } from './contracts.access.js';
import {
  deleteContractRow,
  findContractId,
  getTenant,
  insertContract,
  listContractPage,
  updateContractRow,
  type ContractRow,
} from './contracts.repository.js';
import {
  contractCursorSchema,
  type Contract,
  type ContractFields,
  type CreateContractBody,
  type ListContractsQuery,
  type UpdateContractBody,
} from './contracts.schemas.js';

export class ContractService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: FileServices & UserServices,
    private readonly notifier: ContractNotifier,
  ) {}

  async listContracts(user: AuthenticatedUser, query: ListContractsQuery): Promise<Page<Contract>> {
    const rows = await listContractPage(this.dependencies.db, authorizeListScope(user, query), {
      ...query,
      cursor: decodeCursor(query.cursor, contractCursorSchema),
      limit: query.limit + 1,
      today: getToday(this.dependencies),
    });
    const page = createPage(rows, query.limit, ({ lastActiveDate, id }) => ({
      lastActiveDate,
      id,
    }));
    return { ...page, items: page.items.map(row => this.toContract(row, user)) };
  }

  async getContract(user: AuthenticatedUser, contractId: string): Promise<Contract> {
    return this.toContract(await getVisibleContract(this.dependencies.db, user, contractId), user);
  }

  async openPdf(user: AuthenticatedUser, contractId: string): Promise<FileDownload> {
    const { fileId } = await getVisibleContract(this.dependencies.db, user, contractId);
    return this.services.fileService.openFile(fileId);
  }

  createContract(user: AuthenticatedUser, body: CreateContractBody): Promise<Creation<Contract>> {
    const { pdfUrl: fileId, section, clientId, ...columns } = body;
    const key = { authorId: user.id, section, clientId };
    assertManager(user, section);
    assertValidTerm(body);

    return this.dependencies.db.transaction().execute(async transaction => {
      // Serialises concurrent requests that have the same clientId.
      await this.services.userService.lockUser(transaction, user.id);
      const existingId = await findContractId(transaction, key);
      if (existingId) {
        const existingRow = await lockManagedContract(transaction, user, existingId);
        const { record, isReplay } = await applyRetry(existingRow, { ...columns, fileId }, () =>
          this.applyFields(transaction, user, existingRow, { ...columns, pdfUrl: fileId }),
        );
        return { record: this.toContract(record, user), isReplay };
      }

      await this.attachPdf(transaction, user, fileId);
      const id = await mapContractViolation(
        insertContract(transaction, { ...columns, ...key, fileId }),
        body,
      );
      assertAccountNotArchived(await getTenant(transaction, body.billingAccountId));
      const row = await getVisibleContract(transaction, user, id);
      await this.notifier.notifyAdded(transaction, row);
      return { record: this.toContract(row, user), isReplay: false };
    });
  }

  updateContract(
    user: AuthenticatedUser,
    contractId: string,
    { version, ...fields }: UpdateContractBody,
  ): Promise<Contract> {
    assertValidTerm(fields);
    return this.dependencies.db.transaction().execute(async transaction => {
      const row = await lockManagedContract(transaction, user, contractId);
      assertCurrentVersion(row, version);
      return this.toContract(await this.applyFields(transaction, user, row, fields), user);
    });
  }

  endContract(user: AuthenticatedUser, contractId: string): Promise<Contract> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const row = await lockManagedContract(transaction, user, contractId);
      const today = getToday(this.dependencies);
      if (row.lastActiveDate < today) {
        throw new ConflictError('contract_ended', `Contract ${contractId} has status "ended"`);
      }
      await updateContractRow(transaction, contractId, { terminationDate: today });
      return this.toContract(await this.publishUpdate(transaction, user, row), user);
    });
  }

  /** Undoes `endContract`. */
  reopenContract(user: AuthenticatedUser, contractId: string): Promise<Contract> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const row = await lockManagedContract(transaction, user, contractId);
      if (row.endDate < getToday(this.dependencies)) {
        throw new ConflictError(
          'contract_expired',
          `The term of contract ${contractId} ended on ${row.endDate}`,
        );
      }
      await updateContractRow(transaction, contractId, { terminationDate: null });
      return this.toContract(await this.publishUpdate(transaction, user, row), user);
    });
  }

  deleteContract(user: AuthenticatedUser, contractId: string): Promise<void> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const row = await lockManagedContract(transaction, user, contractId);
      await deleteContractRow(transaction, contractId);
      await this.services.fileService.deleteFiles(transaction, [row.fileId]);
      await this.notifier.notifyRemoved(transaction, row);
    });
  }

  private async attachPdf(
    transaction: Transaction,
    user: AuthenticatedUser,
    fileId: string,
  ): Promise<void> {
    const { fileService } = this.services;
    await fileService.attachFiles(transaction, { userId: user.id, fileIds: [fileId], kind: 'pdf' });
  }

  /** `row` must be locked. */
  private async applyFields(
    transaction: Transaction,
    user: AuthenticatedUser,
    row: ContractRow,
    fields: ContractFields,
  ): Promise<ContractRow> {
    const { pdfUrl: fileId = row.fileId, ...columns } = fields;
    if (fileId !== row.fileId) {
      await this.attachPdf(transaction, user, fileId);
      await this.services.fileService.deleteFiles(transaction, [row.fileId]);
    }
    await mapContractViolation(
      updateContractRow(transaction, row.id, { ...columns, fileId }),
      fields,
    );
    if (fields.billingAccountId !== row.billingAccountId) {
      assertAccountNotArchived(await getTenant(transaction, fields.billingAccountId));
    }
    return this.publishUpdate(transaction, user, row);
  }

  /** Returns the contract as it is after the update. */
  private async publishUpdate(
    transaction: Transaction,
    user: AuthenticatedUser,
    previousRow: ContractRow,
  ): Promise<ContractRow> {
    const row = await getVisibleContract(transaction, user, previousRow.id);
    await this.notifier.notifyUpdated(transaction, previousRow, row);
    if (row.rent) {
      await enqueueBillingRun(transaction);
    }
    return row;
  }

  private toContract(row: ContractRow, user: AuthenticatedUser): Contract {
    const { fileId, lastActiveDate, lastRentDate, ...fields } = row;
    return {
      ...fields,
      membershipId: findPayerMembership(user, row.billingAccountId)?.id ?? null,
      landlordName: this.dependencies.config.OPERATOR_NAME,
      status: lastActiveDate < getToday(this.dependencies) ? 'ended' : 'active',
      lastRentDate: row.rent && lastRentDate,
      pdfUrl: `/contracts/${row.id}/pdf`,
      pdfUploadUrl: `${UPLOAD_URL_PREFIX}${fileId}`,
    };
  }
}
