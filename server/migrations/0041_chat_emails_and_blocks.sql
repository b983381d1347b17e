-- Up Migration

-- Names the guest of a support thread: "Guest 57".
ALTER TABLE threads ADD serial_number integer GENERATED ALWAYS AS IDENTITY;

-- Unlike search_vector, it has no contact details, which mentors and city staff must not discover.
ALTER TABLE users
  ADD display_name_vector tsvector GENERATED ALWAYS AS (create_name_vector(display_name)) STORED;
CREATE INDEX users_display_name_index ON users USING gin (display_name_vector) WITH (fastupdate = off);

CREATE TABLE user_blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users CHECK (blocked_id <> blocker_id),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX user_blocks_blocked_id_index ON user_blocks (blocked_id);

-- Only a new message creates a row, so messages from before this migration are never emailed.
CREATE TABLE thread_email_states (
  user_id uuid NOT NULL REFERENCES users,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  -- True for a class thread, and for the staff of a shared inbox.
  is_summarized boolean NOT NULL,
  -- The time of the oldest message that may still need an email. NULL when there is none.
  pending_since timestamptz(3),
  -- No email quotes or counts a message up to this number.
  emailed_sequence_number integer NOT NULL,
  emailed_at timestamptz(3),
  PRIMARY KEY (user_id, thread_id)
);
CREATE INDEX thread_email_states_thread_id_index ON thread_email_states (thread_id);
CREATE INDEX thread_email_states_pending_index ON thread_email_states (is_summarized, pending_since)
  WHERE pending_since IS NOT NULL;
