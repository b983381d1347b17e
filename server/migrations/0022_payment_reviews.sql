-- Up Migration

ALTER TABLE checkouts
  -- When reconciliation next queries the provider. Null once it has stopped without a final state.
  ADD COLUMN next_check_at timestamptz(3) DEFAULT 'epoch',
  ADD COLUMN failed_check_count integer NOT NULL DEFAULT 0;

CREATE TYPE payment_review_reason AS ENUM ('amount_mismatch', 'unknown_checkout', 'no_result');

-- An online payment that a manager must look up at the provider.
CREATE TABLE payment_reviews (
  payment_id uuid NOT NULL REFERENCES checkouts,
  reason payment_review_reason NOT NULL,
  reported_amount numeric,
  reported_currency text,
  created_at timestamptz(3) NOT NULL,
  checked_by uuid REFERENCES users,
  PRIMARY KEY (payment_id, reason),
  CONSTRAINT payment_reviews_reported_amount_check CHECK ((reported_amount IS NOT NULL) = (reason = 'amount_mismatch'))
);
