-- Up Migration

CREATE TYPE listing_status AS ENUM ('active', 'archived');

CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  expert_id uuid NOT NULL REFERENCES users,
  -- A copy of users.display_name, so that one index serves a search for a name and a subject.
  expert_name text,
  title text NOT NULL,
  field text COLLATE natural_order NOT NULL,
  description text NOT NULL,
  status listing_status NOT NULL DEFAULT 'active',
  client_id text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  search_vector tsvector NOT NULL GENERATED ALWAYS AS (
    create_search_vector(coalesce(expert_name, '') || ' ' || title || ' ' || field || ' ' || description)
  ) STORED,
  UNIQUE (expert_id, client_id)
);
CREATE INDEX listings_active_index ON listings (created_at, id) WHERE status = 'active';
CREATE INDEX listings_field_index ON listings (field, created_at, id) INCLUDE (expert_id) WHERE status = 'active';
CREATE INDEX listings_expert_index ON listings (expert_id, created_at, id);
CREATE INDEX listings_search_index ON listings USING gin (search_vector) WITH (fastupdate = off);

CREATE INDEX threads_listing_id_index ON threads (listing_id) WHERE listing_id IS NOT NULL;

-- A trigger, because the users module cannot depend on the listings module.
CREATE FUNCTION copy_expert_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE listings SET expert_name = NEW.display_name WHERE expert_id = NEW.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER users_expert_name_trigger AFTER UPDATE OF display_name ON users
  FOR EACH ROW EXECUTE FUNCTION copy_expert_name();
