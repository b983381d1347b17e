-- Up Migration

CREATE TYPE document_status AS ENUM ('awaiting', 'signed', 'declined', 'withdrawn');

CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  expert_id uuid NOT NULL REFERENCES users,
  sender_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  title text NOT NULL,
  file_id uuid NOT NULL UNIQUE REFERENCES files,
  status document_status NOT NULL DEFAULT 'awaiting',
  -- The first sort key of every list.
  is_awaiting boolean NOT NULL GENERATED ALWAYS AS (status = 'awaiting') STORED,
  created_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3),
  decline_reason text,
  -- The name inside the signature. The expert's display name can change afterwards.
  signer_name text,
  -- A detached CMS signature in DER. It commits together with the status.
  signature bytea,
  UNIQUE (sender_id, client_id),
  CHECK ((status = 'awaiting') = (closed_at IS NULL)),
  CHECK ((status = 'declined') = (decline_reason IS NOT NULL)),
  CHECK ((status = 'signed') = (signature IS NOT NULL)),
  CHECK ((status = 'signed') = (signer_name IS NOT NULL))
);
CREATE INDEX documents_order_index ON documents (is_awaiting, created_at, id);
CREATE INDEX documents_expert_index ON documents (expert_id, is_awaiting, created_at, id);
CREATE INDEX documents_status_index ON documents (status, is_awaiting, created_at, id);

CREATE FUNCTION reject_signed_document_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Document % is signed and read-only', OLD.id;
END
$$;
CREATE TRIGGER documents_read_only BEFORE UPDATE OR DELETE ON documents
  FOR EACH ROW WHEN (OLD.status = 'signed') EXECUTE FUNCTION reject_signed_document_change();

CREATE TABLE signing_codes (
  document_id uuid PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
  code_hash bytea NOT NULL,
  -- The SHA-256 digest of the PDF that the code signs.
  pdf_digest bytea NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE signing_failures (
  expert_id uuid PRIMARY KEY REFERENCES users,
  failure_count integer NOT NULL,
  locked_until timestamptz(3)
);
