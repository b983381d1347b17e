-- Up Migration

CREATE TYPE import_kind AS ENUM ('accounts', 'invoices');
CREATE TYPE import_status AS ENUM ('draft', 'running', 'completed', 'failed');

-- The json type is used because jsonb rejects the NUL characters that a cell can contain.
CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  section section NOT NULL CHECK (section IN ('school', 'apartment', 'office')),
  kind import_kind NOT NULL,
  status import_status NOT NULL DEFAULT 'draft',
  file_name text NOT NULL,
  -- The file's recognised columns and rows. They are erased when the import completes.
  source_table json CHECK ((source_table IS NULL) = (status = 'completed')),
  -- The sheets, columns and rows of the file that are not imported.
  omissions json NOT NULL,
  -- The date order and decimal separator that the manager chose.
  formats json NOT NULL DEFAULT '{}',
  preview json NOT NULL,
  progress_percent integer NOT NULL DEFAULT 0,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX imports_history_index ON imports (created_by, section, kind, created_at, id) WHERE status <> 'draft';
CREATE INDEX imports_unfinished_index ON imports (updated_at) WHERE status <> 'completed';
