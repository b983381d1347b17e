import { randomUUID } from 'node:crypto';
import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import { ConflictError } from '../../../common/errors.js';
import type { Dependencies } from '../../../dependencies.js';
import type { UploadedFile } from '../../../middleware/fileUpload.js';
import type { ColumnChoiceService } from '../../imports/columns/columnChoices.service.js';
import { assertValidChoice } from '../../imports/columns/columnMapping.js';
import type { ColumnChoice } from '../../imports/columns/columns.schemas.js';
import type { ImportFormats } from '../../imports/imports.schemas.js';
import { rethrowReadError } from '../../imports/spreadsheet/sheet.js';
import type { StatementContent } from '../readers/statementContent.js';
import { createStatementLayout, STATEMENT_LAYOUT_NAME } from '../readers/statementLayout.js';
import type { StatementSheet } from '../readers/statementTasks.js';
import {
  findTableJson,
  insertStatement,
  updateTableState,
  type StatementRow,
  type TableState,
} from './statements.repository.js';
import type { BankStatement, CreateStatementQuery, TableAnswers } from './statements.schemas.js';
import type { BankStatementService } from './statements.service.js';
import type { StatementDraft, StatementWriter } from './statementWriter.js';

type TableResult = { tableState: TableState; content?: StatementContent };
type UnreadStatement = StatementRow & { tableState: TableState; tableJson: string };

function createAlreadyReadError(id: string): ConflictError {
  return new ConflictError('bank_statement_already_read', `Bank statement ${id} has no questions`);
}

/** Turns a file into a statement's transfers, with the manager's answers about a spreadsheet. */
export class StatementUploadService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly statementService: BankStatementService,
    private readonly columnChoiceService: ColumnChoiceService,
    private readonly writer: StatementWriter,
  ) {}

  /** `receiveFile` is called only when `user` may upload. */
  async createStatement(
    user: AuthenticatedUser,
    { section, encoding = 'utf-8' }: CreateStatementQuery,
    receiveFile: () => Promise<UploadedFile>,
  ): Promise<BankStatement> {
    const { db, clock, config, taskRunner } = this.dependencies;
    assertManager(user, section);

    const file = { ...(await receiveFile()), encoding };
    const result = await taskRunner
      .runTask('readStatementFile', { file, currency: config.CURRENCY })
      .catch(rethrowReadError);
    const sheet = result.sheet && {
      ...result.sheet,
      ...(await this.readSheet(user, result.sheet)),
    };
    const content = result.content ?? sheet?.content;
    const unreadSheet = content ? undefined : sheet;

    const statement: StatementDraft = {
      id: randomUUID(),
      section,
      warnings: sheet?.hasOtherSheets ? ['other_sheets'] : [],
    };
    await db.transaction().execute(async transaction => {
      await insertStatement(transaction, {
        ...statement,
        fileName: file.name,
        isSpreadsheet: sheet !== undefined,
        sourceTable: unreadSheet?.tableJson,
        tableState: unreadSheet && JSON.stringify(unreadSheet.tableState),
        createdBy: user.id,
        createdAt: clock.now(),
        updatedAt: clock.now(),
      });
      if (content) {
        await this.writer.saveContent(transaction, statement, content);
      }
    });
    return this.statementService.getStatement(user, statement.id);
  }

  /** Also stores the choice for the manager's next file with the same headers. */
  async chooseColumns(
    user: AuthenticatedUser,
    id: string,
    choice: ColumnChoice,
  ): Promise<BankStatement> {
    const statement = await this.getUnreadStatement(user, id);
    const { mapping } = statement.tableState.report;
    assertValidChoice(choice, mapping, createStatementLayout(this.dependencies.config.CURRENCY));

    const columnChoice = { ...choice, questions: mapping.questions };
    // The earlier answers were about the cells of other columns.
    await this.applyAnswers(statement, { columnChoice, formats: {} });
    await this.columnChoiceService.saveChoice(
      { userId: user.id, layoutName: STATEMENT_LAYOUT_NAME, columns: mapping.columns },
      columnChoice,
    );
    return this.statementService.getStatement(user, id);
  }

  async chooseFormats(
    user: AuthenticatedUser,
    id: string,
    formats: ImportFormats,
  ): Promise<BankStatement> {
    const statement = await this.getUnreadStatement(user, id);
    const { answers } = statement.tableState;
    await this.applyAnswers(statement, { ...answers, formats: { ...answers.formats, ...formats } });
    return this.statementService.getStatement(user, id);
  }

  private async getUnreadStatement(user: AuthenticatedUser, id: string): Promise<UnreadStatement> {
    const { tableState, ...row } = await this.statementService.getManagedRow(user, id);
    const tableJson = await findTableJson(this.dependencies.db, id);
    if (!tableState || !tableJson) {
      throw createAlreadyReadError(id);
    }
    return { ...row, tableState, tableJson };
  }

  private async readSheet(
    user: AuthenticatedUser,
    { tableJson, columns }: StatementSheet,
  ): Promise<TableResult> {
    const choiceKey = { userId: user.id, layoutName: STATEMENT_LAYOUT_NAME, columns };
    const columnChoice = await this.columnChoiceService.findChoice(choiceKey);
    return this.readRows(tableJson, { columnChoice, formats: {} });
  }

  private async readRows(tableJson: string, answers: TableAnswers): Promise<TableResult> {
    const { config, taskRunner } = this.dependencies;
    const { report, content } = await taskRunner
      .runTask('readStatementRows', { tableJson, answers, currency: config.CURRENCY })
      .catch(rethrowReadError);
    return { tableState: { answers, report }, content };
  }

  private async applyAnswers(statement: UnreadStatement, answers: TableAnswers): Promise<void> {
    const { tableState, content } = await this.readRows(statement.tableJson, answers);
    await this.dependencies.db.transaction().execute(async transaction => {
      if (!(await updateTableState(transaction, statement.id, tableState))) {
        throw createAlreadyReadError(statement.id);
      }
      if (content) {
        await this.writer.saveContent(transaction, statement, content);
      }
    });
  }
}
