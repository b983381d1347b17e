// These functions run in the thread pool.
import { ImportFileError } from '../../imports/spreadsheet/sheet.js';
import {
  getFileKind,
  listColumnHeaders,
  readTable,
  type ColumnHeader,
  type SpreadsheetFile,
  type Table,
} from '../../imports/spreadsheet/table.js';
import { decodeText } from '../../imports/spreadsheet/textEncoding.js';
import type { TableAnswers, TableReport } from '../statements/statements.schemas.js';
import { createStatementContent, type StatementContent } from './statementContent.js';
import type { StatementFile } from './statementFile.js';
import { createStatementLayout } from './statementLayout.js';
import { readStatementTable } from './tableReader.js';

export type StatementSheet = {
  tableJson: string;
  columns: ColumnHeader[];
  hasOtherSheets: boolean;
};

const XML_DECLARATION_MAX_BYTES = 200;
const XML_ENCODING_PATTERN = /<\?xml[^>]*\sencoding\s*=\s*["']([\w.-]+)["']/;

/** The encoding that an XML file declares overrides the manager's. */
function decodeFile({ content, encoding }: Required<SpreadsheetFile>): string {
  const prolog = String.fromCharCode(...content.subarray(0, XML_DECLARATION_MAX_BYTES));
  const declaredEncoding = XML_ENCODING_PATTERN.exec(prolog)?.[1];
  if (!declaredEncoding) {
    return decodeText(content, encoding);
  }
  try {
    return decodeText(content, declaredEncoding);
  } catch {
    throw new ImportFileError(
      'bank_statement_wrong_encoding',
      `The file declares the encoding ${declaredEncoding}, and is not valid in it`,
      { encoding: declaredEncoding },
    );
  }
}

/** Returns undefined for a CSV file. */
async function readBankFormat(file: Required<SpreadsheetFile>): Promise<StatementFile | undefined> {
  const text = decodeFile(file).trimStart();
  // The readers are loaded at first use, so that only their own thread holds their libraries.
  if (text.startsWith('<')) {
    const { readCamt } = await import('./camtReader.js');
    return readCamt(text);
  }
  if (/^:20:/m.test(text)) {
    const { readMt940 } = await import('./mt940Reader.js');
    const statement = readMt940(text);
    return { ...statement, format: `${statement.format} ${file.encoding}` };
  }
  return undefined;
}

/** Returns `content` for a camt or MT940 file, and `sheet` for a spreadsheet. */
export async function readStatementFile({
  file,
  currency,
}: {
  file: Required<SpreadsheetFile>;
  currency: string;
}): Promise<{ content?: StatementContent; sheet?: StatementSheet }> {
  const statement = getFileKind(file) === 'text' && (await readBankFormat(file));
  if (statement) {
    return { content: createStatementContent(statement, currency) };
  }
  const { table, otherSheetNames } = await readTable(file, createStatementLayout(currency));
  const sheet = {
    tableJson: JSON.stringify(table),
    columns: listColumnHeaders(table),
    hasOtherSheets: otherSheetNames.length > 0,
  };
  return { sheet };
}

/** `content` is undefined while `report` has an open question or an error. */
export function readStatementRows({
  tableJson,
  answers,
  currency,
}: {
  tableJson: string;
  answers: TableAnswers;
  currency: string;
}): { report: TableReport; content?: StatementContent } {
  const { report, file } = readStatementTable(JSON.parse(tableJson) as Table, answers, currency);
  return { report, content: file && createStatementContent(file, currency) };
}
