-- Up Migration

-- The local date of the latest reminder, scheduled or on demand.
ALTER TABLE invoices ADD COLUMN last_reminded_on date;

-- One row for each request that issued invoices, so that a repeated request issues nothing.
CREATE TABLE invoice_batches (
  issuer_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  invoice_ids uuid[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (issuer_id, client_id)
);

CREATE INDEX invoices_section_open_index ON invoices (section, due_date, id)
  INCLUDE (issue_date, amount) WHERE closed_at IS NULL;
CREATE INDEX invoices_section_closed_index ON invoices (section, closed_at, id)
  INCLUDE (status, amount) WHERE closed_at IS NOT NULL;
-- length(number) sorts SCH-2027-10000 after SCH-2027-9999.
CREATE INDEX invoices_export_index ON invoices (section, issue_date, length(number), number);
CREATE INDEX invoices_duplicate_index ON invoices (billing_account_id, due_date) WHERE status <> 'void';
CREATE INDEX payment_allocations_refund_due_index ON payment_allocations (invoice_id) WHERE refund_due;
