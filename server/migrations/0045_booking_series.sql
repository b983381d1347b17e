-- Up Migration

-- A week that was occupied when the series was created has no booking.
CREATE TABLE booking_series (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  first_date date NOT NULL,
  week_count integer NOT NULL CHECK (week_count > 1)
);
CREATE INDEX booking_series_user_id_index ON booking_series (user_id);

ALTER TABLE bookings ADD COLUMN series_id uuid REFERENCES booking_series;
CREATE INDEX bookings_series_index ON bookings (series_id, starts_at) WHERE series_id IS NOT NULL;
