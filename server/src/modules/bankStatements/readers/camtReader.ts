import { fromCents, sumAmounts } from '../../../common/money.js';
import { dateSchema } from '../../../common/schemas.js';
import { ImportFileError } from '../../imports/spreadsheet/sheet.js';
import {
  appendReferenceText,
  assertEntryCount,
  createDamagedFileError,
  mergeStatements,
  type StatementEntry,
  type StatementFile,
} from './statementFile.js';
import { findNodes, findText, findTexts, parseXml, type XmlNode } from './xmlDocument.js';

type Money = Pick<StatementEntry, 'amount' | 'currency'>;

const MESSAGE_TYPES = [
  { format: 'camt.052', path: 'Document/BkToCstmrAcctRpt/Rpt' },
  { format: 'camt.053', path: 'Document/BkToCstmrStmt/Stmt' },
  { format: 'camt.054', path: 'Document/BkToCstmrDbtCdtNtfctn/Ntfctn' },
];
const MESSAGE_PATHS = [
  'RmtInf/Strd/CdtrRefInf/Ref',
  'RmtInf/Strd/RfrdDocInf/Nb',
  'RmtInf/Ustrd',
  'RmtInf/Strd/AddtlRmtInf',
];
const AMOUNT_PATHS = ['Amt', 'AmtDtls/TxAmt/Amt', 'AmtDtls/InstdAmt/Amt'];
const VERSION_PATTERN = /(?<=:camt\.05\d)\.\d{3}\.\d\d/;
const AMOUNT_PATTERN = /^(?=\.?\d)\+?0{0,18}(\d{0,10})(?:\.(\d{0,2})0*)?$/;

/** Returns undefined unless `node` has a valid amount and direction. */
function findMoney(node: XmlNode, defaultDirection = ''): Money | undefined {
  const path = AMOUNT_PATHS.find(amountPath => findText(node, amountPath)) ?? 'Amt';
  const [match, integer = '', fraction = ''] = AMOUNT_PATTERN.exec(findText(node, path)) ?? [];
  const direction = findText(node, 'CdtDbtInd') || defaultDirection;
  if (match === undefined || !['CRDT', 'DBIT'].includes(direction)) {
    return undefined;
  }
  const cents = BigInt(integer + fraction.padEnd(2, '0'));
  return {
    amount: fromCents(direction === 'DBIT' ? -cents : cents),
    currency: findText(node, `${path}/@Ccy`),
  };
}

function findDate(node: XmlNode, ...paths: string[]): string | undefined {
  return dateSchema.safeParse(findText(node, ...paths).slice(0, 'YYYY-MM-DD'.length)).data;
}

function isBooked(entryNode: XmlNode): boolean {
  return findText(entryNode, 'Sts/Cd', 'Sts') === 'BOOK';
}

/** Adds the payer and the message of one transaction to `entry`. */
function applyDetails(entry: StatementEntry, details: XmlNode): StatementEntry {
  const message = MESSAGE_PATHS.flatMap(path => findTexts(details, path)).join(' ');
  const bankText = findText(details, 'AddtlTxInf') || entry.text;
  return {
    ...entry,
    payerName: findText(details, 'RltdPties/Dbtr/Pty/Nm', 'RltdPties/Dbtr/Nm'),
    payerIban: findText(details, 'RltdPties/DbtrAcct/Id/IBAN'),
    text: appendReferenceText(message || bankText, [
      findText(details, 'Refs/EndToEndId'),
      bankText,
    ]),
    bankId: findText(details, 'Refs/AcctSvcrRef') || entry.bankId,
    flag: findNodes(details, 'RtrInf').length > 0 ? 'reversal' : entry.flag,
  };
}

/** Splits `entry` into its transactions, if their amounts add up to it. */
function splitBatch(entry: StatementEntry, entryNode: XmlNode): StatementEntry[] {
  const detailNodes = findNodes(entryNode, 'NtryDtls/TxDtls');
  const direction = findText(entryNode, 'CdtDbtInd');
  const parts = detailNodes.map(details => ({
    // The entry's own text can quote the reference of one transaction, so none inherits it.
    ...applyDetails({ ...entry, text: '' }, details),
    ...(findMoney(details, direction) ?? { amount: '0.00', currency: '' }),
  }));
  const isComplete =
    parts.every(part => part.currency === entry.currency) &&
    sumAmounts(parts.map(part => part.amount)) === entry.amount;
  if (isComplete) {
    return parts;
  }
  const text = parts.map(part => `${part.payerName} ${part.text}`).join('; ') || entry.text;
  return [{ ...entry, text, flag: entry.flag ?? 'batch' }];
}

function readEntry(entryNode: XmlNode, bankAccount: string): StatementEntry[] {
  const money = findMoney(entryNode);
  const bookedOn = findDate(entryNode, 'BookgDt/Dt', 'BookgDt/DtTm', 'ValDt/Dt', 'ValDt/DtTm');
  if (!money || !bookedOn) {
    throw createDamagedFileError('a booked Ntry has no valid Amt, CdtDbtInd or BookgDt');
  }
  const entry: StatementEntry = {
    ...money,
    bankAccount,
    bookedOn,
    payerName: '',
    payerIban: '',
    text: findText(entryNode, 'AddtlNtryInf'),
    bankId: findText(entryNode, 'AcctSvcrRef'),
    flag: ['true', '1'].includes(findText(entryNode, 'RvslInd')) ? 'reversal' : undefined,
  };
  const [details, ...otherDetails] = findNodes(entryNode, 'NtryDtls/TxDtls');
  if (otherDetails.length > 0 || Number(findText(entryNode, 'NtryDtls/Btch/NbOfTxs')) > 1) {
    return splitBatch(entry, entryNode);
  }
  return [details ? applyDetails(entry, details) : entry];
}

function findBalance(report: XmlNode, codes: string[]): XmlNode {
  const balances = findNodes(report, 'Bal');
  return balances.find(balance => codes.includes(findText(balance, 'Tp/CdOrPrtry/Cd'))) ?? '';
}

function readReport(report: XmlNode): Omit<StatementFile, 'format'> {
  const bankAccount = findText(report, 'Acct/Id/IBAN', 'Acct/Id/Othr/Id');
  const entryNodes = findNodes(report, 'Ntry');
  const bookedNodes = entryNodes.filter(isBooked);
  const entries = bookedNodes.flatMap(entryNode => readEntry(entryNode, bankAccount));

  const closingBalance = findBalance(report, ['CLBD']);
  const closingAmount = findMoney(closingBalance)?.amount;
  const openingAmount = findMoney(findBalance(report, ['OPBD', 'PRCD']))?.amount;
  return {
    bankAccounts: [bankAccount],
    periodDates: [
      findDate(report, 'FrToDt/FrDtTm'),
      findDate(report, 'FrToDt/ToDtTm'),
      findDate(closingBalance, 'Dt/Dt', 'Dt/DtTm'),
    ].filter(date => date !== undefined),
    entries,
    pendingCount: entryNodes.length - bookedNodes.length,
    hasBalanceMismatch:
      openingAmount !== undefined &&
      closingAmount !== undefined &&
      sumAmounts([openingAmount, ...entries.map(entry => entry.amount)]) !== closingAmount,
  };
}

/** Reads an ISO 20022 account report, statement or notification, in any version. */
export function readCamt(text: string): StatementFile {
  // Counting is much faster than parsing.
  for (const name of ['Ntry', 'TxDtls', 'Rpt', 'Stmt', 'Ntfctn']) {
    assertEntryCount(text.match(new RegExp(`<(\\w{1,20}:)?${name}\\b`, 'g'))?.length ?? 0);
  }
  const document = parseXml(text);
  const messageType = MESSAGE_TYPES.find(({ path }) => findNodes(document, path).length > 0);
  if (!messageType) {
    throw new ImportFileError(
      'bank_statement_unknown_format',
      'The XML file is not a camt.052, camt.053 or camt.054 message',
    );
  }
  // A bank can offer two versions, with different ids and texts for the same transfer.
  const format = messageType.format + (VERSION_PATTERN.exec(text)?.[0] ?? '');
  return mergeStatements(format, findNodes(document, messageType.path).map(readReport));
}
