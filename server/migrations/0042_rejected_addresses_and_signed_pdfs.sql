-- Up Migration

-- The addresses that the mail server permanently rejected as the recipient of their latest email.
CREATE TABLE rejected_addresses (
  email text PRIMARY KEY,
  rejected_at timestamptz(3) NOT NULL
);

-- When "Invite again" last emailed the code.
ALTER TABLE invitations ADD COLUMN resent_at timestamptz(3);
CREATE INDEX invitations_email_index ON invitations (email) WHERE status = 'open';

-- A signed document's copy with an embedded signature. The document's own row is read-only.
CREATE TABLE signed_pdfs (
  document_id uuid PRIMARY KEY REFERENCES documents,
  -- Null when the PDF permits no further signature.
  signed_file_id uuid UNIQUE REFERENCES files
);
