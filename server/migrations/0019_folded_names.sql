-- Up Migration

-- A search by name ignores accents. The folded text is stored, because folding every scanned row is slow.
ALTER TABLE users ADD folded_name text GENERATED ALWAYS AS (fold_search_text(display_name)) STORED;
ALTER TABLE billing_accounts ADD folded_name text GENERATED ALWAYS AS (fold_search_text(name)) STORED;
ALTER TABLE classes ADD folded_name text GENERATED ALWAYS AS (fold_search_text(name)) STORED;
ALTER TABLE properties ADD folded_label text GENERATED ALWAYS AS (fold_search_text(label)) STORED;

DROP INDEX users_search_index, billing_accounts_search_index, properties_search_index;

CREATE INDEX users_search_index ON users
  USING gin (folded_name gin_trgm_ops, email gin_trgm_ops, phone gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX billing_accounts_search_index ON billing_accounts
  USING gin (folded_name gin_trgm_ops, external_id gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX properties_search_index ON properties
  USING gin (folded_label gin_trgm_ops) WITH (fastupdate = off);
