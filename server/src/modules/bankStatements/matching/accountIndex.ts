import { groupBy } from '../../../common/collections.js';
import { sumAmounts } from '../../../common/money.js';
import type { Section } from '../../../common/schemas.js';
import { ACCOUNT_PREFIX } from '../../billing/transfers/transferReferences.js';
import { findIdentifiers, type Identifier } from './identifiers.js';
import { containsFullName, listNameWords, parseName, type ParsedName } from './names.js';

export type TransferFacts = {
  amount: string;
  payerName: string | null;
  payerIban: string | null;
  text: string;
};

export type IndexedAccount = {
  id: string;
  section: Section;
  accountNumber: number;
  name: string;
  /** The names of the members who pay its invoices. */
  payerNames: string[];
};

export type IndexedInvoice = {
  id: string;
  section: Section;
  billingAccountId: string;
  number: string;
  title: string;
  amountDue: string;
};

export type KnownIban = { iban: string; billingAccountId: string };

/** The account, or the invoice, that an identifier names. */
export type NamedRecord = { section: Section; billingAccountId: string; invoice?: IndexedInvoice };

/** What links a transfer's payer to an account. */
export type PayerEvidence = { hasIban: boolean; hasSurname: boolean; hasFullName: boolean };

type NameEntry = ParsedName & { accountId: string };

/** The records that transfers are matched against. */
export type MatchingContext = {
  index: AccountIndex;
  /** By account id, in the order that a payment settles them. */
  openInvoices: Map<string, IndexedInvoice[]>;
};

export function sumAmountDue(invoices: IndexedInvoice[]): string {
  return sumAmounts(invoices.map(invoice => invoice.amountDue));
}

/** A file without a field for the payer has the name in the text. */
function listPayerWords({ payerName, text }: TransferFacts): string[] {
  return listNameWords(payerName ?? text);
}

/** Finds a section's accounts by reference, IBAN and name. */
export class AccountIndex {
  private readonly accountsById: Map<string, IndexedAccount>;
  private readonly recordsBySubject = new Map<string, NamedRecord>();
  private readonly namesBySurname: Map<string, NameEntry[]>;
  private readonly knownIbans: Map<string, KnownIban[]>;

  /** `accounts` and `invoices` include those of other sections that the transfers name. */
  constructor(
    readonly section: Section,
    records: { accounts: IndexedAccount[]; invoices: IndexedInvoice[]; ibans: KnownIban[] },
  ) {
    const { accounts, invoices, ibans } = records;
    for (const account of accounts) {
      this.recordsBySubject.set(`${ACCOUNT_PREFIX}${account.accountNumber}`, {
        section: account.section,
        billingAccountId: account.id,
      });
    }
    for (const invoice of invoices) {
      this.recordsBySubject.set(invoice.number.replaceAll('-', ''), {
        section: invoice.section,
        billingAccountId: invoice.billingAccountId,
        invoice,
      });
    }
    const names = accounts
      .filter(account => account.section === section)
      .flatMap(({ id: accountId, name: accountName, payerNames }) =>
        [accountName, ...payerNames].map(name => ({ accountId, ...parseName(name) })),
      );
    this.namesBySurname = groupBy(names, entry => entry.surname);
    this.accountsById = new Map(accounts.map(account => [account.id, account]));
    this.knownIbans = groupBy(ibans, entry => entry.iban);
  }

  findAccount(accountId: string): IndexedAccount | undefined {
    return this.accountsById.get(accountId);
  }

  /** When several of the identifier's readings exist, exactly one of them must be the payer's. */
  findRecord({ subjects }: Identifier, transfer: TransferFacts): NamedRecord | undefined {
    const records = subjects.flatMap(subject => this.recordsBySubject.get(subject) ?? []);
    if (records.length <= 1) {
      return records[0];
    }
    const payerAccounts = this.findPayerAccounts(transfer);
    const payerRecords = records.filter(record => payerAccounts.has(record.billingAccountId));
    return payerRecords.length === 1 ? payerRecords[0] : undefined;
  }

  /** Returns the evidence by account id. A payer who is known to one family excludes its namesakes. */
  findPayerAccounts(transfer: TransferFacts): Map<string, PayerEvidence> {
    const words = listPayerWords(transfer);
    const names = this.listNames(words);
    const surnameIds = new Set(names.map(entry => entry.accountId));
    const fullNameIds = new Set(
      names.filter(entry => containsFullName(words, entry.words)).map(entry => entry.accountId),
    );
    const ibanIds = new Set(
      this.knownIbans.get(transfer.payerIban ?? '')?.map(entry => entry.billingAccountId),
    );
    const knownIds = [...ibanIds, ...fullNameIds];
    const accountIds = knownIds.some(id => surnameIds.has(id))
      ? knownIds
      : [...knownIds, ...surnameIds];
    return new Map(
      accountIds.map(id => [
        id,
        {
          hasIban: ibanIds.has(id),
          hasSurname: surnameIds.has(id),
          hasFullName: fullNameIds.has(id),
        },
      ]),
    );
  }

  /** Lists the payer's accounts, and those of all their namesakes. */
  listRelatedIds(transfer: TransferFacts): string[] {
    const namesakeIds = this.listNames(listPayerWords(transfer)).map(entry => entry.accountId);
    return [...new Set([...this.findPayerAccounts(transfer).keys(), ...namesakeIds])];
  }

  /** Lists the accounts that the payer, an identifier or a full name in the text points to. */
  listCandidateIds(transfer: TransferFacts): string[] {
    const words = listNameWords(transfer.text);
    const namedIds = this.listNames(words)
      .filter(entry => containsFullName(words, entry.words))
      .map(entry => entry.accountId);
    const identifiedIds = findIdentifiers(transfer.text)
      .flatMap(identifier => this.findRecord(identifier, transfer) ?? [])
      .filter(record => record.section === this.section)
      .map(record => record.billingAccountId);
    return [...new Set([...this.listRelatedIds(transfer), ...namedIds, ...identifiedIds])];
  }

  private listNames(words: string[]): NameEntry[] {
    return [...new Set(words)].flatMap(word => this.namesBySurname.get(word) ?? []);
  }
}
