-- Up Migration

CREATE TYPE request_type AS ENUM (
  'car_pass', 'guest_pass', 'taxi', 'cleaning', 'problem', 'certificate', 'application', 'benefit',
  'city_problem'
);
CREATE TYPE request_status AS ENUM ('new', 'accepted', 'in_progress', 'done', 'rejected', 'cancelled');
CREATE TYPE request_event_kind AS ENUM (
  'submitted', 'accepted', 'started', 'completed', 'rejected', 'cancelled', 'assigned', 'unassigned',
  'commented', 'attached', 'pass_revoked'
);
CREATE TYPE pass_kind AS ENUM ('car', 'guest');

CREATE TABLE requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number integer GENERATED ALWAYS AS IDENTITY (START WITH 1001),
  user_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  section section NOT NULL,
  -- The author's membership. A city report needs none.
  membership_id uuid REFERENCES memberships,
  type request_type NOT NULL,
  fields jsonb NOT NULL,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  -- { lat, lon }
  location jsonb,
  status request_status NOT NULL DEFAULT 'new',
  assignee_id uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, client_id),
  CHECK ((membership_id IS NULL) = (section = 'city'))
);
CREATE INDEX requests_author_index ON requests (user_id, status, created_at, number);
CREATE INDEX requests_assignee_index ON requests (assignee_id, status, created_at, number)
  WHERE assignee_id IS NOT NULL;
CREATE INDEX requests_section_index ON requests (section, status, created_at, number) INCLUDE (id);
CREATE INDEX requests_type_index ON requests (section, type, status, created_at, number) INCLUDE (id);
CREATE UNIQUE INDEX requests_cleaning_slot_key ON requests ((fields ->> 'date'), (fields ->> 'slot'))
  WHERE type = 'cleaning' AND status NOT IN ('rejected', 'cancelled');

CREATE TABLE request_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  request_id uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
  kind request_event_kind NOT NULL,
  -- Null when a revocation or an account deletion caused the event.
  actor_id uuid REFERENCES users,
  -- A comment, the reason of a rejection, or the name of an attachment.
  text text,
  -- The idempotency key of a comment.
  client_id text,
  file_id uuid CHECK ((file_id IS NOT NULL) = (kind = 'attached')),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX request_events_request_id_index ON request_events (request_id, id);

CREATE TABLE passes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_id uuid NOT NULL UNIQUE REFERENCES requests ON DELETE CASCADE,
  kind pass_kind NOT NULL,
  plate text CHECK ((plate IS NOT NULL) = (kind = 'car')),
  guest_name text CHECK ((guest_name IS NOT NULL) = (kind = 'guest')),
  valid_from timestamptz(3) NOT NULL,
  valid_to timestamptz(3) NOT NULL CHECK (valid_to > valid_from),
  code text NOT NULL UNIQUE,
  is_revoked boolean NOT NULL DEFAULT false
);
CREATE INDEX passes_valid_to_index ON passes (valid_to, id);
CREATE INDEX passes_plate_index ON passes (plate) WHERE plate IS NOT NULL;

-- The latest position only, and only while the request is in progress.
CREATE TABLE assignee_positions (
  request_id uuid PRIMARY KEY REFERENCES requests ON DELETE CASCADE,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  recorded_at timestamptz(3) NOT NULL
);
