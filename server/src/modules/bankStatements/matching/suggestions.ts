import type { PaymentTarget } from '../../billing/accounts/paymentShares.js';
import {
  createAccountReference,
  createInvoiceReference,
} from '../../billing/transfers/transferReferences.js';
import type { SuggestionReason } from '../transfers/transfers.schemas.js';
import {
  sumAmountDue,
  type IndexedAccount,
  type IndexedInvoice,
  type MatchingContext,
  type PayerEvidence,
  type TransferFacts,
} from './accountIndex.js';
import { isSimilarToReference, toInvoiceNumber, type Identifier } from './identifiers.js';
import { matchTransfer, type Match } from './matcher.js';
import { containsFullName, listNameWords, parseName } from './names.js';

export type Suggestion = { reason: SuggestionReason; targets: PaymentTarget[] };

const EVIDENCE_WEIGHTS = {
  hasAmount: 4,
  hasNumber: 4,
  hasNameInText: 3,
  hasIban: 2,
  hasExactNumber: 1,
  hasFullName: 1,
  hasSurname: 1,
  hasTitleInText: 1,
};

type Evidence = Partial<Record<keyof typeof EVIDENCE_WEIGHTS, boolean>>;
type Option = { targets: PaymentTarget[]; evidence: Evidence };
type Candidate = { account: IndexedAccount; invoices: IndexedInvoice[]; evidence: Evidence };

/** What a match leaves unexplained. */
type Remainder = { amount: string; words: string[]; identifiers: Identifier[] };

function getScore({ evidence }: Option): number {
  return Object.entries(EVIDENCE_WEIGHTS)
    .filter(([name]) => evidence[name as keyof Evidence])
    .reduce((score, [, weight]) => score + weight, 0);
}

function sortByScore<Item extends Option>(options: Item[]): Item[] {
  return options.toSorted((left, right) => getScore(right) - getScore(left));
}

/** Returns undefined when the evidence is too weak for a suggestion. */
function findReason({ evidence }: Option): SuggestionReason | undefined {
  const hasName = evidence.hasSurname || evidence.hasNameInText;
  if (evidence.hasIban) {
    return 'known_iban';
  }
  if (hasName && evidence.hasAmount) {
    return 'name_and_amount';
  }
  return evidence.hasNumber && (hasName || evidence.hasAmount) ? 'similar_number' : undefined;
}

/** The first name is enough when the payer is linked to the account. */
function isNamedInText(name: string, words: string[], payer: PayerEvidence | undefined): boolean {
  const { words: nameWords, surname } = parseName(name);
  return payer
    ? surname !== '' && nameWords.some(word => word !== surname && words.includes(word))
    : containsFullName(words, nameWords);
}

function hasSimilarIdentifier(reference: string, identifiers: Identifier[]): boolean {
  return identifiers.some(identifier => isSimilarToReference(identifier, reference));
}

function isNamedByNumber({ number }: IndexedInvoice, identifiers: Identifier[]): boolean {
  return identifiers.some(({ text }) => toInvoiceNumber(text) === number);
}

/** Returns the best of the account's invoices, or the whole account when none stands out. */
function createAccountOption(
  { account, invoices, evidence }: Candidate,
  { amount, words, identifiers }: Remainder,
): Option {
  const accountOption = {
    targets: [{ billingAccountId: account.id }],
    evidence: {
      ...evidence,
      hasAmount: sumAmountDue(invoices) === amount,
      hasNumber: hasSimilarIdentifier(createAccountReference(account.accountNumber), identifiers),
    },
  };
  const invoiceOptions = invoices
    .map(invoice => ({
      targets: [{ billingAccountId: account.id, invoiceId: invoice.id }],
      evidence: {
        ...evidence,
        hasAmount: invoice.amountDue === amount,
        hasNumber: hasSimilarIdentifier(createInvoiceReference(invoice.number), identifiers),
        hasExactNumber: isNamedByNumber(invoice, identifiers),
        hasTitleInText: listNameWords(invoice.title).some(word => words.includes(word)),
      },
    }))
    .filter(option => option.evidence.hasAmount || option.evidence.hasNumber);
  return sortByScore<Option>([...invoiceOptions, accountOption])[0] ?? accountOption;
}

function toInvoiceTarget({ billingAccountId, id }: IndexedInvoice): PaymentTarget {
  return { billingAccountId, invoiceId: id };
}

function mergeEvidence(candidates: Candidate[]): Evidence {
  const entries = candidates.flatMap(candidate => Object.entries(candidate.evidence));
  return Object.fromEntries(entries.filter(([, isPresent]) => isPresent));
}

/** Several of the payer's invoices, which the text names by number and which add up to the amount. */
function createNumbersOption(
  candidates: Candidate[],
  { amount, identifiers }: Remainder,
): Option | undefined {
  const payerCandidates = candidates.filter(
    ({ evidence }) => evidence.hasIban || evidence.hasSurname,
  );
  const payerInvoices = payerCandidates.flatMap(candidate => candidate.invoices);
  const mistypedIdentifiers = identifiers.filter(
    identifier => !payerInvoices.some(invoice => isNamedByNumber(invoice, [identifier])),
  );
  const invoices = payerInvoices.filter(
    invoice =>
      isNamedByNumber(invoice, identifiers) ||
      hasSimilarIdentifier(createInvoiceReference(invoice.number), mistypedIdentifiers),
  );
  if (invoices.length < 2 || sumAmountDue(invoices) !== amount) {
    return undefined;
  }
  return {
    targets: invoices.map(toInvoiceTarget),
    evidence: { ...mergeEvidence(payerCandidates), hasAmount: true, hasNumber: true },
  };
}

/** One transfer for several children: all that they owe, or the earliest invoice of each. */
function createFamilyOption(candidates: Candidate[], amount: string): Option | undefined {
  const siblings = candidates.filter(
    ({ evidence, invoices }) =>
      invoices.length > 0 && (evidence.hasIban || evidence.hasFullName || evidence.hasNameInText),
  );
  const earliestInvoices = siblings.flatMap(sibling => sibling.invoices.slice(0, 1));
  const paysEarliest = sumAmountDue(earliestInvoices) === amount;
  const paysAll = sumAmountDue(siblings.flatMap(sibling => sibling.invoices)) === amount;
  if (siblings.length < 2 || !(paysEarliest || paysAll)) {
    return undefined;
  }
  return {
    targets: paysEarliest
      ? earliestInvoices.map(toInvoiceTarget)
      : siblings.map(sibling => ({ billingAccountId: sibling.account.id })),
    evidence: { ...mergeEvidence(siblings), hasAmount: true },
  };
}

/** Suggests targets for what `match` leaves unexplained. A tie suggests nothing. */
function suggestRemainder(
  transfer: TransferFacts,
  match: Match,
  { index, openInvoices }: MatchingContext,
): Suggestion | undefined {
  const words = listNameWords(transfer.text);
  const remainder = { amount: match.excessAmount, words, identifiers: match.unresolvedIdentifiers };
  const payerAccounts = index.findPayerAccounts(transfer);
  const isMatched = ({ id, billingAccountId }: IndexedInvoice): boolean =>
    match.targets.some(target =>
      target.invoiceId ? target.invoiceId === id : target.billingAccountId === billingAccountId,
    );
  const candidates = index
    .listCandidateIds(transfer)
    .flatMap(accountId => index.findAccount(accountId) ?? [])
    .map((account): Candidate => {
      const payer = payerAccounts.get(account.id);
      return {
        account,
        invoices: (openInvoices.get(account.id) ?? []).filter(invoice => !isMatched(invoice)),
        evidence: { ...payer, hasNameInText: isNamedInText(account.name, words, payer) },
      };
    });

  const options = [
    ...candidates.map(candidate => createAccountOption(candidate, remainder)),
    createNumbersOption(candidates, remainder),
    createFamilyOption(candidates, remainder.amount),
  ].flatMap(option => {
    const reason = option && findReason(option);
    return reason ? { ...option, reason } : [];
  });
  const [best, second] = sortByScore(options);
  if (!best || (second && getScore(second) === getScore(best))) {
    return undefined;
  }
  return { reason: best.reason, targets: best.targets };
}

export function suggestTargets(
  transfer: TransferFacts,
  context: MatchingContext,
): Suggestion | undefined {
  const match = matchTransfer(transfer, context);
  if (match.isComplete) {
    return { reason: 'reference', targets: match.targets };
  }
  const suggestion = suggestRemainder(transfer, match, context);
  if (match.targets.length === 0) {
    return suggestion;
  }
  return {
    reason: 'partial_reference',
    targets: [...match.targets, ...(suggestion?.targets ?? [])],
  };
}
