-- Up Migration

CREATE TABLE properties (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  section section NOT NULL CHECK (section IN ('apartment', 'office')),
  label text COLLATE natural_order NOT NULL,
  -- In square metres.
  area numeric(8, 2) NOT NULL CHECK (area > 0),
  rooms integer CHECK (rooms > 0),
  description text NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  UNIQUE (id, section),
  UNIQUE (author_id, section, client_id)
);
CREATE UNIQUE INDEX properties_label_key ON properties (section, lower(label));
CREATE INDEX properties_label_index ON properties (section, label, id);

ALTER TABLE billing_accounts
  ADD COLUMN property_id uuid,
  ADD CONSTRAINT billing_accounts_property_fkey
    FOREIGN KEY (property_id, section) REFERENCES properties (id, section);
CREATE INDEX billing_accounts_property_id_index ON billing_accounts (property_id);

CREATE TABLE contracts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  section section NOT NULL CHECK (section IN ('apartment', 'office')),
  billing_account_id uuid NOT NULL,
  property_id uuid,
  number text NOT NULL,
  start_date date NOT NULL,
  -- The last day of the agreed term.
  end_date date NOT NULL,
  -- The day on which a manager ended the contract early.
  termination_date date,
  -- The status is derived from this column and is not stored.
  last_active_date date NOT NULL GENERATED ALWAYS AS (least(end_date, termination_date - 1)) STORED,
  file_id uuid NOT NULL UNIQUE REFERENCES files,
  author_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  UNIQUE (author_id, section, client_id),
  CONSTRAINT contracts_account_fkey
    FOREIGN KEY (billing_account_id, section) REFERENCES billing_accounts (id, section),
  CONSTRAINT contracts_property_fkey
    FOREIGN KEY (property_id, section) REFERENCES properties (id, section),
  CHECK (end_date >= start_date)
);
CREATE UNIQUE INDEX contracts_number_key ON contracts (section, lower(number));
CREATE INDEX contracts_section_index ON contracts (section, last_active_date, id);
CREATE INDEX contracts_account_index ON contracts (billing_account_id, last_active_date, id);
CREATE INDEX contracts_property_index ON contracts (property_id, last_active_date, id);
