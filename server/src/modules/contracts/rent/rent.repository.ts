import { sql, type Selectable } from 'kysely';
import type { BillingSection, Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import type { RentInvoices } from '../../../database/schema.generated.js';
import { LAST_RENT_DATE, selectContracts, type ContractRow } from '../contracts.repository.js';
import type { Rent } from './rent.schemas.js';

export type RentInvoiceLink = Selectable<RentInvoices>;

export type RentInvoiceRow = RentInvoiceLink & {
  billingAccountId: string;
  dueDate: string;
  amount: string;
  amountDue: string;
  creditedAmount: string;
  isVoid: boolean;
};

export type UnissuedMonthRow = Pick<ContractRow, 'startDate' | 'lastRentDate'> & {
  contractId: string;
  section: BillingSection;
  billingAccountId: string;
  number: string;
  propertyLabel: string | null;
  rent: Rent;
  month: string;
};

export function listTenantContracts(
  db: Database,
  billingAccountId: string,
): Promise<ContractRow[]> {
  return selectContracts(db)
    .where('contracts.billingAccountId', '=', billingAccountId)
    .orderBy('contracts.number')
    .execute();
}

/** Also returns null when the section has no such account. */
export async function findLeavingDate(
  db: Database,
  account: { id: string; section: Section },
): Promise<string | null> {
  const row = await db
    .selectFrom('billingAccounts')
    .select('leavingOn')
    .where(eb => eb.and(account))
    .executeTakeFirst();
  return row?.leavingOn ?? null;
}

/** Earliest first. */
export function listRentInvoices(db: Database, contractId: string): Promise<RentInvoiceRow[]> {
  return db
    .selectFrom('rentInvoices')
    .innerJoin('invoices', 'invoices.id', 'rentInvoices.invoiceId')
    .selectAll('rentInvoices')
    .select(['billingAccountId', 'dueDate', 'amount', 'amountDue', 'creditedAmount'])
    .select(sql<boolean>`status = 'void'`.as('isVoid'))
    .where('contractId', '=', contractId)
    .orderBy('month')
    .execute();
}

/** Includes every month that is due by `lastDueDate`, and some that are due later in their month. */
export async function listUnissuedMonths(
  db: Database,
  lastDueDate: string,
): Promise<UnissuedMonthRow[]> {
  const { rows } = await sql<UnissuedMonthRow>`
    select contracts.id as contract_id, contracts.section, billing_account_id, contracts.number,
      properties.label as property_label, rent, start_date, ${LAST_RENT_DATE} as last_rent_date,
      to_char(month_start, 'YYYY-MM') as month
    from contracts
    join billing_accounts on billing_accounts.id = contracts.billing_account_id
    left join properties on properties.id = contracts.property_id
    cross join generate_series(
      date_trunc('month', greatest(start_date, to_date(rent ->> 'firstMonth', 'YYYY-MM'))::timestamp),
      least(${LAST_RENT_DATE}, ${lastDueDate}::date + 1 - least((rent ->> 'dueDay')::integer, 28)),
      '1 month'
    ) as month_start
    where rent is not null and start_date <= ${LAST_RENT_DATE} and not exists (
      select from rent_invoices
      where contract_id = contracts.id and rent_invoices.month = to_char(month_start, 'YYYY-MM')
    )
    order by month_start, contracts.number
  `.execute(db);
  return rows;
}

/** Delays edits of the section's contracts with rent until `transaction` ends. */
export async function lockRentContracts(
  transaction: Transaction,
  section: BillingSection,
): Promise<void> {
  await sql`
    select count(*) from (
      select from contracts where section = ${section} and rent is not null order by id for share
    ) as locked_contracts
  `.execute(transaction);
}

export async function insertRentInvoices(
  transaction: Transaction,
  links: RentInvoiceLink[],
): Promise<void> {
  if (links.length > 0) {
    await transaction.insertInto('rentInvoices').values(links).execute();
  }
}
