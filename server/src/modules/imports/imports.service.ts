import { assertManager, isManager, type AuthenticatedUser } from '../../common/access.js';
import { addDays, getToday } from '../../common/dates.js';
import { ConflictError, NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Dependencies } from '../../dependencies.js';
import type { UploadedFile } from '../../middleware/fileUpload.js';
import { isCommittable, type Importers } from './importer.js';
import type { ImportRunService } from './importRuns.service.js';
import { IMPORT_REQUESTS_PER_USER } from './imports.limits.js';
import {
  findImport,
  findSourceTable,
  insertImport,
  listCommittedImports,
  updateImport,
  type ImportDetailRow,
  type ImportRow,
} from './imports.repository.js';
import {
  importCursorSchema,
  type Import,
  type ImportDetail,
  type ImportFormats,
  type ImportTarget,
  type ListImportsQuery,
} from './imports.schemas.js';
import { createLayout, formatTemplate } from './layouts.js';
import { readTable } from './spreadsheet/table.js';

const TEMPLATE_DUE_IN_DAYS = 30;

function toImport(row: ImportRow): Import {
  const { id, section, kind, status, fileName, progressPercent, createdAt } = row;
  return {
    id,
    section,
    kind,
    status,
    fileName,
    progressPercent,
    createdAt: createdAt.toISOString(),
  };
}

/** An import is visible only to the manager who uploaded it. */
export class ImportService {
  private readonly writeLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly importers: Importers,
    private readonly importRunService: ImportRunService,
  ) {
    this.writeLimiter = new RateLimiter(dependencies.pool, IMPORT_REQUESTS_PER_USER);
  }

  createTemplate(user: AuthenticatedUser, target: ImportTarget): string {
    assertManager(user, target.section);
    const today = getToday(this.dependencies);
    return formatTemplate(target, addDays(today, TEMPLATE_DUE_IN_DAYS));
  }

  /** Stores a draft with its preview. `receiveFile` is called only when `user` may import. */
  async createImport(
    user: AuthenticatedUser,
    target: ImportTarget,
    receiveFile: () => Promise<UploadedFile>,
  ): Promise<ImportDetail> {
    const { db, clock, config } = this.dependencies;
    assertManager(user, target.section);
    await this.writeLimiter.countRequest(user.id);

    const file = await receiveFile();
    const { table, omissions } = await readTable(file, createLayout(target, config.CURRENCY));
    const source = { ...target, table, createdBy: user.id };
    const { preview } = await this.importers[target.kind].createPlan(db, {
      ...source,
      formats: {},
    });
    const id = await insertImport(db, {
      ...source,
      fileName: file.name,
      omissions,
      preview,
      createdAt: clock.now(),
    });
    return this.getImport(user, id);
  }

  async getImport(user: AuthenticatedUser, id: string): Promise<ImportDetail> {
    const row = await this.getOwnImport(user, id);
    return { ...toImport(row), ...row.preview, omissions: row.omissions };
  }

  async listImports(user: AuthenticatedUser, query: ListImportsQuery): Promise<Page<Import>> {
    assertManager(user, query.section);
    const rows = await listCommittedImports(this.dependencies.db, {
      ...query,
      createdBy: user.id,
      cursor: decodeCursor(query.cursor, importCursorSchema),
      limit: query.limit + 1,
    });
    return createPage(rows.map(toImport), query.limit, ({ createdAt, id }) => ({ createdAt, id }));
  }

  /** Answers a draft's format questions, and computes its preview again. */
  async chooseFormats(
    user: AuthenticatedUser,
    id: string,
    answers: ImportFormats,
  ): Promise<ImportDetail> {
    const { db, clock } = this.dependencies;
    const row = await this.getOwnImport(user, id);
    await this.writeLimiter.countRequest(user.id);
    const table = await findSourceTable(db, id, 'draft');
    if (!table) {
      throw new ConflictError('import_already_committed', `Import ${id} is not a draft`);
    }

    const formats = { ...row.formats, ...answers };
    const { preview } = await this.importers[row.kind].createPlan(db, { ...row, table, formats });
    await updateImport(db, id, ['draft'], {
      formats: JSON.stringify(formats),
      preview: JSON.stringify(preview),
      updatedAt: clock.now(),
    });
    return this.getImport(user, id);
  }

  /** Starts the import in the background. A repeated call only returns its current state. */
  async commitImport(user: AuthenticatedUser, id: string): Promise<ImportDetail> {
    const { preview } = await this.getOwnImport(user, id);
    await this.writeLimiter.countRequest(user.id);
    if (!isCommittable(preview)) {
      throw new ConflictError(
        'import_not_ready',
        `Import ${id} has row errors or an unanswered question`,
      );
    }
    await this.importRunService.enqueueImport(id);
    return this.getImport(user, id);
  }

  private async getOwnImport(user: AuthenticatedUser, id: string): Promise<ImportDetailRow> {
    const row = await findImport(this.dependencies.db, id);
    if (row?.createdBy !== user.id || !isManager(user, row.section)) {
      throw new NotFoundError('Import', id);
    }
    return row;
  }
}
