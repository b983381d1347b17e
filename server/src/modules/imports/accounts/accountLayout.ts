import { groupBy } from '../../../common/collections.js';
import type { BillingSection } from '../../../common/schemas.js';
import {
  createExactPattern,
  type ColumnMatch,
  type ColumnProfile,
  type FieldRule,
  type Layout,
} from '../columns/layout.js';

export type AccountField =
  'externalId' | 'name' | 'firstName' | 'lastName' | 'className' | 'emails';
type AccountMatch = ColumnMatch<AccountField>;

const STUDENT = '(student|pupil|child)';
const TENANT = '(household|company|tenant|customer)';
export const ACCOUNT_NOUN = `(${STUDENT}|${TENANT}|account)`;

const PAYER = '(parents?|guardians?|carer|mother|father|contact|billing|tenant|household|company)';
const ORDINAL = '(first|second|primary|secondary)?';
const EMAIL = 'e?mails?(address(es)?)?';
const UNQUALIFIED_EMAIL_PATTERN = createExactPattern(EMAIL);
const STUDENT_EMAIL_PATTERN = createExactPattern(`(${STUDENT}|school|teacher)${EMAIL}`);
const QUALIFIED_HEADER_PATTERN = new RegExp(`^${ACCOUNT_NOUN}`);
/** Headers of names that cannot be the account's own. */
const OTHER_NAME_PATTERN = new RegExp(
  `${PAYER}|teacher|tutor|mentor|user|middle|preferred|nick|school|house|street|address|city|town|country`,
);
const FLAG_PATTERN = /^(y(es)?|no?|true|false|x|0|1|ja|nein|oui|non)$/i;
const CONTACT_RIGHT_PATTERN = /custod|parentalresp|courtorder|donotcontact|sorgerecht|sorgeberecht/;
const FULL_NAME_PATTERN = /^\p{Lu}[\p{L}'’-]+(,? \p{Lu}[\p{L}'’-]+){1,3}$/u;

/** "Account code" is not listed, because accounting programs use it for a ledger account. */
export const EXTERNAL_ID_RULE = {
  name: 'externalId',
  pattern: createExactPattern(
    `(${ACCOUNT_NOUN}|external)?id`,
    `(${STUDENT}|${TENANT}|admission)(number|no|nr|code|ref)`,
  ),
  weakPattern: createExactPattern(
    '(account|adm?|roll|id|member|client)(number|no|nr|ref)',
    '(sourced|sis|local|user|member|client|.+student)id',
    '(schuler|kunden|mieter)(id|nr|nummer)',
    '(n|no|numero|code|id)(eleve|client)',
    'upn|matricule|identifiant',
  ),
} as const;

const CLASS_RULE: FieldRule<AccountField> = {
  name: 'className',
  pattern: createExactPattern('class(name)?|form|homeroom|group|grade'),
  weakPattern: createExactPattern(
    '(reg|registration|tutor|year)(group|form)?|gradelevel|klasse|classe',
  ),
};

function listFieldRules(section: BillingSection): FieldRule<AccountField>[] {
  const isSchool = section === 'school';
  const noun = isSchool ? STUDENT : TENANT;
  return [
    EXTERNAL_ID_RULE,
    {
      name: 'name',
      pattern: createExactPattern(`${noun}?(full)?name`, noun),
      weakPattern: createExactPattern(
        `(${ACCOUNT_NOUN}|contact|display)name|firma|mieter|nomcomplet`,
      ),
    },
    {
      name: 'firstName',
      pattern: createExactPattern(`${STUDENT}?(legal)?(first|given|fore)names?`),
      weakPattern: createExactPattern('first|vorname|prenom'),
    },
    {
      name: 'lastName',
      pattern: createExactPattern(`${STUDENT}?(legal)?(last|family|sur)name`),
      weakPattern: createExactPattern('last|(nach|familien)name|nom(defamille)?'),
    },
    ...(isSchool ? [CLASS_RULE] : []),
    {
      name: 'emails',
      isRepeatable: true,
      // In a school's list, "Email" can be the student's own, and an invitation gives a parent's access.
      pattern: createExactPattern(
        `${ORDINAL}${PAYER}${isSchool ? '+' : '*'}${EMAIL}`,
        EMAIL + PAYER,
      ),
      weakPattern:
        /^(?=.*(mail|courriel)).*(parent|guardian|eltern|mutter|vater|pere|mere|respons)/,
    },
  ];
}

function isQualified(column: ColumnProfile): boolean {
  return QUALIFIED_HEADER_PATTERN.test(column.normalizedHeader);
}

function containsPart(name: ColumnProfile, part: ColumnProfile): boolean {
  return part.texts.every((text, index) =>
    name.texts[index]?.toLowerCase().includes(text.toLowerCase()),
  );
}

function canBeName({ field, normalizedHeader, values }: AccountMatch): boolean {
  if (field !== undefined || values.length === 0 || OTHER_NAME_PATTERN.test(normalizedHeader)) {
    return false;
  }
  return normalizedHeader.endsWith('name') || values.every(value => FULL_NAME_PATTERN.test(value));
}

/** "First name" and "Last name" beside a name can be its parts, or the name of a parent. */
function refineNameMatch(match: AccountMatch, matches: AccountMatch[]): AccountMatch {
  const filledMatches = matches.filter(({ values }) => values.length > 0);
  const name = filledMatches.find(({ field }) => field === 'name');
  const parts = filledMatches.filter(({ field }) => field === 'firstName' || field === 'lastName');
  const isName = match.field === 'name';
  const unreadMatch = { ...match, field: undefined };
  const weakMatch = { ...match, questionKind: 'weak_match' } as const;

  if (parts.length === 0) {
    return match;
  }
  if (!name) {
    // The other part may be in a column with an unknown header.
    return parts.length === 1 ? weakMatch : match;
  }
  if (name.questionKind && parts.length > 1) {
    return isName ? unreadMatch : match;
  }
  const containsParts = parts.every(part => containsPart(name, part));
  if (parts.length === 1 && !containsParts) {
    // "Name" holds the other part, unless it looks like a full name.
    return name.values.every(value => value.includes(' ')) ? weakMatch : match;
  }
  if (parts.length > 1 && (containsParts || parts.every(isQualified))) {
    return isName ? unreadMatch : match;
  }
  if (!isName) {
    return unreadMatch;
  }
  return containsParts || isQualified(name) ? match : weakMatch;
}

function refineMatch(match: AccountMatch, matches: AccountMatch[]): AccountMatch {
  const { field, normalizedHeader } = match;
  if (field === 'name' || field === 'firstName' || field === 'lastName') {
    const nameMatch = refineNameMatch(match, matches);
    // Beside an unknown column of other names, a header such as "Name" does not say whose it is.
    const hasOtherNames = matches.some(other => canBeName(other) && !containsPart(other, match));
    return hasOtherNames && !isQualified(match)
      ? { ...nameMatch, questionKind: 'weak_match' }
      : nameMatch;
  }
  const isGeneralHeader = normalizedHeader === 'id' || normalizedHeader === 'grade';
  if (isGeneralHeader && matches.some(other => other !== match && other.field === field)) {
    return { ...match, questionKind: 'weak_match' };
  }
  return match;
}

/** Beside a parent's address, "Email" is the student's own. */
function isStudentEmail({ normalizedHeader }: ColumnProfile, readColumns: AccountMatch[]): boolean {
  const hasParentEmails = readColumns.some(
    ({ field, values }) => field === 'emails' && values.length > 0,
  );
  return (
    STUDENT_EMAIL_PATTERN.test(normalizedHeader) ||
    (hasParentEmails && UNQUALIFIED_EMAIL_PATTERN.test(normalizedHeader))
  );
}

/** A column such as "Custody", or any flag that differs between one ID's rows, may say whom not to invite. */
function isContactFlag(column: ColumnProfile, readColumns: AccountMatch[]): boolean {
  const { normalizedHeader, texts, values } = column;
  if (values.length > 0 && CONTACT_RIGHT_PATTERN.test(normalizedHeader)) {
    return true;
  }
  const idColumn = readColumns.find(({ field }) => field === 'externalId');
  if (!idColumn || !values.every(value => FLAG_PATTERN.test(value))) {
    return false;
  }
  const rows = texts.map((text, index) => ({ text, externalId: idColumn.texts[index] ?? '' }));
  return [...groupBy(rows, row => row.externalId).values()].some(([firstRow, ...otherRows]) =>
    otherRows.some(row => row.text !== firstRow.text),
  );
}

export function createAccountLayout(
  section: BillingSection,
  currency: string,
): Layout<AccountField> {
  return {
    name: `${section} accounts`,
    currency,
    fields: listFieldRules(section),
    requiredFields: [['externalId'], ['name', 'lastName']],
    rowFilter: {
      headerPattern:
        /^(user|person|record|contact)?(roll?e|type?)$|^(student|pupil|account|enrol+(ment)?)?statu[st]$|activ|aktiv|actif|enrolled|leav|^left|withdr|archived|deleted|austritt|sortie/,
      includedValuePattern: createExactPattern(
        `${ACCOUNT_NOUN}|active|current|enrolled|onroll|schuler(in)?|aktiv|eleve|actif`,
      ),
      excludedValuePattern: createExactPattern(
        'teacher|staff|leaver|left|withdrawn|inactive|archived|graduated|alumni|applicant|movedout',
        'emergency(contact)?',
        'lehrer(in)?|inaktiv|abgemeldet|enseignante?|inactif',
      ),
    },
    refineMatch,
    findUnreadRisk(column, readColumns) {
      if (isContactFlag(column, readColumns)) {
        return 'row_filter';
      }
      const hasAddresses = column.values.some(value => /\S@\S/.test(value));
      return hasAddresses && !isStudentEmail(column, readColumns) ? 'unread_email' : undefined;
    },
  };
}
