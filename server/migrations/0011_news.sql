-- Up Migration

CREATE TYPE news_kind AS ENUM ('news', 'announcement');

CREATE TABLE news_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  section section NOT NULL CHECK (section <> 'expert'),
  kind news_kind NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  published_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  UNIQUE (author_id, client_id)
);
CREATE INDEX news_items_section_index ON news_items (section, published_at, id);
CREATE INDEX news_items_kind_index ON news_items (section, kind, published_at, id);

-- A row exists until every recipient of the announcement is notified. Recipients are notified in id
-- order, so last_user_id is where an interrupted delivery resumes.
CREATE TABLE announcement_deliveries (
  news_item_id uuid PRIMARY KEY REFERENCES news_items ON DELETE CASCADE,
  last_user_id uuid
);

CREATE INDEX notifications_ref_id_index ON notifications (ref_id, user_id);
