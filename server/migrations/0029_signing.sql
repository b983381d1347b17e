-- Up Migration

-- A document keeps its delivered code while a newer one is being sent, or has failed to be sent.
ALTER TABLE signing_codes
  ADD COLUMN is_delivered boolean NOT NULL DEFAULT true,
  DROP CONSTRAINT signing_codes_pkey,
  ADD PRIMARY KEY (document_id, is_delivered);
ALTER TABLE signing_codes ALTER COLUMN is_delivered DROP DEFAULT;

CREATE TYPE document_withdrawal_reason AS ENUM ('membership_revoked', 'account_deleted');

ALTER TABLE documents
  -- Null when staff withdrew the document.
  ADD COLUMN withdrawal_reason document_withdrawal_reason,
  -- The PDF is erased with the expert's account.
  ALTER COLUMN file_id DROP NOT NULL,
  ADD CHECK (withdrawal_reason IS NULL OR status = 'withdrawn'),
  ADD CHECK ((file_id IS NULL) = (withdrawal_reason IS NOT DISTINCT FROM 'account_deleted'));

-- One row for each warning that admins have received about a signing certificate.
CREATE TABLE certificate_warnings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  expires_at timestamptz(3) NOT NULL,
  lead_day_count integer NOT NULL,
  UNIQUE (expires_at, lead_day_count)
);
