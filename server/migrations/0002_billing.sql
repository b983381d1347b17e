-- Up Migration

-- "overdue" is derived from due_date and is not stored.
CREATE TYPE invoice_status AS ENUM ('unpaid', 'pending', 'failed', 'paid', 'void');
CREATE TYPE payment_method AS ENUM ('online', 'cash', 'bank_transfer');
CREATE TYPE payment_status AS ENUM ('open', 'succeeded', 'declined', 'cancelled', 'expired', 'reversed');
CREATE TYPE invoice_event_kind AS ENUM (
  'issued', 'voided', 'reminder_sent', 'refunded',
  'payment_succeeded', 'payment_declined', 'payment_cancelled', 'payment_expired',
  'payment_recorded', 'payment_reversed'
);

-- A table instead of a sequence: a rolled-back transaction must not leave a gap in the numbers.
CREATE TABLE invoice_counters (
  section section NOT NULL,
  year integer NOT NULL,
  last_number integer NOT NULL,
  PRIMARY KEY (section, year)
);

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reference text NOT NULL UNIQUE,
  method payment_method NOT NULL,
  status payment_status NOT NULL,
  amount numeric(12, 2) NOT NULL CHECK (amount > 0),
  currency text NOT NULL,
  description text NOT NULL,
  -- The payer of an online payment, or the manager who recorded any other.
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (id, status)
);

-- The provider's side of an online payment.
CREATE TABLE checkouts (
  payment_id uuid PRIMARY KEY REFERENCES payments,
  -- Null until the provider has created the checkout.
  checkout_url text,
  return_url text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  -- True once the provider itself has reported a final state.
  is_reconciled boolean NOT NULL DEFAULT false
);
CREATE INDEX checkouts_unreconciled_index ON checkouts (expires_at) WHERE NOT is_reconciled;

CREATE FUNCTION sum_invoice_lines(lines jsonb) RETURNS numeric LANGUAGE sql IMMUTABLE AS $$
  SELECT coalesce(sum((line ->> 'qty')::integer * (line ->> 'price')::numeric), 0)
  FROM jsonb_array_elements(lines) AS line
$$;

CREATE TABLE invoices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  billing_account_id uuid NOT NULL,
  section section NOT NULL,
  number text NOT NULL UNIQUE,
  title text NOT NULL,
  -- [{ title, qty, price, total }]. Lines are immutable and always read with their invoice.
  lines jsonb NOT NULL,
  amount numeric(12, 2) NOT NULL CHECK (amount >= 0),
  currency text NOT NULL,
  issue_date date NOT NULL,
  due_date date NOT NULL,
  status invoice_status NOT NULL,
  -- When the invoice became paid or void.
  closed_at timestamptz(3),
  payment_reference text REFERENCES payments (reference),
  void_reason text,
  FOREIGN KEY (billing_account_id, section) REFERENCES billing_accounts (id, section),
  CONSTRAINT invoices_lines_check CHECK (amount = sum_invoice_lines(lines)),
  CONSTRAINT invoices_closed_at_check CHECK ((closed_at IS NOT NULL) = (status IN ('paid', 'void'))),
  CONSTRAINT invoices_void_reason_check CHECK ((void_reason IS NOT NULL) = (status = 'void'))
);
CREATE INDEX invoices_open_index ON invoices (billing_account_id, due_date, id) WHERE closed_at IS NULL;
CREATE INDEX invoices_closed_index ON invoices (billing_account_id, closed_at, id) WHERE closed_at IS NOT NULL;

CREATE TABLE payment_allocations (
  payment_id uuid NOT NULL,
  invoice_id uuid NOT NULL REFERENCES invoices,
  -- A copy of payments.status for the unique index below. The foreign key keeps it current.
  payment_status payment_status NOT NULL,
  amount numeric(12, 2) NOT NULL CHECK (amount > 0),
  refund_due boolean NOT NULL DEFAULT false,
  PRIMARY KEY (payment_id, invoice_id),
  FOREIGN KEY (payment_id, payment_status) REFERENCES payments (id, status) ON UPDATE CASCADE
);
CREATE INDEX payment_allocations_invoice_id_index ON payment_allocations (invoice_id);
CREATE UNIQUE INDEX payment_allocations_open_key ON payment_allocations (invoice_id) WHERE payment_status = 'open';

CREATE TABLE invoice_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  invoice_id uuid NOT NULL REFERENCES invoices,
  kind invoice_event_kind NOT NULL,
  payment_id uuid REFERENCES payments,
  actor_id uuid REFERENCES users,
  note text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX invoice_events_invoice_id_index ON invoice_events (invoice_id);
