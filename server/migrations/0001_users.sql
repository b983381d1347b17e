-- Up Migration

-- Timestamps have millisecond precision so that a JavaScript Date, and therefore a cursor, holds them exactly.

CREATE TYPE section AS ENUM ('school', 'apartment', 'office', 'expert', 'city');
CREATE TYPE membership_role AS ENUM ('member', 'parent', 'staff', 'manager', 'executor');
CREATE TYPE membership_status AS ENUM ('pending', 'active', 'revoked');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  display_name text,
  email text UNIQUE,
  phone text UNIQUE,
  roles text[] NOT NULL DEFAULT '{}' CHECK (roles <@ '{admin}'),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE access_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX access_tokens_user_id_index ON access_tokens (user_id);

-- recipient is a lowercase email address or an E.164 phone number.
CREATE TABLE sign_in_codes (
  recipient text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

-- rate-limiter-flexible defines these columns.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE classes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  mentor_id uuid REFERENCES users
);
CREATE UNIQUE INDEX classes_name_key ON classes (lower(name));

CREATE TABLE billing_accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  section section NOT NULL CHECK (section IN ('school', 'apartment', 'office')),
  external_id text NOT NULL,
  name text NOT NULL,
  class_id uuid REFERENCES classes,
  contact_emails text[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (section, external_id),
  UNIQUE (id, section)
);
CREATE INDEX billing_accounts_class_id_index ON billing_accounts (class_id);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  section section NOT NULL,
  role membership_role NOT NULL,
  status membership_status NOT NULL,
  billing_account_id uuid,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (billing_account_id, section) REFERENCES billing_accounts (id, section),
  CHECK (billing_account_id IS NULL OR role IN ('member', 'parent'))
);
CREATE INDEX memberships_user_id_index ON memberships (user_id);
CREATE INDEX memberships_billing_account_id_index ON memberships (billing_account_id);
