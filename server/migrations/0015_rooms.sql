-- Up Migration

CREATE TYPE booking_status AS ENUM ('active', 'cancelled');
CREATE TYPE booking_cancellation_reason AS ENUM (
  'owner', 'staff', 'hours_changed', 'room_removed', 'membership_revoked'
);

-- GiST indexes any range type, but a plain uuid only through the btree_gist extension.
CREATE TYPE uuid_range AS RANGE (subtype = uuid);

CREATE TABLE rooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  capacity integer NOT NULL CHECK (capacity > 0),
  -- Wall-clock times in the configured time zone. open_to can be 24:00.
  open_from time NOT NULL,
  open_to time NOT NULL,
  client_id text UNIQUE,
  -- A removed room keeps its row, for the bookings that refer to it.
  removed_at timestamptz(3),
  CHECK (open_to > open_from)
);
CREATE UNIQUE INDEX rooms_name_key ON rooms (lower(name)) WHERE removed_at IS NULL;

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  room_id uuid NOT NULL REFERENCES rooms,
  user_id uuid NOT NULL REFERENCES users,
  membership_id uuid NOT NULL REFERENCES memberships,
  starts_at timestamptz(3) NOT NULL,
  -- Exclusive: the next booking can start at this instant.
  ends_at timestamptz(3) NOT NULL,
  status booking_status NOT NULL DEFAULT 'active',
  cancellation_reason booking_cancellation_reason,
  client_id text,
  UNIQUE (user_id, client_id),
  CHECK (ends_at > starts_at),
  CHECK ((status = 'cancelled') = (cancellation_reason IS NOT NULL)),
  CONSTRAINT bookings_no_overlap EXCLUDE USING gist (
    tstzrange(starts_at, ends_at, '[)') WITH &&,
    uuid_range(room_id, room_id, '[]') WITH &&
  ) WHERE (status = 'active')
);
CREATE INDEX bookings_room_index ON bookings (room_id, status, starts_at, id);
CREATE INDEX bookings_user_index ON bookings (user_id, status, starts_at, id);
