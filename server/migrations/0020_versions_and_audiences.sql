-- Up Migration

-- A trigger counts every update, whichever code makes it: a form, an import or a revocation.
CREATE FUNCTION increment_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := OLD.version + 1;
  RETURN NEW;
END
$$;

ALTER TABLE articles ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER increment_version BEFORE UPDATE ON articles
  FOR EACH ROW EXECUTE FUNCTION increment_version();

ALTER TABLE billing_accounts ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER increment_version BEFORE UPDATE ON billing_accounts
  FOR EACH ROW EXECUTE FUNCTION increment_version();

ALTER TABLE classes ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER increment_version BEFORE UPDATE ON classes
  FOR EACH ROW EXECUTE FUNCTION increment_version();

ALTER TABLE contracts ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER increment_version BEFORE UPDATE ON contracts
  FOR EACH ROW EXECUTE FUNCTION increment_version();

ALTER TABLE events ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER increment_version BEFORE UPDATE ON events
  FOR EACH ROW EXECUTE FUNCTION increment_version();

ALTER TABLE listings ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER increment_version BEFORE UPDATE ON listings
  FOR EACH ROW EXECUTE FUNCTION increment_version();

ALTER TABLE news_items ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER increment_version BEFORE UPDATE ON news_items
  FOR EACH ROW EXECUTE FUNCTION increment_version();

ALTER TABLE properties ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER increment_version BEFORE UPDATE ON properties
  FOR EACH ROW EXECUTE FUNCTION increment_version();

ALTER TABLE rooms ADD COLUMN version integer NOT NULL DEFAULT 1;
CREATE TRIGGER increment_version BEFORE UPDATE ON rooms
  FOR EACH ROW EXECUTE FUNCTION increment_version();

-- A change that a whole group can read is one row, addressed to an audience such as "staff:school".
ALTER TABLE push_events
  ALTER COLUMN user_id DROP NOT NULL,
  ADD COLUMN audience text,
  ADD CHECK (num_nonnulls(user_id, audience) = 1);
CREATE INDEX push_events_audience_index ON push_events (audience, transaction_id)
  WHERE audience IS NOT NULL;
