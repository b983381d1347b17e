-- Up Migration

CREATE TYPE billing_schedule_status AS ENUM ('active', 'paused', 'ended');
CREATE TYPE schedule_period_status AS ENUM ('planned', 'issued', 'skipped');

CREATE TABLE billing_schedules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  section section NOT NULL CHECK (section IN ('school', 'apartment', 'office')),
  title text NOT NULL,
  -- [{ title, qty, price, taxRate }]
  lines jsonb NOT NULL,
  -- True when the lines are the total of all periods, and not one period's invoice.
  is_total_divided boolean NOT NULL,
  is_discountable boolean NOT NULL,
  is_section_wide boolean NOT NULL,
  -- Neither array has a foreign key: the id of a deleted class or account selects nothing.
  class_ids uuid[] NOT NULL,
  billing_account_ids uuid[] NOT NULL,
  lead_day_count integer NOT NULL CHECK (lead_day_count >= 0),
  status billing_schedule_status NOT NULL DEFAULT 'active',
  author_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (author_id, section, client_id)
);
CREATE INDEX billing_schedules_list_index ON billing_schedules (section, created_at, id);
CREATE TRIGGER increment_version BEFORE UPDATE ON billing_schedules
  FOR EACH ROW EXECUTE FUNCTION increment_version();

-- An edit replaces the planned periods. The batch of an issued period's invoices has the period's id.
CREATE TABLE schedule_periods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  schedule_id uuid NOT NULL REFERENCES billing_schedules,
  due_date date NOT NULL,
  -- One account's invoice before standing discounts.
  amount numeric(12, 2) NOT NULL CHECK (amount >= 0),
  status schedule_period_status NOT NULL DEFAULT 'planned',
  UNIQUE (schedule_id, due_date)
);
CREATE INDEX schedule_periods_planned_index ON schedule_periods (due_date) WHERE status = 'planned';

ALTER TYPE invoice_batch_kind ADD VALUE 'schedule';
ALTER TABLE invoice_batches ALTER COLUMN issuer_id DROP NOT NULL;

CREATE TABLE discounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Discounts apply in this order.
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  billing_account_id uuid NOT NULL REFERENCES billing_accounts ON DELETE CASCADE,
  title text NOT NULL,
  percent numeric(5, 2) CHECK (percent > 0 AND percent <= 100),
  amount numeric(12, 2) CHECK (amount > 0),
  -- The first and the last due date to which it applies.
  start_date date,
  end_date date,
  author_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (billing_account_id, author_id, client_id),
  CHECK (num_nonnulls(percent, amount) = 1),
  CHECK (end_date >= start_date)
);
CREATE TRIGGER increment_version BEFORE UPDATE ON discounts
  FOR EACH ROW EXECUTE FUNCTION increment_version();

-- The notices that managers have received about billing runs, so that each is sent once a day.
CREATE TABLE billing_run_notices (
  -- A schedule's id, or "rent:" and a section.
  source_key text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('upcoming', 'failed')),
  sent_on date NOT NULL,
  PRIMARY KEY (source_key, kind, sent_on)
);
