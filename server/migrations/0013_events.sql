-- Up Migration

-- "all" marks a public event.
CREATE TYPE event_section AS ENUM ('school', 'apartment', 'office', 'expert', 'all');

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  section event_section NOT NULL,
  title text NOT NULL,
  description text,
  place text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  -- Exclusive: an event that ends at midnight is not on the following day.
  ends_at timestamptz(3) NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  UNIQUE (author_id, section, client_id),
  CHECK (ends_at > starts_at)
);
CREATE INDEX events_section_index ON events (section, starts_at, id, ends_at);
