-- Up Migration

-- A session is looked up among its user's, so id needs no index, which every sign-in would update.
-- device_name and created_at are unknown for the sessions that already exist.
ALTER TABLE access_tokens
  ADD COLUMN id uuid NOT NULL DEFAULT gen_random_uuid(),
  ADD COLUMN device_name text,
  ADD COLUMN created_at timestamptz(3);
