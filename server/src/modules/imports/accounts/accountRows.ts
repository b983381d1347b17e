import * as z from 'zod';
import { emailSchema } from '../../../common/schemas.js';
import type { BillingAccountDraft } from '../../memberships/billingAccounts/billingAccounts.schemas.js';
import { MEMBERSHIP_LIMITS } from '../../memberships/memberships.limits.js';
import { createSimilarityKey } from '../formats/textKeys.js';
import { createTextCellSchema, type RowReader } from '../spreadsheet/rowReader.js';
import { getCellText, type Cell } from '../spreadsheet/sheet.js';
import type { AccountField } from './accountLayout.js';

/** `idKey` is the similarity key of `externalId`. */
export type FileAccount = BillingAccountDraft & { rowNumber: number; idKey: string };

type AccountReader = RowReader<AccountField>;

const { accountNameMaxLength, classNameMaxLength, contactEmailMaxCount, externalIdMaxLength } =
  MEMBERSHIP_LIMITS;

const NAME_FIELDS: AccountField[] = ['firstName', 'name', 'lastName'];

/** Also takes the address out of "Elena Novak <elena@example.org>" and of a mailto: link. */
function splitEmails(text: string): string[] {
  return text
    .split(/[,;|/]/)
    .flatMap(part => /^[^<>@]*<([^<>]*)> ?$/.exec(part)?.[1] ?? part.split(' '))
    .map(email => email.replace(/^mailto:/i, ''))
    .filter(email => email !== '');
}

export const externalIdCellSchema = createTextCellSchema(externalIdMaxLength)
  // A spreadsheet saves a long numeric ID to CSV as "1.23457E+11", which has lost its last digits.
  .refine(id => !/^\d([.,]\d+)?E\+\d+$/.test(id), { params: { code: 'truncated_id' } })
  // A numeric ID in a column with decimals is displayed as "1001.00".
  .transform(id => id.replace(/^(\d+)[.,]0{1,2}$/, '$1'));
const nameCellSchema = createTextCellSchema(accountNameMaxLength);
const classNameCellSchema = createTextCellSchema(classNameMaxLength);
const emailsCellSchema = z
  .custom<Cell>()
  .transform(cell => splitEmails(getCellText(cell)))
  .pipe(z.array(emailSchema));

/** Beside only one of "First name" and "Last name", the column "Name" holds the other part. */
function listNameFields(reader: AccountReader): AccountField[] {
  const fields = NAME_FIELDS.filter(field => reader.hasColumn(field));
  return fields.length === NAME_FIELDS.length ? ['name'] : fields;
}

function readName(reader: AccountReader): string {
  const fields = listNameFields(reader);
  const name = fields
    .flatMap(field => (reader.isEmpty(field) ? [] : [reader.readCell(field, nameCellSchema)]))
    .join(' ');
  const [firstField = 'name'] = fields;
  if (fields.every(field => reader.isEmpty(field))) {
    reader.addError(firstField, { code: 'required' });
  } else if (name.length > accountNameMaxLength) {
    reader.addError(firstField, { code: 'too_long', limit: accountNameMaxLength });
  }
  return name;
}

function readAccount(reader: AccountReader): FileAccount | undefined {
  const externalId = reader.readCell('externalId', externalIdCellSchema);
  const name = readName(reader);
  const className = reader.readOptionalCell('className', classNameCellSchema) ?? null;
  const contactEmails = reader.readCells('emails', emailsCellSchema).flatMap(cell => cell.value);
  if (externalId === undefined || !reader.isValid) {
    return undefined;
  }
  const idKey = createSimilarityKey(externalId);
  return { rowNumber: reader.rowNumber, externalId, idKey, name, className, contactEmails };
}

/** Class names ignore case, as they do in the database. */
function hasSameNameAndClass(left: BillingAccountDraft, right: BillingAccountDraft): boolean {
  return (
    left.name === right.name && left.className?.toLowerCase() === right.className?.toLowerCase()
  );
}

/** Rows with one ID are one account, because school systems often export a row for each parent. */
export function readAccounts(readers: AccountReader[]): FileAccount[] {
  const accounts = new Map<string, FileAccount>();
  for (const reader of readers) {
    const account = readAccount(reader);
    if (!account) {
      continue;
    }
    const firstAccount = accounts.get(account.externalId) ?? account;
    const contactEmails = [...new Set([...firstAccount.contactEmails, ...account.contactEmails])];
    if (!hasSameNameAndClass(firstAccount, account)) {
      const otherRowNumber = firstAccount.rowNumber;
      reader.addError('externalId', { code: 'conflicting_account', otherRowNumber });
    } else if (contactEmails.length > contactEmailMaxCount) {
      reader.addError('emails', { code: 'too_many_emails', limit: contactEmailMaxCount });
    } else {
      accounts.set(account.externalId, { ...firstAccount, contactEmails });
    }
  }
  return [...accounts.values()];
}
