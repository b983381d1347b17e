-- Up Migration

ALTER TYPE request_event_kind ADD VALUE 'marked_duplicate';
ALTER TYPE request_event_kind ADD VALUE 'unmarked_duplicate';
ALTER TYPE request_event_kind ADD VALUE 'checked_in';

ALTER TABLE passes ADD checked_in_at timestamptz(3);

-- A type without a row has its default target.
CREATE TABLE request_targets (
  section section NOT NULL,
  type request_type NOT NULL,
  minutes integer NOT NULL CHECK (minutes > 0),
  PRIMARY KEY (section, type)
);

-- Separate from request_events, all of which a request's author can read.
CREATE TABLE request_notes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  request_id uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
  actor_id uuid NOT NULL REFERENCES users,
  client_id text,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX request_notes_request_id_index ON request_notes (request_id, id);

ALTER TABLE requests
  ADD due_at timestamptz(3),
  -- False when due_at comes from the type's target.
  ADD has_own_due_time boolean NOT NULL DEFAULT false,
  -- The time of the step that due_at applies to: a pass's issue, a taxi's start, or else the completion.
  ADD fulfilled_at timestamptz(3),
  ADD is_urgent boolean NOT NULL DEFAULT false,
  ADD duplicate_of_id uuid REFERENCES requests ON DELETE SET NULL CHECK (duplicate_of_id <> id),
  ADD follow_up_of_id uuid REFERENCES requests ON DELETE SET NULL;

DO $$
BEGIN
  IF EXISTS (SELECT FROM requests) AND coalesce(current_setting('quadra.time_zone', true), '') = '' THEN
    RAISE 'TIME_ZONE is not set. It is needed for the due times of the existing requests';
  END IF;
END
$$;

CREATE FUNCTION pg_temp.get_local_instant(local_date text, local_time text) RETURNS timestamptz
LANGUAGE sql STABLE
RETURN (local_date::date + local_time::time) AT TIME ZONE current_setting('quadra.time_zone', true);

-- Release 0.1.0 stored ISO 8601 offsets of up to 23:59, which a cast to timestamptz rejects.
CREATE FUNCTION pg_temp.parse_timestamp(iso_text text) RETURNS timestamptz LANGUAGE sql STABLE
RETURN (substring(iso_text FROM '^[^T]+T[\d:]+')::timestamp AT TIME ZONE 'UTC')
  - coalesce(substring(iso_text FROM '[+-]\d\d:\d\d$'), '0')::interval;

UPDATE requests SET
  has_own_due_time = coalesce(own_due_at > created_at, false),
  due_at = CASE
    WHEN own_due_at > created_at THEN own_due_at
    WHEN type = 'taxi' THEN created_at + interval '15 minutes'
    WHEN type = 'problem' THEN created_at + 2 * interval '24 hours'
    WHEN type = 'certificate' THEN created_at + 3 * interval '24 hours'
    WHEN type = 'application' THEN created_at + 5 * interval '24 hours'
    WHEN type = 'city_problem' THEN created_at + 7 * interval '24 hours'
    WHEN type = 'benefit' THEN created_at + 14 * interval '24 hours'
    ELSE created_at + interval '1 hour'
  END,
  fulfilled_at = (
    SELECT min(request_events.created_at) FROM request_events
    WHERE request_id = requests.id AND kind::text = CASE
      WHEN type IN ('car_pass', 'guest_pass') THEN 'accepted'
      WHEN type = 'taxi' THEN 'started'
      ELSE 'completed'
    END
  )
FROM (
  SELECT id, CASE type
    WHEN 'car_pass' THEN pg_temp.parse_timestamp(fields ->> 'validFrom')
    WHEN 'taxi' THEN pg_temp.parse_timestamp(fields ->> 'pickupTime')
    WHEN 'guest_pass' THEN pg_temp.get_local_instant(fields ->> 'date', '00:00')
    WHEN 'cleaning' THEN pg_temp.get_local_instant(fields ->> 'date', right(fields ->> 'slot', 5))
  END AS own_due_at
  FROM requests
) AS own_dates
WHERE own_dates.id = requests.id;

ALTER TABLE requests
  ALTER due_at SET NOT NULL,
  -- Open requests are listed by this, then by due_at. Rank 2 is a started taxi, whose due_at no longer
  -- applies. Those with rank 3 close without further work.
  ADD priority_rank smallint GENERATED ALWAYS AS (
    CASE
      WHEN status IN ('done', 'rejected', 'cancelled') THEN NULL
      WHEN duplicate_of_id IS NOT NULL OR (type IN ('car_pass', 'guest_pass') AND status <> 'new') THEN 3
      WHEN is_urgent THEN 0
      WHEN fulfilled_at IS NULL THEN 1
      ELSE 2
    END
  ) STORED,
  ADD search_vector tsvector GENERATED ALWAYS AS (
    create_name_vector(coalesce(fields ->> 'plate', fields ->> 'guestName', fields ->> 'place'))
  ) STORED;

CREATE INDEX requests_section_priority_index ON requests (section, status, priority_rank, due_at, number)
  INCLUDE (id, type, assignee_id, fulfilled_at) WHERE priority_rank IS NOT NULL;
CREATE INDEX requests_assignee_priority_index ON requests (assignee_id, status, priority_rank, due_at, number)
  WHERE assignee_id IS NOT NULL AND priority_rank IS NOT NULL;
CREATE INDEX requests_number_index ON requests (number);
CREATE INDEX requests_search_index ON requests USING gin (search_vector) WITH (fastupdate = off)
  WHERE search_vector IS NOT NULL;
CREATE INDEX requests_fulfilment_index ON requests (section, fulfilled_at) WHERE fulfilled_at IS NOT NULL;
CREATE INDEX requests_duplicate_index ON requests (duplicate_of_id) WHERE duplicate_of_id IS NOT NULL;
CREATE INDEX requests_follow_up_index ON requests (follow_up_of_id) WHERE follow_up_of_id IS NOT NULL;
