-- Up Migration

-- { amount, dueDay, firstMonth, taxRate, changes: [{ month, amount }] }
ALTER TABLE contracts ADD COLUMN rent jsonb;
CREATE INDEX contracts_rent_index ON contracts (section) WHERE rent IS NOT NULL;

-- A row stays when its invoice is voided, so that the month is not issued again.
CREATE TABLE rent_invoices (
  contract_id uuid NOT NULL REFERENCES contracts ON DELETE CASCADE,
  month text NOT NULL CHECK (month ~ '^\d{4}-\d{2}$'),
  invoice_id uuid NOT NULL UNIQUE REFERENCES invoices,
  -- The rent for the whole month at the time of issue.
  monthly_amount numeric(12, 2) NOT NULL,
  PRIMARY KEY (contract_id, month)
);

-- The reminders that have been sent about a contract's end. A new last day gets new reminders.
CREATE TABLE contract_reminders (
  contract_id uuid NOT NULL REFERENCES contracts ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('ending', 'ended')),
  end_date date NOT NULL,
  PRIMARY KEY (contract_id, kind, end_date)
);
