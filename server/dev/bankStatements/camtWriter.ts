import escapeHtml from 'escape-html';
import { sumAmounts } from '../../src/common/money.js';
import { DEV_ENVIRONMENT } from '../config.js';

export type GeneratedEntry = {
  bookedOn: string;
  /** Negative for a debit. */
  amount: string;
  payerName?: string | null;
  payerIban?: string | null;
  text?: string;
  bankId?: string;
  currency?: string;
  status?: 'BOOK' | 'PDNG';
  isReversal?: boolean;
};

/** Nests `text` in the elements of `path`. Returns "" for no text. */
function formatElement(path: string, text: string | null | undefined): string {
  return text
    ? path.split('/').reduceRight((xml, name) => `<${name}>${xml}</${name}>`, escapeHtml(text))
    : '';
}

function formatMoney(amount: string, currency = DEV_ENVIRONMENT.CURRENCY): string {
  const direction = amount.startsWith('-') ? 'DBIT' : 'CRDT';
  return `<Amt Ccy="${currency}">${amount.replace('-', '')}</Amt><CdtDbtInd>${direction}</CdtDbtInd>`;
}

function formatEntry(entry: GeneratedEntry): string {
  return `
    <Ntry>
      ${formatMoney(entry.amount, entry.currency)}
      <RvslInd>${entry.isReversal ?? false}</RvslInd>
      ${formatElement('Sts/Cd', entry.status ?? 'BOOK')}
      ${formatElement('BookgDt/Dt', entry.bookedOn)}
      ${formatElement('ValDt/Dt', entry.bookedOn)}
      ${formatElement('AcctSvcrRef', entry.bankId)}
      ${formatElement('BkTxCd/Prtry/Cd', 'NTRF')}
      <NtryDtls>
        <TxDtls>
          ${formatElement('Refs/EndToEndId', 'NOTPROVIDED')}
          <RltdPties>
            ${formatElement('Dbtr/Pty/Nm', entry.payerName)}
            ${formatElement('DbtrAcct/Id/IBAN', entry.payerIban)}
          </RltdPties>
          ${formatElement('RmtInf/Ustrd', entry.text)}
        </TxDtls>
      </NtryDtls>
    </Ntry>`;
}

/** Returns a camt.053 statement that opens with a balance of zero. */
export function formatCamt(entries: GeneratedEntry[], iban = DEV_ENVIRONMENT.BANK_IBAN): string {
  const bookedAmounts = entries.filter(entry => entry.status !== 'PDNG').map(entry => entry.amount);
  return `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.08">
  <BkToCstmrStmt><Stmt>
    ${formatElement('Acct/Id/IBAN', iban.replaceAll(' ', ''))}
    <Bal>${formatElement('Tp/CdOrPrtry/Cd', 'OPBD')}${formatMoney('0.00')}</Bal>
    <Bal>${formatElement('Tp/CdOrPrtry/Cd', 'CLBD')}${formatMoney(sumAmounts(bookedAmounts))}</Bal>
    ${entries.map(formatEntry).join('')}
  </Stmt></BkToCstmrStmt>
</Document>
`;
}
