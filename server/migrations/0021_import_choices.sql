-- Up Migration

-- Both are erased with source_table when the import completes.
ALTER TABLE imports
  -- The manager's column mapping. NULL when the columns are recognised by their headers.
  ADD COLUMN column_choice json,
  -- What the manager decided for likely duplicates and for addresses that the file omits.
  ADD COLUMN decision_actions json NOT NULL DEFAULT '{}';

-- A manager's latest column mapping for each list of headers.
CREATE TABLE column_choices (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  layout_name text NOT NULL,
  headers_hash text NOT NULL,
  choice json NOT NULL,
  PRIMARY KEY (user_id, layout_name, headers_hash)
);

-- An import also looks for void invoices.
DROP INDEX invoices_duplicate_index;
CREATE INDEX invoices_duplicate_index ON invoices (billing_account_id, due_date);
