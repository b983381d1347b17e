-- Up Migration

CREATE TABLE bank_statements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  section section NOT NULL CHECK (section IN ('school', 'apartment', 'office')),
  status import_status NOT NULL DEFAULT 'draft',
  file_name text NOT NULL,
  is_spreadsheet boolean NOT NULL,
  -- A spreadsheet's cells and the questions about them. Both are erased once its transfers are read.
  source_table json,
  table_state json CHECK ((table_state IS NULL) = (source_table IS NULL)),
  first_date date,
  last_date date,
  credit_count integer NOT NULL DEFAULT 0,
  credit_total numeric(18, 2) NOT NULL DEFAULT 0,
  duplicate_count integer NOT NULL DEFAULT 0,
  outgoing_count integer NOT NULL DEFAULT 0,
  pending_count integer NOT NULL DEFAULT 0,
  other_currency_count integer NOT NULL DEFAULT 0,
  warnings text[] NOT NULL DEFAULT '{}',
  progress_percent integer NOT NULL DEFAULT 0,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX bank_statements_section_index ON bank_statements (section, created_at, id);

CREATE TYPE bank_transfer_status AS ENUM ('matched', 'review', 'recorded', 'skipped');
CREATE TYPE bank_transfer_flag AS ENUM (
  'batch', 'other_section', 'payment_reversed', 'reversal', 'similar_payment', 'similar_transfer'
);

-- A section has one row for a transfer, however many of its statements contain it.
CREATE TABLE bank_transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  section section NOT NULL,
  -- A hash of the bank account, date, amount, payer, text, bank id and occurrence number.
  key text NOT NULL,
  -- Files of different formats describe one transfer differently, and so give it different keys.
  format text NOT NULL,
  booked_on date NOT NULL,
  -- Negative when the bank has reversed an incoming transfer.
  amount numeric(12, 2) NOT NULL CHECK (amount > 0 OR flag = 'reversal'),
  payer_name text,
  payer_iban text,
  text text NOT NULL,
  status bank_transfer_status NOT NULL,
  flag bank_transfer_flag,
  -- The invoices and accounts that the transfer matches, or was recorded for.
  targets jsonb NOT NULL,
  similar_transfer_id uuid REFERENCES bank_transfers ON DELETE SET NULL,
  similar_payment_ids uuid[],
  payment_id uuid REFERENCES payments CHECK ((payment_id IS NOT NULL) = (status = 'recorded')),
  UNIQUE (key, section)
);
-- Sections can share a bank account, and only one of them records a transfer.
CREATE UNIQUE INDEX bank_transfers_recorded_key ON bank_transfers (key) WHERE status = 'recorded';
CREATE UNIQUE INDEX bank_transfers_payment_key ON bank_transfers (payment_id) WHERE payment_id IS NOT NULL;
CREATE INDEX bank_transfers_status_index ON bank_transfers (section, status, booked_on, id);
CREATE INDEX bank_transfers_date_index ON bank_transfers (booked_on);
CREATE INDEX bank_transfers_similar_transfer_index ON bank_transfers (similar_transfer_id)
  WHERE similar_transfer_id IS NOT NULL;
CREATE INDEX bank_transfers_similar_payments_index ON bank_transfers USING gin (similar_payment_ids)
  WHERE similar_payment_ids IS NOT NULL;

CREATE TABLE bank_statement_transfers (
  statement_id uuid NOT NULL REFERENCES bank_statements ON DELETE CASCADE,
  transfer_id uuid NOT NULL REFERENCES bank_transfers ON DELETE CASCADE,
  PRIMARY KEY (statement_id, transfer_id)
);
CREATE INDEX bank_statement_transfers_transfer_index ON bank_statement_transfers (transfer_id);

CREATE TABLE payer_ibans (
  iban text NOT NULL,
  billing_account_id uuid NOT NULL REFERENCES billing_accounts ON DELETE CASCADE,
  PRIMARY KEY (iban, billing_account_id)
);

-- Returns the transfer of a reversed payment to review, in every section, and forgets its payer's IBAN.
CREATE FUNCTION reopen_bank_transfer() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  transfer bank_transfers;
BEGIN
  UPDATE bank_transfers SET status = 'review', flag = 'payment_reversed', targets = '[]', payment_id = NULL
  WHERE payment_id = NEW.id
  RETURNING * INTO transfer;

  UPDATE bank_transfers SET status = 'review', flag = NULL WHERE key = transfer.key AND flag = 'other_section';

  DELETE FROM payer_ibans
  WHERE iban = transfer.payer_iban
    AND billing_account_id IN (SELECT billing_account_id FROM account_entries WHERE payment_id = NEW.id);
  RETURN NULL;
END
$$;

CREATE TRIGGER payments_reopen_bank_transfer AFTER UPDATE OF status ON payments
  FOR EACH ROW WHEN (NEW.status = 'reversed') EXECUTE FUNCTION reopen_bank_transfer();
