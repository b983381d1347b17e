-- Up Migration

CREATE TYPE invoice_batch_kind AS ENUM ('account', 'class', 'import');

-- A batch is the invoices of one request or one import. An import's batch has the import's id.
ALTER TABLE invoice_batches DROP CONSTRAINT invoice_batches_pkey;
ALTER TABLE invoice_batches
  ADD COLUMN id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ADD COLUMN section section,
  ADD COLUMN kind invoice_batch_kind,
  -- The name of the account, the class or the file at the time of issue, where it is known.
  ADD COLUMN name text,
  ADD COLUMN created_at timestamptz(3),
  ALTER COLUMN client_id DROP NOT NULL,
  ADD UNIQUE (issuer_id, client_id);

UPDATE invoice_batches
SET section = invoices.section,
  kind = (CASE WHEN cardinality(invoice_ids) > 1 THEN 'class' ELSE 'account' END)::invoice_batch_kind,
  created_at = events.created_at
FROM invoices
JOIN invoice_events AS events ON events.invoice_id = invoices.id AND events.kind = 'issued'
WHERE invoices.id = invoice_ids[1];

ALTER TABLE invoices ADD COLUMN batch_id uuid;

UPDATE invoices
SET batch_id = batches.id
FROM invoice_batches AS batches, unnest(batches.invoice_ids) AS invoice_id
WHERE invoices.id = invoice_id;

-- A section's imports run one at a time, so an imported invoice belongs to the first import that
-- completed after its issue.
UPDATE invoices
SET batch_id = (
  SELECT imports.id FROM imports
  WHERE imports.kind = 'invoices' AND imports.status = 'completed'
    AND imports.section = invoices.section AND imports.created_by = events.actor_id
    AND events.created_at BETWEEN imports.created_at AND imports.updated_at
  ORDER BY imports.updated_at
  LIMIT 1
)
FROM invoice_events AS events
WHERE events.invoice_id = invoices.id AND events.kind = 'issued' AND invoices.batch_id IS NULL;

INSERT INTO invoice_batches (id, issuer_id, section, kind, name, created_at)
SELECT id, created_by, section, 'import', file_name, updated_at
FROM imports
WHERE id IN (SELECT batch_id FROM invoices);

ALTER TABLE invoice_batches
  DROP COLUMN invoice_ids,
  ALTER COLUMN section SET NOT NULL,
  ALTER COLUMN kind SET NOT NULL,
  ALTER COLUMN created_at SET NOT NULL;
CREATE INDEX invoice_batches_list_index ON invoice_batches (section, created_at, id) WHERE kind <> 'account';

ALTER TABLE invoices ADD FOREIGN KEY (batch_id) REFERENCES invoice_batches;
CREATE INDEX invoices_batch_index ON invoices (batch_id) WHERE batch_id IS NOT NULL;

-- The latest "Remind all overdue" of each section.
CREATE TABLE reminder_runs (
  section section PRIMARY KEY,
  actor_id uuid NOT NULL REFERENCES users,
  is_running boolean NOT NULL,
  invoice_count integer NOT NULL,
  sent_count integer NOT NULL,
  -- The local date of the start. A run that continues after midnight reminds no invoice twice.
  started_on date NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
