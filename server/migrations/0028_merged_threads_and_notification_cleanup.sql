-- Up Migration

-- The id of a guest's thread that was merged into thread_id. Staff may still be replying to it.
CREATE TABLE merged_threads (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE
);
CREATE INDEX merged_threads_thread_id_index ON merged_threads (thread_id);

CREATE INDEX notifications_created_at_index ON notifications (created_at);

-- The notifications that quote a record which their user's active memberships do not cover. The chats
-- module decides for the category "messages". A user's own requests, bookings and memberships stay readable.
CREATE VIEW inaccessible_notifications AS
  SELECT notifications.id, notifications.user_id, notifications.section
  FROM notifications
  JOIN users ON users.id = notifications.user_id
  CROSS JOIN LATERAL (
    SELECT
      coalesce(array_agg(role) FILTER (WHERE status = 'active'), '{}') AS roles,
      array_agg(billing_account_id) FILTER (WHERE status = 'active') AS account_ids,
      max(revoked_at) FILTER (WHERE NOT is_rejected) AS last_revoked_at
    FROM memberships
    WHERE memberships.user_id = notifications.user_id AND memberships.section = notifications.section
  ) AS access
  WHERE NOT users.roles && '{admin}' AND NOT access.roles && '{manager}' AND NOT CASE category
    WHEN 'announcements' THEN notifications.section = 'city' OR access.roles <> '{}'
    WHEN 'billing' THEN
      EXISTS (SELECT FROM invoices WHERE id = ref_id AND billing_account_id = ANY (account_ids))
      -- ref_id is only the first invoice of a total, which can include those of a revoked account.
      AND (starts_with(kind, 'invoices_') AND notifications.created_at <= last_revoked_at) IS NOT TRUE
    WHEN 'documents' THEN
      access.roles && '{staff}'
      OR (notifications.section = 'expert' AND access.roles && '{member}')
      OR EXISTS (SELECT FROM contracts WHERE id = ref_id AND billing_account_id = ANY (account_ids))
    WHEN 'memberships' THEN
      access.roles && '{staff}'
      OR EXISTS (
        SELECT FROM memberships
        WHERE id = ref_id AND (user_id = users.id OR billing_account_id = ANY (account_ids))
      )
    WHEN 'requests' THEN
      access.roles && '{staff}'
      OR EXISTS (
        SELECT FROM requests
        WHERE id = ref_id AND (user_id = users.id OR (assignee_id = users.id AND access.roles && '{executor}'))
      )
    ELSE true
  END;

DELETE FROM notifications WHERE id IN (
  SELECT id FROM inaccessible_notifications
  WHERE (user_id, section) IN (SELECT user_id, section FROM memberships WHERE status = 'revoked')
);

-- The count included removed messages.
UPDATE threads SET inbox_unread_count = (
  SELECT count(*) FILTER (WHERE NOT is_removed) FROM (
    SELECT is_removed FROM messages
    WHERE thread_id = threads.id AND sender_id = threads.owner_id
    ORDER BY sequence_number DESC
    LIMIT threads.inbox_unread_count
  ) AS unread_messages
)
WHERE inbox_unread_count > 0;

-- These stayed unread when a colleague read the thread.
UPDATE notifications SET read = true
FROM threads
WHERE threads.id = ref_id AND is_in_inbox AND inbox_unread_count = 0 AND user_id <> owner_id AND NOT read;
