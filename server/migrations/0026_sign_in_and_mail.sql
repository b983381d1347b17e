-- Up Migration

-- The holder of a key has sign-in limits of their own, which nobody else can use up.
CREATE TABLE sign_in_unlock_keys (
  key_hash bytea PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);

-- The email jobs whose process is alive and still waits for the relay.
CREATE TABLE email_heartbeats (
  job_key text PRIMARY KEY,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);

-- The app asks a user without a name for one, so a name of only invisible characters is cleared.
UPDATE users SET display_name = NULL
WHERE display_name ~ '^[\s\u00AD\u115F\u1160\u200B-\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164\uFE00-\uFE0F\uFEFF\uFFA0]*$';

-- An email domain is now stored in Unicode. Before, only its punycode spelling was accepted.

-- The decoding procedure of RFC 3492, section 6.2. A label that is not punycode is returned unchanged.
CREATE FUNCTION pg_temp.decode_label(label text) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  output text := coalesce(substring(label FROM '^xn--(.*)-'), '');
  digits text := substring(label FROM '[^-]*$');
  n integer := 128;
  i integer := 0;
  bias integer := 72;
  old_i integer;
  w integer;
  k integer;
  t integer;
  digit integer;
  delta integer;
BEGIN
  IF label NOT LIKE 'xn--%' OR digits = '' THEN
    RETURN label;
  END IF;
  WHILE digits <> '' LOOP
    old_i := i;
    w := 1;
    k := 36;
    LOOP
      IF digits = '' THEN
        RETURN label;
      END IF;
      digit := strpos('abcdefghijklmnopqrstuvwxyz0123456789', left(digits, 1)) - 1;
      digits := substr(digits, 2);
      i := i + digit * w;
      t := least(greatest(k - bias, 1), 26);
      EXIT WHEN digit < t;
      w := w * (36 - t);
      k := k + 36;
    END LOOP;

    delta := (i - old_i) / CASE old_i WHEN 0 THEN 700 ELSE 2 END;
    delta := delta + delta / (length(output) + 1);
    k := 0;
    WHILE delta > 455 LOOP
      delta := delta / 35;
      k := k + 36;
    END LOOP;
    bias := k + 36 * delta / (delta + 38);

    n := n + i / (length(output) + 1);
    i := i % (length(output) + 1);
    output := left(output, i) || chr(n) || substr(output, i + 1);
    i := i + 1;
  END LOOP;
  RETURN output;
EXCEPTION WHEN numeric_value_out_of_range OR program_limit_exceeded THEN
  RETURN label;
END $$;

CREATE FUNCTION pg_temp.decode_email(email text) RETURNS text LANGUAGE sql AS $$
  SELECT split_part(email, '@', 1) || '@' || string_agg(pg_temp.decode_label(label), '.' ORDER BY index)
  FROM unnest(string_to_array(split_part(email, '@', 2), '.')) WITH ORDINALITY AS labels (label, index)
$$;

UPDATE users SET email = pg_temp.decode_email(email) WHERE email LIKE '%@%xn--%';
UPDATE invitations SET email = pg_temp.decode_email(email) WHERE email LIKE '%@%xn--%';
UPDATE billing_accounts
SET contact_emails = ARRAY(SELECT pg_temp.decode_email(unnest(contact_emails)))
WHERE contact_emails::text LIKE '%@%xn--%';
