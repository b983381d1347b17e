import { groupBy } from '../../src/common/collections.js';
import { sumAmounts } from '../../src/common/money.js';
import {
  AccountIndex,
  type IndexedInvoice,
  type TransferFacts,
} from '../../src/modules/bankStatements/matching/accountIndex.js';
import { matchTransfer } from '../../src/modules/bankStatements/matching/matcher.js';
import { suggestTargets } from '../../src/modules/bankStatements/matching/suggestions.js';
import type { PaymentTarget } from '../../src/modules/billing/accounts/paymentShares.js';
import {
  createAccountReference,
  createInvoiceReference,
  formatReference,
} from '../../src/modules/billing/transfers/transferReferences.js';
import { pickItem, type GeneratedSchool, type GeneratedStudent } from './generatedSchool.js';

type TextSource = { student: GeneratedStudent; number: string; references: string; seed: string };

type TextStyle = {
  name: string;
  hasIntactReference: boolean;
  /** The transfer pays an invoice of each sibling. */
  isForFamily?: boolean;
  createText: (source: TextSource) => string;
};

export type GeneratedTransfer = TransferFacts & { style: TextStyle; invoices: IndexedInvoice[] };

export type Outcome =
  'matched' | 'wrongMatch' | 'rightSuggestion' | 'wrongSuggestion' | 'noSuggestion';

/** Replaces one of the last four digits with another. */
function mistypeDigit(text: string, seed: string): string {
  const index = text.length - pickItem([1, 2, 3, 4], `${seed} index`);
  const digit = pickItem(
    [...'0123456789'].filter(other => other !== text[index]),
    `${seed} digit`,
  );
  return text.slice(0, index) + digit + text.slice(index + 1);
}

/** A reader turns a line break into a space. */
function breakLine(text: string, seed: string): string {
  const index = pickItem([...Array(text.length).keys()], `${seed} index`);
  return `${text.slice(0, index)} ${text.slice(index)}`.trim();
}

const TEXT_STYLES: TextStyle[] = [
  { name: 'reference', hasIntactReference: true, createText: ({ references }) => references },
  {
    name: 'lower case, in groups',
    hasIntactReference: true,
    createText: ({ references }) => `${formatReference(references).toLowerCase()} 2nd term`,
  },
  {
    name: 'broken line',
    hasIntactReference: true,
    createText: ({ references, seed }) => `School ${breakLine(references, seed)} 01.2027`,
  },
  {
    name: 'several invoices',
    hasIntactReference: true,
    isForFamily: true,
    createText: ({ references }) => references,
  },
  {
    name: 'standing order',
    hasIntactReference: true,
    createText: ({ student }) => `Standing order ${createAccountReference(student.accountNumber)}`,
  },
  {
    name: 'mistyped reference',
    hasIntactReference: false,
    createText: ({ references, seed }) => mistypeDigit(references, seed),
  },
  { name: 'invoice number', hasIntactReference: false, createText: ({ number }) => number },
  {
    name: 'mistyped invoice number',
    hasIntactReference: false,
    createText: ({ number, seed }) => mistypeDigit(number, seed),
  },
  {
    name: "child's first name",
    hasIntactReference: false,
    createText: ({ student }) => `school ${student.name.replace(/ .*/, '')}`,
  },
  { name: 'no text', hasIntactReference: false, isForFamily: true, createText: () => '' },
];

export function generateTransfers(
  { families }: GeneratedSchool,
  count: number,
): GeneratedTransfer[] {
  return Array.from({ length: count }, (_, index) => {
    const seed = `transfer ${index}`;
    const style = pickItem(TEXT_STYLES, `${seed} style`);
    const { students, payerName, payerIban } = pickItem(families, `${seed} family`);
    const student = pickItem(students, `${seed} student`);
    const invoice = pickItem(student.invoices, `${seed} invoice`);
    const invoices = style.isForFamily
      ? students.flatMap(sibling => sibling.invoices.slice(0, 1))
      : [invoice];
    const references = invoices.map(({ number }) => createInvoiceReference(number)).join(' ');
    return {
      style,
      invoices,
      payerName: payerName.toUpperCase().replaceAll('Ö', 'OE'),
      payerIban,
      amount: sumAmounts(invoices.map(({ amountDue }) => amountDue)),
      text: style.createText({ student, number: invoice.number, references, seed }),
    };
  });
}

function joinAccountIds(items: PaymentTarget[]): string {
  return [...new Set(items.map(item => item.billingAccountId))].toSorted().join();
}

/** An outcome is right when it names exactly the accounts that the payer meant. */
export function evaluateTransfers(
  school: GeneratedSchool,
  transfers: GeneratedTransfer[],
): (GeneratedTransfer & { outcome: Outcome })[] {
  const context = {
    index: new AccountIndex('school', school),
    openInvoices: groupBy(school.invoices, invoice => invoice.billingAccountId),
  };

  function getOutcome(transfer: GeneratedTransfer): Outcome {
    const expectedIds = joinAccountIds(transfer.invoices);
    const match = matchTransfer(transfer, context);
    if (match.isComplete) {
      return joinAccountIds(match.targets) === expectedIds ? 'matched' : 'wrongMatch';
    }
    const suggestion = suggestTargets(transfer, context);
    if (!suggestion) {
      return 'noSuggestion';
    }
    return joinAccountIds(suggestion.targets) === expectedIds
      ? 'rightSuggestion'
      : 'wrongSuggestion';
  }

  return transfers.map(transfer => ({ ...transfer, outcome: getOutcome(transfer) }));
}
