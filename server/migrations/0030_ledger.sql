-- Up Migration

CREATE TYPE account_entry_kind AS ENUM (
  'invoice', 'void', 'credit_note', 'payment', 'payment_reversal', 'refund', 'refund_reversal'
);
CREATE TYPE allocation_purpose AS ENUM ('invoice', 'refund', 'refund_due');

ALTER TABLE billing_accounts ADD COLUMN allows_part_payments boolean NOT NULL DEFAULT false;
CREATE INDEX billing_accounts_contact_emails_index ON billing_accounts USING gin (contact_emails);

-- Both columns are sums of allocations, which the ledger keeps current.
ALTER TABLE invoices
  ADD COLUMN amount_due numeric(12, 2) NOT NULL DEFAULT 0,
  ADD COLUMN credited_amount numeric(12, 2) NOT NULL DEFAULT 0;
UPDATE invoices SET amount_due = amount WHERE closed_at IS NULL;
ALTER TABLE invoices
  ALTER COLUMN amount_due DROP DEFAULT,
  ADD CONSTRAINT invoices_amount_due_check
    CHECK (amount_due BETWEEN 0 AND amount AND (amount_due = 0) = (closed_at IS NOT NULL));
DROP INDEX invoices_section_open_index;
CREATE INDEX invoices_section_open_index ON invoices (section, due_date, id)
  INCLUDE (issue_date, amount_due) WHERE closed_at IS NULL;

ALTER TABLE payments
  -- Null until the money has arrived.
  ADD COLUMN paid_on date,
  ADD COLUMN payer_name text,
  ADD COLUMN note text,
  ADD COLUMN reversal_reason text,
  ADD COLUMN client_id text;
CREATE UNIQUE INDEX payments_client_id_key ON payments (created_by, client_id) WHERE client_id IS NOT NULL;

CREATE TABLE credit_note_counters (LIKE invoice_counters INCLUDING ALL);

CREATE TABLE credit_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number text NOT NULL UNIQUE,
  invoice_id uuid NOT NULL REFERENCES invoices,
  amount numeric(12, 2) NOT NULL CHECK (amount > 0),
  reason text NOT NULL,
  is_refund_due boolean NOT NULL,
  issue_date date NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  UNIQUE (created_by, client_id)
);
CREATE INDEX credit_notes_invoice_id_index ON credit_notes (invoice_id);

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  billing_account_id uuid NOT NULL REFERENCES billing_accounts,
  amount numeric(12, 2) NOT NULL CHECK (amount > 0),
  method payment_method NOT NULL,
  note text,
  reversal_reason text,
  created_by uuid NOT NULL REFERENCES users,
  client_id text,
  UNIQUE (created_by, client_id)
);

-- An entry dated in or before a section's latest closed month takes effect on the day after it.
CREATE TABLE closed_months (
  section section NOT NULL,
  -- The month's first day.
  month date NOT NULL CHECK (extract(day FROM month) = 1),
  PRIMARY KEY (section, month)
);

-- One movement on one account. A positive amount is owed.
CREATE TABLE account_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  billing_account_id uuid NOT NULL,
  section section NOT NULL,
  kind account_entry_kind NOT NULL,
  amount numeric(12, 2) NOT NULL,
  effective_on date NOT NULL,
  actor_id uuid,
  -- Also set for a credit note, to its invoice.
  invoice_id uuid,
  payment_id uuid,
  credit_note_id uuid,
  refund_id uuid,
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT account_entries_sign_check CHECK (
    CASE WHEN kind IN ('invoice', 'payment_reversal', 'refund') THEN amount >= 0 ELSE amount <= 0 END
  ),
  CONSTRAINT account_entries_record_check CHECK (
    (invoice_id IS NOT NULL) = (kind IN ('invoice', 'void', 'credit_note'))
    AND (payment_id IS NOT NULL) = (kind IN ('payment', 'payment_reversal'))
    AND (credit_note_id IS NOT NULL) = (kind = 'credit_note')
    AND (refund_id IS NOT NULL) = (kind IN ('refund', 'refund_reversal'))
  )
);

-- Applies a payment's or a credit note's money. Money without an allocation is the account's credit.
CREATE TABLE allocations (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  billing_account_id uuid NOT NULL,
  section section NOT NULL,
  payment_id uuid,
  credit_note_id uuid,
  purpose allocation_purpose NOT NULL,
  -- The invoice that is paid. For the other purposes, the invoice that the money was meant for, if any.
  invoice_id uuid,
  refund_id uuid,
  amount numeric(12, 2) NOT NULL CHECK (amount <> 0),
  effective_on date NOT NULL,
  is_applied_at_issue boolean NOT NULL DEFAULT false,
  CONSTRAINT allocations_source_check CHECK (num_nonnulls(payment_id, credit_note_id) = 1),
  CONSTRAINT allocations_target_check CHECK (
    (refund_id IS NOT NULL) = (purpose = 'refund') AND (invoice_id IS NOT NULL OR purpose <> 'invoice')
  )
);

-- The released history becomes entries and allocations. Keys and indexes follow, which is faster.

DO $$
BEGIN
  IF EXISTS (SELECT FROM invoices) AND coalesce(current_setting('quadra.time_zone', true), '') = '' THEN
    RAISE 'TIME_ZONE is not set. It is needed to date the existing payments';
  END IF;
END
$$;

CREATE FUNCTION pg_temp.get_local_date(instant timestamptz) RETURNS date LANGUAGE sql STABLE
  RETURN (instant AT TIME ZONE current_setting('quadra.time_zone', true))::date;

CREATE TEMPORARY TABLE received_payments ON COMMIT DROP AS
SELECT payments.id, payments.reference, payments.created_by, receipts.created_at AS received_at,
  pg_temp.get_local_date(coalesce(settlements.closed_at, receipts.created_at)) AS paid_on,
  receipts.note, reversals.actor_id AS reversed_by, reversals.created_at AS reversed_at,
  reversals.note AS reversal_reason
FROM payments
JOIN (
  SELECT payment_id, min(created_at) AS created_at, min(note) AS note FROM invoice_events
  WHERE kind IN ('payment_succeeded', 'payment_recorded') GROUP BY payment_id
) AS receipts ON receipts.payment_id = payments.id
LEFT JOIN (
  SELECT payment_reference, max(closed_at) AS closed_at FROM invoices GROUP BY payment_reference
) AS settlements ON settlements.payment_reference = payments.reference
LEFT JOIN invoice_events AS reversals
  ON reversals.payment_id = payments.id AND reversals.kind = 'payment_reversed';
ANALYZE received_payments;

CREATE TEMPORARY TABLE payment_shares ON COMMIT DROP AS
SELECT received.*, items.invoice_id, items.amount, invoices.billing_account_id, invoices.section,
  greatest(received.paid_on, invoices.issue_date) AS allocated_on,
  received.reversed_at IS NULL AND invoices.payment_reference IS DISTINCT FROM received.reference AS is_surplus
FROM received_payments AS received
JOIN payment_allocations AS items ON items.payment_id = received.id
JOIN invoices ON invoices.id = items.invoice_id;
ANALYZE payment_shares;

CREATE TEMPORARY TABLE refunded_shares ON COMMIT DROP AS
SELECT shares.*, gen_random_uuid() AS refund_id, events.actor_id AS refunded_by,
  events.created_at AS refunded_at
FROM payment_shares AS shares
JOIN invoice_events AS events
  ON events.payment_id = shares.id AND events.invoice_id = shares.invoice_id AND events.kind = 'refunded';

UPDATE payments
SET paid_on = received.paid_on, note = received.note, reversal_reason = received.reversal_reason,
  payer_name = CASE WHEN payments.method = 'online' THEN users.display_name END
FROM received_payments AS received
JOIN users ON users.id = received.created_by
WHERE payments.id = received.id;

-- An open checkout can still succeed, and so can one that has ended without a success.
UPDATE payments SET payer_name = users.display_name
FROM users
WHERE users.id = payments.created_by AND payments.method = 'online' AND payments.status <> 'succeeded';

INSERT INTO refunds (id, billing_account_id, amount, method, created_by)
SELECT refund_id, billing_account_id, amount, 'online', refunded_by FROM refunded_shares;

INSERT INTO account_entries (
  billing_account_id, section, kind, amount, effective_on, actor_id, invoice_id, payment_id, refund_id, created_at
)
SELECT * FROM (
  SELECT billing_account_id, section, 'invoice'::account_entry_kind AS kind, amount, issue_date,
    events.actor_id, invoices.id, NULL::uuid, NULL::uuid, coalesce(events.created_at, issue_date) AS created_at
  FROM invoices
  LEFT JOIN invoice_events AS events ON events.invoice_id = invoices.id AND events.kind = 'issued'
  UNION ALL
  SELECT billing_account_id, section, 'void', -amount, pg_temp.get_local_date(closed_at),
    events.actor_id, invoices.id, NULL, NULL, closed_at
  FROM invoices
  LEFT JOIN invoice_events AS events ON events.invoice_id = invoices.id AND events.kind = 'voided'
  WHERE status = 'void'
  UNION ALL
  SELECT billing_account_id, section, 'payment', -sum(amount), paid_on, created_by, NULL, id, NULL, received_at
  FROM payment_shares
  GROUP BY id, billing_account_id, section, paid_on, created_by, received_at
  UNION ALL
  SELECT billing_account_id, section, 'payment_reversal', amount, pg_temp.get_local_date(reversed_at),
    reversed_by, NULL, id, NULL, reversed_at
  FROM payment_shares
  WHERE reversed_at IS NOT NULL
  UNION ALL
  SELECT billing_account_id, section, 'refund', amount, pg_temp.get_local_date(refunded_at),
    refunded_by, NULL, NULL, refund_id, refunded_at
  FROM refunded_shares
) AS entries
ORDER BY created_at, kind;

INSERT INTO allocations (
  billing_account_id, section, payment_id, purpose, invoice_id, refund_id, amount, effective_on
)
SELECT billing_account_id, section, id, 'invoice'::allocation_purpose, invoice_id, NULL::uuid,
  movement.amount, movement.effective_on
FROM payment_shares AS shares,
  LATERAL (VALUES (shares.amount, allocated_on), (-shares.amount, pg_temp.get_local_date(reversed_at)))
    AS movement (amount, effective_on)
WHERE reversed_at IS NOT NULL
UNION ALL
-- A payment that replaced a reversed one pays the invoice from that reversal on.
SELECT billing_account_id, section, id, 'invoice', invoice_id, NULL, amount,
  greatest(allocated_on, pg_temp.get_local_date(reopenings.reopened_at))
FROM payment_shares
LEFT JOIN (
  SELECT invoice_id, max(reversed_at) AS reopened_at FROM payment_shares
  WHERE reversed_at IS NOT NULL GROUP BY invoice_id
) AS reopenings USING (invoice_id)
WHERE reversed_at IS NULL AND NOT is_surplus
UNION ALL
SELECT billing_account_id, section, id, 'refund_due', invoice_id, NULL, amount, allocated_on
FROM payment_shares
WHERE is_surplus
UNION ALL
SELECT billing_account_id, section, id, movement.purpose::allocation_purpose, invoice_id, movement.refund_id,
  movement.amount, pg_temp.get_local_date(refunded_at)
FROM refunded_shares AS shares,
  LATERAL (VALUES ('refund_due', NULL, -shares.amount), ('refund', shares.refund_id, shares.amount))
    AS movement (purpose, refund_id, amount);

ALTER TABLE account_entries
  ADD FOREIGN KEY (billing_account_id, section) REFERENCES billing_accounts (id, section),
  ADD FOREIGN KEY (actor_id) REFERENCES users,
  ADD FOREIGN KEY (invoice_id) REFERENCES invoices,
  ADD FOREIGN KEY (payment_id) REFERENCES payments,
  ADD FOREIGN KEY (credit_note_id) REFERENCES credit_notes,
  ADD FOREIGN KEY (refund_id) REFERENCES refunds;
CREATE INDEX account_entries_account_index ON account_entries (billing_account_id, effective_on, id)
  INCLUDE (kind, amount);
CREATE INDEX account_entries_section_index ON account_entries (section, effective_on, id) INCLUDE (kind, amount);
CREATE UNIQUE INDEX account_entries_payment_key ON account_entries (payment_id, billing_account_id, kind)
  WHERE payment_id IS NOT NULL;
CREATE UNIQUE INDEX account_entries_refund_key ON account_entries (refund_id, kind) WHERE refund_id IS NOT NULL;

ALTER TABLE allocations
  ADD FOREIGN KEY (billing_account_id, section) REFERENCES billing_accounts (id, section),
  ADD FOREIGN KEY (invoice_id) REFERENCES invoices,
  ADD FOREIGN KEY (payment_id) REFERENCES payments,
  ADD FOREIGN KEY (credit_note_id) REFERENCES credit_notes,
  ADD FOREIGN KEY (refund_id) REFERENCES refunds;
CREATE INDEX allocations_account_index ON allocations (billing_account_id) INCLUDE (purpose, amount);
CREATE INDEX allocations_invoice_index ON allocations (invoice_id);
CREATE INDEX allocations_refund_due_index ON allocations (section, invoice_id) WHERE purpose = 'refund_due';

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE 'Table % is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END
$$;
CREATE TRIGGER reject_ledger_change BEFORE UPDATE OR DELETE OR TRUNCATE ON account_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
CREATE TRIGGER reject_ledger_change BEFORE UPDATE OR DELETE OR TRUNCATE ON allocations
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();

-- What remains of the old allocations is what each checkout intends to pay.
DELETE FROM payment_allocations USING payments WHERE payments.id = payment_id AND payments.method <> 'online';
ALTER TABLE payment_allocations RENAME TO checkout_items;
ALTER TABLE checkout_items
  DROP COLUMN refund_due,
  -- The part of the invoice's amount due that this checkout leaves open.
  ADD COLUMN remaining_amount numeric(12, 2) NOT NULL DEFAULT 0;
ALTER INDEX payment_allocations_pkey RENAME TO checkout_items_pkey;
ALTER INDEX payment_allocations_invoice_id_index RENAME TO checkout_items_invoice_id_index;
ALTER INDEX payment_allocations_open_key RENAME TO checkout_items_open_key;
