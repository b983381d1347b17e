-- Up Migration

-- The names at publication. An item without any is for its whole section.
ALTER TABLE news_items
  ADD COLUMN class_names text[] NOT NULL DEFAULT '{}',
  ADD CHECK (class_names = '{}' OR (section = 'school' AND kind = 'announcement'));

-- A member's feed skips the announcements to classes without reading them.
CREATE INDEX news_items_section_wide_index ON news_items (section, published_at, id)
  WHERE class_names = '{}';
CREATE INDEX news_items_section_wide_kind_index ON news_items (section, kind, published_at, id)
  WHERE class_names = '{}';

CREATE TABLE announcement_classes (
  news_item_id uuid NOT NULL REFERENCES news_items ON DELETE CASCADE,
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  -- A copy of the item's value, so that a class's feed is one index scan.
  published_at timestamptz(3) NOT NULL,
  -- Deferrable, so that one statement can move the rows of consecutive classes.
  PRIMARY KEY (news_item_id, class_id) DEFERRABLE
);
CREATE INDEX announcement_classes_feed_index ON announcement_classes (class_id, published_at, news_item_id);

-- A user who is in a class through several students has a row for each.
CREATE VIEW class_participants (class_id, user_id) AS
  SELECT id, mentor_id FROM classes WHERE mentor_id IS NOT NULL
  UNION ALL
  SELECT class_id, user_id FROM memberships
  JOIN billing_accounts ON billing_accounts.id = billing_account_id
  WHERE status = 'active' AND class_id IS NOT NULL;

CREATE TABLE announcement_reads (
  news_item_id uuid NOT NULL REFERENCES news_items ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (news_item_id, user_id)
);
CREATE INDEX announcement_reads_user_id_index ON announcement_reads (user_id);

INSERT INTO announcement_reads
SELECT DISTINCT ref_id, user_id FROM notifications
JOIN news_items ON news_items.id = ref_id
WHERE read;

CREATE TABLE announcement_reminders (
  news_item_id uuid NOT NULL REFERENCES news_items ON DELETE CASCADE,
  sent_on date NOT NULL,
  PRIMARY KEY (news_item_id, sent_on)
);

ALTER TABLE announcement_deliveries ADD COLUMN is_reminder boolean NOT NULL DEFAULT false;
