-- Up Migration

CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  description text NOT NULL,
  price numeric(12, 2) NOT NULL CHECK (price > 0),
  -- The last local date on which a member can respond.
  deadline date NOT NULL,
  capacity integer CHECK (capacity > 0),
  last_reminded_on date,
  -- Not null for a cancelled offer.
  cancellation_reason text,
  author_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (author_id, client_id)
);
CREATE INDEX offers_deadline_index ON offers (deadline, id);
CREATE TRIGGER increment_version BEFORE UPDATE ON offers FOR EACH ROW EXECUTE FUNCTION increment_version();

CREATE TABLE offer_classes (
  offer_id uuid NOT NULL REFERENCES offers,
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  PRIMARY KEY (offer_id, class_id)
);
CREATE INDEX offer_classes_class_id_index ON offer_classes (class_id);

CREATE TYPE offer_response_status AS ENUM ('unanswered', 'accepted', 'declined', 'withdrawn');

-- One row for each student who was asked or has responded. The key allows one acceptance per student.
CREATE TABLE offer_responses (
  offer_id uuid NOT NULL REFERENCES offers,
  billing_account_id uuid NOT NULL REFERENCES billing_accounts ON DELETE CASCADE,
  status offer_response_status NOT NULL DEFAULT 'unanswered',
  invoice_id uuid UNIQUE REFERENCES invoices,
  responder_id uuid REFERENCES users,
  responded_on date,
  PRIMARY KEY (offer_id, billing_account_id),
  CHECK ((invoice_id IS NOT NULL) = (status IN ('accepted', 'withdrawn')))
);
CREATE INDEX offer_responses_account_index ON offer_responses (billing_account_id);
