import { randomUUID } from 'node:crypto';
import { assertManager, isManager, type AuthenticatedUser } from '../../common/access.js';
import { addDays, getToday } from '../../common/dates.js';
import { ConflictError, NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import type { Dependencies } from '../../dependencies.js';
import type { UploadedFile } from '../../middleware/fileUpload.js';
import { findColumnChoice, saveColumnChoice } from './columns/columnChoices.repository.js';
import { assertValidChoice } from './columns/columnMapping.js';
import type { ColumnChoice } from './columns/columns.schemas.js';
import { assertValidAnswer, DecisionList } from './decisions.js';
import { isCommittable, type ImportPlanner } from './importPlanner.js';
import type { ImportRunService } from './importRuns.service.js';
import {
  failInterruptedImports,
  findImport,
  findTableJson,
  insertImport,
  listCommittedImports,
  updateDraft,
  type ImportDetailRow,
  type ImportRow,
} from './imports.repository.js';
import {
  importCursorSchema,
  type DecisionAnswer,
  type Import,
  type ImportDetail,
  type ImportFormats,
  type ImportTarget,
  type ListImportsQuery,
} from './imports.schemas.js';
import { createLayout } from './importTasks.js';
import { rethrowReadError } from './spreadsheet/sheet.js';
import { formatTemplate } from './templates.js';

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

function createNotDraftError(id: string): ConflictError {
  return new ConflictError('import_already_committed', `Import ${id} is not a draft`);
}

/** An import is visible only to the manager who uploaded it. */
export class ImportService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly planner: ImportPlanner,
    private readonly importRunService: ImportRunService,
  ) {}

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
    const { db, clock, config, taskRunner } = this.dependencies;
    assertManager(user, target.section);

    const { name: fileName, content: fileContent } = await receiveFile();
    const layoutOptions = { ...target, currency: config.CURRENCY };
    const { tableJson, columns, otherSheetNames } = await taskRunner
      .runTask('readImportTable', {
        ...layoutOptions,
        file: { name: fileName, content: fileContent },
      })
      .catch(rethrowReadError);
    const layoutName = createLayout(layoutOptions).name;
    const columnChoice = await findColumnChoice(db, { userId: user.id, layoutName, columns });

    const source = {
      ...target,
      id: randomUUID(),
      fileName,
      createdBy: user.id,
      columnChoice,
      formats: {},
    };
    const content = await this.planner.readContent(source, tableJson);
    const { preview } = await this.planner.createPlan(db, source, content, new DecisionList({}));
    const omissions = { ...content.omissions, sheetNames: otherSheetNames };
    const draft = { ...source, preview, omissions, decisionActions: {}, createdAt: clock.now() };
    await insertImport(db, draft, tableJson);
    return this.getImport(user, draft.id);
  }

  async getImport(user: AuthenticatedUser, id: string): Promise<ImportDetail> {
    await failInterruptedImports(this.dependencies.db);
    const row = await this.getOwnImport(user, id);
    return { ...toImport(row), ...row.preview, omissions: row.omissions };
  }

  async listImports(user: AuthenticatedUser, query: ListImportsQuery): Promise<Page<Import>> {
    assertManager(user, query.section);
    await failInterruptedImports(this.dependencies.db);
    const rows = await listCommittedImports(this.dependencies.db, {
      ...query,
      createdBy: user.id,
      cursor: decodeCursor(query.cursor, importCursorSchema),
      limit: query.limit + 1,
    });
    return createPage(rows.map(toImport), query.limit, ({ createdAt, id }) => ({ createdAt, id }));
  }

  /** Also stores the choice for the manager's next file with the same headers. */
  async chooseColumns(
    user: AuthenticatedUser,
    id: string,
    choice: ColumnChoice,
  ): Promise<ImportDetail> {
    const { db, config } = this.dependencies;
    const row = await this.getOwnImport(user, id);
    const { mapping } = row.preview;
    if (!mapping) {
      throw createNotDraftError(id);
    }
    const layout = createLayout({ ...row, currency: config.CURRENCY });
    assertValidChoice(choice, mapping, layout);

    const columnChoice = { ...choice, questions: mapping.questions };
    // The earlier answers were about the cells of other columns.
    await this.updatePreview({ ...row, columnChoice, formats: {}, decisionActions: {} });
    const choiceKey = { userId: user.id, layoutName: layout.name, columns: mapping.columns };
    await saveColumnChoice(db, choiceKey, columnChoice);
    return this.getImport(user, id);
  }

  async chooseFormats(
    user: AuthenticatedUser,
    id: string,
    answers: ImportFormats,
  ): Promise<ImportDetail> {
    const row = await this.getOwnImport(user, id);
    await this.updatePreview({ ...row, formats: { ...row.formats, ...answers } });
    return this.getImport(user, id);
  }

  async answerDecision(
    user: AuthenticatedUser,
    id: string,
    answer: DecisionAnswer,
  ): Promise<ImportDetail> {
    const row = await this.getOwnImport(user, id);
    assertValidAnswer(answer);
    await this.updatePreview(row, answer);
    return this.getImport(user, id);
  }

  /** Starts the import in the background. A repeated call only returns its current state. */
  async commitImport(user: AuthenticatedUser, id: string): Promise<ImportDetail> {
    const { preview } = await this.getOwnImport(user, id);
    if (!isCommittable(preview)) {
      throw new ConflictError(
        'import_not_ready',
        `Import ${id} has row errors or an unanswered question`,
      );
    }
    await this.importRunService.enqueueImport(id);
    return this.getImport(user, id);
  }

  /** Stores the answers in `row` and `answer`, with the preview that follows from them. */
  private async updatePreview(row: ImportDetailRow, answer?: DecisionAnswer): Promise<void> {
    const { db, clock } = this.dependencies;
    const tableJson = await findTableJson(db, row.id, 'draft');
    if (!tableJson) {
      throw createNotDraftError(row.id);
    }

    const content = await this.planner.readContent(row, tableJson);
    const decisions = new DecisionList(row.decisionActions, answer);
    const { preview } = await this.planner.createPlan(db, row, content, decisions);
    const omissions = { ...content.omissions, sheetNames: row.omissions.sheetNames };
    const state = { ...row, preview, omissions, decisionActions: decisions.getActions() };
    if (!(await updateDraft(db, row.id, state, clock.now()))) {
      throw createNotDraftError(row.id);
    }
  }

  private async getOwnImport(user: AuthenticatedUser, id: string): Promise<ImportDetailRow> {
    const row = await findImport(this.dependencies.db, id);
    if (row?.createdBy !== user.id || !isManager(user, row.section)) {
      throw new NotFoundError('Import', id);
    }
    return row;
  }
}
