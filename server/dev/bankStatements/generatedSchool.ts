import { createHash } from 'node:crypto';
import type {
  IndexedAccount,
  IndexedInvoice,
  KnownIban,
} from '../../src/modules/bankStatements/matching/accountIndex.js';
import { formatInvoiceNumber } from '../../src/modules/billing/invoices/invoiceNumbers.js';
import { createDemoId } from '../demo/ids.js';
import { createFictionalIban } from './fictionalIbans.js';

export type GeneratedStudent = IndexedAccount & { invoices: IndexedInvoice[] };
export type GeneratedFamily = {
  payerName: string;
  payerIban: string | null;
  students: GeneratedStudent[];
};
export type GeneratedSchool = {
  families: GeneratedFamily[];
  accounts: IndexedAccount[];
  invoices: IndexedInvoice[];
  ibans: KnownIban[];
};

const PARENT_NAMES = 'Anna Marco Sara Peter Nadia Thomas Laura Samir Eva Jörg Inês Pavel'.split(
  ' ',
);
const CHILD_NAMES = 'Alma Bruno Chloé Dario Emil Farah Greta Hugo Iris Jonas Kaito Lina Zoë'.split(
  ' ',
);
const SURNAME_STEMS = 'Lind Berg Möll Nov Hadd Kov Sant Wójc Dub Horv Sand Mel Kell Nyb'.split(' ');
const SURNAME_INFIXES = ['', 'en', 'ar', 'il', 'ov', 'an', 'el', 'or', 'in', 'al'];
const SURNAME_ENDINGS = 'er ak ič os mann ini ström escu'.split(' ');
const FEES = ['540.00', '600.00', '655.50'];
const FAMILY_SIZES = [1, 1, 1, 2, 2, 3];
const FAMILIES_PER_SURNAME = 3;
const FIRST_ACCOUNT_NUMBER = 10_000_001;

/** The same `seed` always selects the same item. */
export function pickItem<Item>(items: Item[], seed: string): Item {
  return items[createHash('sha256').update(seed).digest().readUInt32BE() % items.length] as Item;
}

function listSurnames(count: number): string[] {
  return SURNAME_INFIXES.flatMap(infix =>
    SURNAME_ENDINGS.flatMap(ending => SURNAME_STEMS.map(stem => stem + infix + ending)),
  ).slice(0, count);
}

/** Four of five families have joined, so that their payer's name is known. */
function generateFamilies(studentCount: number): GeneratedFamily[] {
  const surnames = listSurnames(studentCount / 2 / FAMILIES_PER_SURNAME);
  const families: GeneratedFamily[] = [];
  let studentIndex = 0;
  while (studentIndex < studentCount) {
    const seed = `family ${families.length}`;
    const surname = pickItem(surnames, `${seed} surname`);
    const payerName = `${pickItem(PARENT_NAMES, `${seed} parent`)} ${surname}`;
    const size = Math.min(pickItem(FAMILY_SIZES, `${seed} size`), studentCount - studentIndex);
    const firstNumber = FIRST_ACCOUNT_NUMBER + studentIndex;
    const students = Array.from({ length: size }, (_, index) => firstNumber + index).map(
      (accountNumber): GeneratedStudent => ({
        id: createDemoId(`student ${accountNumber}`),
        section: 'school',
        accountNumber,
        name: `${CHILD_NAMES[accountNumber % CHILD_NAMES.length]} ${surname}`,
        payerNames: families.length % 5 === 0 ? [] : [payerName],
        invoices: [],
      }),
    );
    families.push({ payerName, payerIban: createFictionalIban(firstNumber), students });
    studentIndex += size;
  }
  return families;
}

/**
 * Invoices are numbered in surname order, so that siblings and namesakes have neighbouring numbers,
 * and there are only three amounts. Half of the families have paid by transfer before.
 */
export function generateSchool(studentCount: number, invoicesPerStudent: number): GeneratedSchool {
  const families = generateFamilies(studentCount);
  const getSurname = ({ name }: IndexedAccount): string => name.slice(name.indexOf(' '));
  const students = families
    .flatMap(family => family.students)
    .toSorted((left, right) => getSurname(left).localeCompare(getSurname(right), 'en'));
  for (const [studentIndex, student] of students.entries()) {
    student.invoices = Array.from({ length: invoicesPerStudent }, (_, periodIndex) => {
      const number = formatInvoiceNumber(
        'school',
        2027,
        periodIndex * studentCount + studentIndex + 1,
      );
      return {
        id: createDemoId(number),
        section: 'school',
        billingAccountId: student.id,
        number,
        title: `Fees, part ${periodIndex + 1}`,
        amountDue: pickItem(FEES, student.id),
      };
    });
  }
  const ibans = families
    .filter((_, index) => index % 2 === 0)
    .flatMap(({ payerIban: iban, students: children }) =>
      children.flatMap(child => (iban ? { iban, billingAccountId: child.id } : [])),
    );
  return {
    families,
    accounts: students,
    invoices: students.flatMap(student => student.invoices),
    ibans,
  };
}
