-- Up Migration

-- A guest has an access token but no name or contact details, and so can never sign in again.
ALTER TABLE users
  ADD COLUMN is_guest boolean NOT NULL DEFAULT false,
  ADD CHECK (NOT is_guest OR (email IS NULL AND phone IS NULL AND roles = '{}'));
CREATE INDEX users_guest_index ON users (created_at) WHERE is_guest AND deleted_at IS NULL;
