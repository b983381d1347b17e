-- Up Migration

-- Sorts "2A" before "10A" and "Émile" before "Felix", whatever the database's locale is.
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');

-- "expired" is derived from expires_at and is not stored.
CREATE TYPE invitation_status AS ENUM ('open', 'used', 'withdrawn');

CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Not hashed, because staff share it again later. By itself it yields only a pending membership.
  code text NOT NULL UNIQUE,
  section section NOT NULL,
  role membership_role NOT NULL,
  billing_account_id uuid,
  -- The address that the code was last sent to.
  email text,
  status invitation_status NOT NULL DEFAULT 'open',
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  FOREIGN KEY (billing_account_id, section) REFERENCES billing_accounts (id, section),
  CHECK (billing_account_id IS NULL OR role IN ('member', 'parent'))
);
CREATE INDEX invitations_open_index ON invitations (section, expires_at, id) WHERE status = 'open';
CREATE INDEX invitations_contact_index ON invitations (billing_account_id, email);

ALTER TABLE memberships
  ADD COLUMN invitation_id uuid UNIQUE REFERENCES invitations,
  ADD COLUMN approved_by uuid REFERENCES users CHECK (approved_by <> user_id),
  ADD COLUMN approved_at timestamptz(3),
  ADD COLUMN revoked_by uuid REFERENCES users,
  ADD COLUMN revoked_at timestamptz(3),
  -- A rejected membership went from "pending" straight to "revoked".
  ADD COLUMN is_rejected boolean NOT NULL DEFAULT false;
CREATE INDEX memberships_section_index ON memberships (section, status, created_at, id);
CREATE INDEX memberships_role_index ON memberships (section, role) WHERE status = 'active';
CREATE UNIQUE INDEX memberships_account_key ON memberships (user_id, billing_account_id)
  WHERE status <> 'revoked';
CREATE UNIQUE INDEX memberships_role_key ON memberships (user_id, section, role)
  WHERE status <> 'revoked' AND billing_account_id IS NULL;

CREATE INDEX billing_accounts_name_index ON billing_accounts (section, name COLLATE natural_order, id);
CREATE INDEX classes_name_index ON classes (name COLLATE natural_order, id);

-- A deleted user's row stays, because payment records refer to it.
ALTER TABLE users ADD COLUMN deleted_at timestamptz(3);
CREATE INDEX users_admin_index ON users (id) WHERE 'admin' = ANY (roles);
