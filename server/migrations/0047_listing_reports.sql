-- Up Migration

-- A listing that a manager took down is archived, and its expert cannot restore it.
ALTER TABLE listings
  ADD COLUMN taken_down_at timestamptz(3),
  ADD COLUMN takedown_reason text,
  ADD CHECK (taken_down_at IS NULL OR status = 'archived');
CREATE INDEX listings_taken_down_index ON listings (created_at, id) WHERE taken_down_at IS NOT NULL;

CREATE TYPE listing_report_reason AS ENUM ('misleading', 'offensive', 'spam', 'other');

-- A closed report stays, so that its reporter cannot reopen the review of an unchanged listing.
CREATE TABLE listing_reports (
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users,
  reason listing_report_reason NOT NULL,
  is_open boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (listing_id, reporter_id)
);
CREATE INDEX listing_reports_open_index ON listing_reports (listing_id) WHERE is_open;
