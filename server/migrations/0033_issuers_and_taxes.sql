-- Up Migration

ALTER TABLE billing_accounts ADD COLUMN billing_address text, ADD COLUMN tax_id text;

-- [{ rate, netAmount, taxAmount }], or null without tax.
ALTER TABLE invoices ADD COLUMN taxes jsonb;
ALTER TABLE credit_notes ADD COLUMN taxes jsonb;

-- A change adds a version. The server stores version 1, from its environment, when it first starts.
CREATE TABLE issuers (
  section section NOT NULL,
  version integer NOT NULL,
  name text NOT NULL,
  address text NOT NULL,
  tax_id text,
  iban text,
  bic text,
  footer text,
  -- Null for the environment's values.
  edited_by uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (section, version)
);

CREATE VIEW document_recipients AS
SELECT accounts.id AS billing_account_id, accounts.name, external_id, classes.name AS class_name,
  billing_address, tax_id
FROM billing_accounts AS accounts
LEFT JOIN classes ON classes.id = accounts.class_id;

-- What an invoice, a credit note or a receipt states, as of its account entry. There is no foreign
-- key to issuers, because all concurrent payments would lock that one row.
CREATE TABLE document_snapshots (
  -- 0 stands for all of the account's entries that are older than this table.
  entry_id bigint NOT NULL,
  issuer_version integer NOT NULL,
  -- A receipt omits later allocations, such as those of a payment's credit to new invoices.
  last_allocation_id bigint NOT NULL,
  billing_account_id uuid NOT NULL,
  name text NOT NULL,
  external_id text NOT NULL,
  class_name text,
  billing_address text,
  tax_id text,
  PRIMARY KEY (billing_account_id, entry_id)
);

INSERT INTO document_snapshots
SELECT 0, 1, (SELECT coalesce(max(id), 0) FROM allocations), recipients.*
FROM document_recipients AS recipients;

-- It runs after the whole statement, and so sees the allocations that were posted with the entries.
CREATE FUNCTION store_document_snapshots() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO document_snapshots
  SELECT new_entries.id,
    (SELECT coalesce(max(version), 1) FROM issuers WHERE section = new_entries.section),
    (SELECT coalesce(max(id), 0) FROM allocations),
    recipients.*
  FROM new_entries,
    -- LIMIT keeps this an index lookup: a connection reuses the plan of a bulk issue for single payments.
    LATERAL (
      SELECT * FROM document_recipients WHERE billing_account_id = new_entries.billing_account_id LIMIT 1
    ) AS recipients
  WHERE kind IN ('invoice', 'credit_note', 'payment');
  RETURN NULL;
END
$$;
CREATE TRIGGER store_document_snapshots AFTER INSERT ON account_entries
  REFERENCING NEW TABLE AS new_entries FOR EACH STATEMENT EXECUTE FUNCTION store_document_snapshots();

CREATE TRIGGER reject_ledger_change BEFORE UPDATE OR DELETE OR TRUNCATE ON issuers
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
CREATE TRIGGER reject_ledger_change BEFORE UPDATE OR DELETE OR TRUNCATE ON document_snapshots
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
