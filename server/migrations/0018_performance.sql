-- Up Migration

-- Trigram indexes serve substring searches. pg_trgm is a trusted extension, so it needs no superuser.
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- The planner also uses these for equality. With fastupdate, each lookup during an import would scan
-- the whole list of pending entries.
CREATE INDEX users_search_index ON users
  USING gin (display_name gin_trgm_ops, email gin_trgm_ops, phone gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX billing_accounts_search_index ON billing_accounts
  USING gin (name gin_trgm_ops, external_id gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX properties_search_index ON properties USING gin (label gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX contracts_search_index ON contracts USING gin (number gin_trgm_ops) WITH (fastupdate = off);

CREATE INDEX listings_lowercase_field_index ON listings (lower(field)) WHERE status = 'active';

-- Every write request updates a counter first, and an unlogged update does not wait for a WAL flush.
-- A PostgreSQL crash or failover resets the counters.
ALTER TABLE rate_limits SET UNLOGGED;
