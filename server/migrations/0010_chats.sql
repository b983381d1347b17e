-- Up Migration

CREATE TYPE thread_kind AS ENUM ('admin', 'mentor', 'class', 'manager', 'support', 'expert');

CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind thread_kind NOT NULL,
  section section NOT NULL,
  -- The user who opened the thread.
  owner_id uuid REFERENCES users CHECK ((owner_id IS NULL) = (kind = 'class')),
  recipient_id uuid REFERENCES users CHECK ((recipient_id IS NOT NULL) = (kind IN ('mentor', 'expert'))),
  -- A job deletes the thread of a removed class, because its photos must be purged too.
  class_id uuid UNIQUE REFERENCES classes ON DELETE SET NULL,
  listing_id uuid CHECK ((listing_id IS NOT NULL) = (kind = 'expert')),
  title text,
  last_sequence_number integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3),
  is_in_inbox boolean NOT NULL GENERATED ALWAYS AS (owner_id IS NOT NULL AND recipient_id IS NULL) STORED,
  -- The owner's messages that no staff member has read.
  inbox_unread_count integer NOT NULL DEFAULT 0
);
CREATE UNIQUE INDEX threads_target_key ON threads (owner_id, kind, section, recipient_id, listing_id)
  NULLS NOT DISTINCT WHERE owner_id IS NOT NULL;
CREATE INDEX threads_recipient_id_index ON threads (recipient_id) WHERE recipient_id IS NOT NULL;
CREATE INDEX threads_inbox_index ON threads (section, last_message_at, id) WHERE is_in_inbox;
CREATE INDEX threads_inbox_unread_index ON threads (section, last_message_at, id) WHERE inbox_unread_count > 0;

-- A trigger, because the memberships module creates classes and cannot depend on the chats module.
CREATE FUNCTION create_class_thread() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO threads (kind, section, class_id) VALUES ('class', 'school', NEW.id);
  RETURN NULL;
END
$$;
CREATE TRIGGER classes_thread_trigger AFTER INSERT ON classes
  FOR EACH ROW EXECUTE FUNCTION create_class_thread();
INSERT INTO threads (kind, section, class_id) SELECT 'class', 'school', id FROM classes;

CREATE INDEX classes_mentor_id_index ON classes (mentor_id);

-- Derived from active memberships, so that a revocation or a change of class applies at once.
-- The staff of a shared inbox are not participants.
CREATE VIEW thread_participants (thread_id, user_id) AS
  SELECT id, owner_id FROM threads
  WHERE kind IN ('support', 'expert')
  UNION
  SELECT threads.id, owner_id FROM threads
  JOIN memberships ON user_id = owner_id AND memberships.section = threads.section
  WHERE status = 'active'
  UNION
  SELECT threads.id, recipient_id FROM threads
  JOIN memberships ON user_id = recipient_id AND memberships.section = threads.section
  WHERE status = 'active' AND role = 'member' AND billing_account_id IS NULL
  UNION
  SELECT threads.id, mentor_id FROM threads
  JOIN classes ON classes.id = class_id
  WHERE mentor_id IS NOT NULL
  UNION
  SELECT threads.id, user_id FROM threads
  JOIN billing_accounts USING (class_id)
  JOIN memberships ON billing_account_id = billing_accounts.id
  WHERE status = 'active';

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  -- Assigned under the thread's row lock, so it follows commit order and a read mark skips nothing.
  sequence_number integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  text text NOT NULL,
  photo_id uuid REFERENCES files,
  sent_at timestamptz(3) NOT NULL,
  -- Not null while a report awaits a manager.
  reported_at timestamptz(3),
  -- The manager who removed the message or dismissed its last report.
  moderated_by uuid REFERENCES users,
  -- A removed message keeps its row, without content, so that a replay does not restore it.
  is_removed boolean NOT NULL DEFAULT false CHECK (is_removed = (text = '' AND photo_id IS NULL)),
  -- Deferrable, so that one statement can renumber two merged threads.
  UNIQUE (thread_id, sequence_number) DEFERRABLE,
  UNIQUE (sender_id, client_id)
);
CREATE UNIQUE INDEX messages_photo_id_key ON messages (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX messages_reported_index ON messages (reported_at, id) WHERE reported_at IS NOT NULL;

-- The user has read every message of the thread up to sequence_number.
CREATE TABLE read_marks (
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  sequence_number integer NOT NULL,
  PRIMARY KEY (thread_id, user_id)
);
CREATE INDEX read_marks_user_id_index ON read_marks (user_id);

CREATE TABLE message_reports (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (message_id, reporter_id)
);

-- A user has at most one notification for a thread, and one for a reported message.
CREATE UNIQUE INDEX notifications_messages_key ON notifications (ref_id, user_id) WHERE category = 'messages';
