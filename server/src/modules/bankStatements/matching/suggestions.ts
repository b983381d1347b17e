import { sumAmounts } from '../../../common/money.js';
import type { PaymentTarget } from '../../billing/accounts/paymentShares.js';
import {
  createAccountReference,
  createInvoiceReference,
} from '../../billing/transfers/transferReferences.js';
import type { SuggestionReason } from '../transfers/transfers.schemas.js';
import type {
  IndexedAccount,
  IndexedInvoice,
  MatchingContext,
  PayerEvidence,
  TransferFacts,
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

function sumAmountDue(invoices: IndexedInvoice[]): string {
  return sumAmounts(invoices.map(invoice => invoice.amountDue));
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

/** Returns the best of the account's invoices, or the whole account when none stands out. */
function createAccountOption(
  { account, invoices, evidence }: Candidate,
  { amount, words, identifiers }: Remainder,
): Option {
  const isIdentified = (reference: string): boolean =>
    identifiers.some(identifier => isSimilarToReference(identifier, reference));
  const accountOption = {
    targets: [{ billingAccountId: account.id }],
    evidence: {
      ...evidence,
      hasAmount: sumAmountDue(invoices) === amount,
      hasNumber: isIdentified(createAccountReference(account.accountNumber)),
    },
  };
  const invoiceOptions = invoices
    .map(invoice => ({
      targets: [{ billingAccountId: account.id, invoiceId: invoice.id }],
      evidence: {
        ...evidence,
        hasAmount: invoice.amountDue === amount,
        hasNumber: isIdentified(createInvoiceReference(invoice.number)),
        hasExactNumber: identifiers.some(({ text }) => toInvoiceNumber(text) === invoice.number),
        hasTitleInText: listNameWords(invoice.title).some(word => words.includes(word)),
      },
    }))
    .filter(option => option.evidence.hasAmount || option.evidence.hasNumber);
  return sortByScore<Option>([...invoiceOptions, accountOption])[0] ?? accountOption;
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
  const hasEvidence = (name: keyof Evidence): boolean =>
    siblings.some(sibling => sibling.evidence[name]);
  return {
    targets: paysEarliest
      ? earliestInvoices.map(({ billingAccountId, id }) => ({ billingAccountId, invoiceId: id }))
      : siblings.map(sibling => ({ billingAccountId: sibling.account.id })),
    evidence: {
      hasAmount: true,
      hasIban: hasEvidence('hasIban'),
      hasFullName: hasEvidence('hasFullName'),
      hasSurname: hasEvidence('hasSurname'),
      hasNameInText: hasEvidence('hasNameInText'),
    },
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
