-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  -- kind and category are text, so that a feature can add its own without a migration.
  kind text NOT NULL,
  category text NOT NULL,
  section section NOT NULL,
  ref_id uuid NOT NULL,
  subject text NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX notifications_user_id_index ON notifications (user_id, sequence_number);
CREATE INDEX notifications_unread_index ON notifications (user_id, section) WHERE NOT read;

-- A category without a row has both channels enabled.
CREATE TABLE notification_preferences (
  user_id uuid NOT NULL REFERENCES users,
  category text NOT NULL,
  is_alert_enabled boolean NOT NULL DEFAULT true,
  is_email_enabled boolean NOT NULL DEFAULT true,
  PRIMARY KEY (user_id, category)
);

-- Short-lived and append-only, so publishing takes no row lock in the business transaction.
CREATE TABLE push_events (
  user_id uuid NOT NULL,
  topic text NOT NULL,
  notification_id uuid,
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX push_events_user_id_index ON push_events (user_id, transaction_id);
