-- Up Migration

CREATE TYPE file_kind AS ENUM ('photo', 'pdf');
-- A deleted file keeps its row until a job has removed its content from the file storage.
CREATE TYPE file_status AS ENUM ('uploaded', 'attached', 'deleted');

CREATE TABLE files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind file_kind NOT NULL,
  status file_status NOT NULL DEFAULT 'uploaded',
  name text NOT NULL,
  byte_count integer NOT NULL,
  uploaded_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX files_uploaded_by_index ON files (uploaded_by);
CREATE INDEX files_cleanup_index ON files (status, created_at) WHERE status <> 'attached';
