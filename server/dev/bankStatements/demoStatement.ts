import { Router } from 'express';
import { sql } from 'kysely';
import * as z from 'zod';
import { addDays, getToday } from '../../src/common/dates.js';
import { billingSectionSchema, type BillingSection } from '../../src/common/schemas.js';
import type { Database } from '../../src/database/connection.js';
import type { Dependencies } from '../../src/dependencies.js';
import { getCurrentIssuer } from '../../src/modules/billing/issuers/currentIssuer.js';
import {
  createInvoiceReference,
  formatReference,
} from '../../src/modules/billing/transfers/transferReferences.js';
import { formatCamt, type GeneratedEntry } from './camtWriter.js';
import { createFictionalIban } from './fictionalIbans.js';

type OpenInvoice = {
  number: string;
  title: string;
  amountDue: string;
  issueDate: string;
  accountName: string;
  accountNumber: number;
  payerName: string;
};

const STATEMENT_DAY_COUNT = 5;

async function listOpenInvoices(db: Database, section: BillingSection): Promise<OpenInvoice[]> {
  const { rows } = await sql<OpenInvoice>`
    select number, title, amount_due, issue_date, name as account_name, account_number,
      coalesce((
        select min(display_name) from memberships join users on users.id = user_id
        where billing_account_id = accounts.id and is_payer
      ), name) as payer_name
    from invoices join billing_accounts as accounts on accounts.id = billing_account_id
    where invoices.section = ${section} and closed_at is null
    order by length(number), number
  `.execute(db);
  return rows;
}

/** Most payers copy the reference. Of every six, one writes the number and one only a name. */
function createText({ number, title, accountName }: OpenInvoice, index: number): string {
  switch (index % 6) {
    case 2:
      return `Invoice ${number}`;
    case 3:
      return `${title} ${accountName}`;
    default:
      return formatReference(createInvoiceReference(number));
  }
}

/** Pays every open invoice of `section`, and adds a donation, a bank fee and a pending transfer. */
export async function generateDemoStatement(
  dependencies: Dependencies,
  section: BillingSection,
): Promise<string> {
  const { db, config } = dependencies;
  const today = getToday(dependencies);
  const transfers = (await listOpenInvoices(db, section)).map((invoice, index): GeneratedEntry => {
    const date = addDays(today, -(index % STATEMENT_DAY_COUNT));
    return {
      bookedOn: date < invoice.issueDate ? invoice.issueDate : date,
      amount: invoice.amountDue,
      payerName: invoice.payerName,
      payerIban: createFictionalIban(invoice.accountNumber),
      text: createText(invoice, index),
    };
  });
  const entries: GeneratedEntry[] = [
    ...transfers,
    { bookedOn: today, amount: '250.00', payerName: 'Friends of Linden', text: 'Donation' },
    { bookedOn: today, amount: '-12.90', text: 'Account fee' },
    { bookedOn: today, amount: '60.00', payerName: 'R. Okafor', status: 'PDNG' },
  ];
  const { iban } = await getCurrentIssuer(db, config, section);
  return formatCamt(
    entries.map(entry => ({ ...entry, currency: config.CURRENCY })),
    iban ?? undefined,
  );
}

export function createDemoStatementRouter(dependencies: Dependencies): Router {
  return Router().get('/bank-statement', async (req, res) => {
    const { section } = z
      .object({ section: billingSectionSchema.default('school') })
      .parse(req.query);
    const statement = await generateDemoStatement(dependencies, section);
    res.attachment(`${section}-${getToday(dependencies)}.xml`).send(statement);
  });
}
