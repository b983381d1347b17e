-- Up Migration

-- The due date that the invoice was issued with. Null until an extension changes due_date.
ALTER TABLE invoices ADD COLUMN original_due_date date;

CREATE TABLE due_date_extensions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  invoice_id uuid NOT NULL REFERENCES invoices,
  previous_due_date date NOT NULL,
  due_date date NOT NULL,
  note text NOT NULL,
  -- The local date of created_at.
  extended_on date NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  client_id text NOT NULL,
  UNIQUE (invoice_id, created_by, client_id)
);

-- Invoices with the same date are listed by number instead of by their random id.
DROP INDEX invoices_section_open_index, invoices_section_closed_index;
CREATE INDEX invoices_section_open_index ON invoices (section, due_date, length(number), number)
  INCLUDE (issue_date, amount_due) WHERE closed_at IS NULL;
CREATE INDEX invoices_section_closed_index ON invoices (section, closed_at, length(number), number)
  INCLUDE (status, amount) WHERE closed_at IS NOT NULL;

CREATE INDEX allocations_applied_at_issue_index ON allocations (invoice_id) WHERE is_applied_at_issue;
