-- Up Migration

-- leaving_on is the account's last day. An archived account has no class and no property; the
-- former ones are kept for its restoration.
ALTER TABLE billing_accounts
  ADD COLUMN leaving_on date,
  ADD COLUMN is_archived boolean NOT NULL DEFAULT false,
  ADD COLUMN former_class_id uuid REFERENCES classes ON DELETE SET NULL,
  ADD COLUMN former_property_id uuid REFERENCES properties ON DELETE SET NULL,
  ADD CONSTRAINT billing_accounts_archived_check
    CHECK (NOT is_archived OR (leaving_on IS NOT NULL AND class_id IS NULL AND property_id IS NULL));
CREATE INDEX billing_accounts_leaving_index ON billing_accounts (leaving_on)
  WHERE leaving_on IS NOT NULL AND NOT is_archived;

CREATE TABLE class_promotions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  moved_count integer NOT NULL DEFAULT 0,
  leaver_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (author_id, client_id)
);

-- An approved membership has this status while its account is archived, so no check for "active" admits it.
ALTER TYPE membership_status ADD VALUE 'archived';

ALTER TABLE invitations ADD COLUMN can_view_billing boolean NOT NULL DEFAULT true;

-- A payer sees the account's invoices, statement and contracts, and gets the messages about them.
-- The expression cannot name "archived": an enum value is unusable in the transaction that adds it.
ALTER TABLE memberships ADD COLUMN can_view_billing boolean NOT NULL DEFAULT true;
ALTER TABLE memberships ADD COLUMN is_payer boolean NOT NULL GENERATED ALWAYS AS (
  can_view_billing AND billing_account_id IS NOT NULL AND status NOT IN ('pending', 'revoked')
) STORED;

-- The accounts that a billing notification concerns. Without any, it is only for managers.
ALTER TABLE notifications ADD COLUMN billing_account_ids uuid[];

-- ref_id is an invoice or an account. A total names only its first invoice, so it can concern any of
-- its user's accounts.
UPDATE notifications
SET billing_account_ids = array(
  SELECT coalesce((SELECT billing_account_id FROM invoices WHERE id = ref_id), ref_id)
  UNION
  SELECT billing_account_id FROM memberships
  WHERE starts_with(kind, 'invoices_') AND status = 'active' AND billing_account_id IS NOT NULL
    AND user_id = notifications.user_id AND section = notifications.section
)
WHERE category = 'billing';

-- Invoices and contracts are covered only by a payer's membership.
CREATE OR REPLACE VIEW inaccessible_notifications AS
  SELECT notifications.id, notifications.user_id, notifications.section
  FROM notifications
  JOIN users ON users.id = notifications.user_id
  CROSS JOIN LATERAL (
    SELECT
      coalesce(array_agg(role) FILTER (WHERE status = 'active'), '{}') AS roles,
      array_agg(billing_account_id) FILTER (WHERE status = 'active') AS account_ids,
      array_agg(billing_account_id) FILTER (WHERE is_payer) AS payer_account_ids,
      array_agg(billing_account_id) FILTER (WHERE is_payer AND status = 'active') AS offer_account_ids
    FROM memberships
    WHERE memberships.user_id = notifications.user_id AND memberships.section = notifications.section
  ) AS access
  WHERE NOT users.roles && '{admin}' AND NOT access.roles && '{manager}' AND NOT CASE category
    WHEN 'announcements' THEN notifications.section = 'city' OR access.roles <> '{}'
    WHEN 'billing' THEN
      -- An offer stays open through any of its students, but an amount covers all of its accounts.
      CASE
        WHEN starts_with(kind, 'offer_') THEN billing_account_ids && offer_account_ids
        ELSE billing_account_ids <@ payer_account_ids
      END IS TRUE
    WHEN 'documents' THEN
      access.roles && '{staff}'
      OR (notifications.section = 'expert' AND access.roles && '{member}')
      OR EXISTS (SELECT FROM contracts WHERE id = ref_id AND billing_account_id = ANY (payer_account_ids))
    WHEN 'memberships' THEN
      access.roles && '{staff}'
      OR EXISTS (
        SELECT FROM memberships
        WHERE id = ref_id AND (user_id = users.id OR billing_account_id = ANY (account_ids))
      )
      OR EXISTS (SELECT FROM listings WHERE id = ref_id AND expert_id = users.id)
    WHEN 'requests' THEN
      access.roles && '{staff}'
      OR EXISTS (
        SELECT FROM requests
        WHERE id = ref_id AND (user_id = users.id OR (assignee_id = users.id AND access.roles && '{executor}'))
      )
    ELSE true
  END;
