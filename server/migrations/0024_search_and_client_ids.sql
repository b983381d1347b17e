-- Up Migration

-- The same words as before, several times faster: PL/pgSQL plans the two inner functions once per
-- transaction, and an SQL function planned them for every row. pg_restore needs the fixed search_path.
CREATE OR REPLACE FUNCTION split_search_words(source_text text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE SET search_path FROM CURRENT AS $$
DECLARE
  folded_text text;
BEGIN
  -- Most names, ids and addresses are short ASCII texts, which need no Unicode folding or truncation.
  IF length(source_text) <= 100 AND octet_length(source_text) = length(source_text) THEN
    RETURN array_remove(regexp_split_to_array(lower(source_text COLLATE "C"), '[^a-z0-9]+'), '');
  END IF;

  folded_text := split_unspaced_scripts(fold_search_text(source_text));
  RETURN ARRAY(
    SELECT left(word, 100)
    FROM regexp_split_to_table(
      folded_text COLLATE "und-x-icu",
      '[^[:alnum:]\u0900-\u0963\u0966-\u0eff\u1000-\u109f\u1780-\u17ff]+'
    ) AS word
    WHERE word <> ''
  );
END
$$;

-- Makes one word of "Wi-Fi" or "O’Leary". Unicode classes the added apostrophes as symbols or letters.
CREATE FUNCTION remove_punctuation(source_text text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN regexp_replace(source_text COLLATE "und-x-icu", '[[:punct:]+`\u00b4\u02b9-\u02bf]', '', 'g');

-- "Wi-Fi" has the words "wi", "fi" and "wifi".
CREATE OR REPLACE FUNCTION create_search_vector(source_text text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN array_to_tsvector(split_search_words(source_text || ' ' || remove_punctuation(source_text)));

-- For names, addresses, numbers and titles. Adds each word's suffixes, marked with a hyphen, so that a
-- search can start inside a word: "Novak" also has "-ovak" and "-vak". Three bytes are three Latin
-- letters or one Korean syllable.
CREATE FUNCTION create_name_vector(source_text text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN array_to_tsvector(split_search_words(remove_punctuation(source_text)) || ARRAY(
  SELECT CASE WHEN start_index = 1 THEN word ELSE '-' || substr(word, start_index) END
  FROM unnest(split_search_words(source_text)) AS word, generate_series(1, length(word)) AS start_index
  WHERE start_index = 1 OR octet_length(substr(word, start_index)) >= 3
));

-- Matches the start of a word, the inside of a name, or the whole English singular or plural.
-- A shorter word would match nearly everything inside a name: "flat a" must not find "Flat B".
CREATE FUNCTION create_word_query(word text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
  SELECT string_agg(operand, ' | ')
  FROM (
    SELECT quote_literal(word) || ':*'
    UNION ALL
    SELECT quote_literal('-' || word) || ':*' WHERE octet_length(word) >= 3
    UNION ALL
    SELECT quote_literal(regexp_replace(word, ending, replacement))
    FROM (VALUES ('ies$', 'y'), ('(s|x|z|ch|sh)es$', '\1'), ('s$', ''), ('y$', 'ies'))
      AS inflection (ending, replacement)
    WHERE length(word) >= 4 AND word ~ ending
  ) AS operands (operand)
);

-- Requires every word of source_text. Returns NULL when it has none.
CREATE FUNCTION create_words_query(source_text text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
  SELECT string_agg(DISTINCT '(' || create_word_query(word) || ')', ' & ')
  FROM unnest(split_search_words(source_text)) AS word
);

-- Requires every space-separated term, with or without its punctuation. The whole text also matches
-- as one word, so "wi fi" finds "WiFi". Returns NULL when search_text has no words.
CREATE OR REPLACE FUNCTION create_search_query(search_text text) RETURNS tsquery
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
  SELECT (
    string_agg(DISTINCT '(' || create_words_query(term) || ' | ' || create_words_query(remove_punctuation(term)) || ')', ' & ')
    || ' | ' || create_words_query(regexp_replace(remove_punctuation(search_text), '\s', '', 'g'))
  )::tsquery
  FROM regexp_split_to_table(search_text, '\s+') AS term
);

-- The columns are added again because an UPDATE, which would also recompute them, increases "version".
ALTER TABLE articles
  DROP title_vector,
  DROP search_vector,
  ADD title_vector tsvector NOT NULL GENERATED ALWAYS AS (create_search_vector(title)) STORED,
  ADD search_vector tsvector NOT NULL
    GENERATED ALWAYS AS (create_search_vector(topic || ' ' || title || ' ' || body)) STORED;
ALTER TABLE listings
  DROP search_vector,
  ADD search_vector tsvector NOT NULL GENERATED ALWAYS AS (
    create_search_vector(coalesce(expert_name, '') || ' ' || title || ' ' || field || ' ' || description)
  ) STORED;

DROP INDEX users_search_index, billing_accounts_search_index, properties_search_index, contracts_search_index;

ALTER TABLE users
  DROP folded_name,
  ADD search_vector tsvector GENERATED ALWAYS AS (
    create_name_vector(coalesce(display_name, '') || ' ' || coalesce(email, '') || ' ' || coalesce(phone, ''))
  ) STORED;
-- Billing searches the name alone, because "142" is an invoice number there, not part of an id.
ALTER TABLE billing_accounts
  DROP folded_name,
  ADD name_vector tsvector GENERATED ALWAYS AS (create_name_vector(name)) STORED,
  ADD external_id_vector tsvector GENERATED ALWAYS AS (create_name_vector(external_id)) STORED;
ALTER TABLE classes
  DROP folded_name,
  ADD name_vector tsvector GENERATED ALWAYS AS (create_name_vector(name)) STORED;
ALTER TABLE properties
  DROP folded_label,
  ADD label_vector tsvector GENERATED ALWAYS AS (create_name_vector(label)) STORED;
ALTER TABLE contracts ADD number_vector tsvector GENERATED ALWAYS AS (create_name_vector(number)) STORED;
ALTER TABLE invitations ADD email_vector tsvector GENERATED ALWAYS AS (create_name_vector(email)) STORED;

-- Thousands of invoices share a title, so each title is indexed once.
CREATE TABLE invoice_titles (
  section section NOT NULL,
  title text NOT NULL,
  title_vector tsvector GENERATED ALWAYS AS (create_name_vector(title)) STORED,
  PRIMARY KEY (section, title)
);
INSERT INTO invoice_titles (section, title) SELECT DISTINCT section, title FROM invoices;

CREATE FUNCTION copy_invoice_titles() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO invoice_titles (section, title) SELECT DISTINCT section, title FROM new_invoices
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;
CREATE TRIGGER copy_invoice_titles AFTER INSERT ON invoices REFERENCING NEW TABLE AS new_invoices
  FOR EACH STATEMENT EXECUTE FUNCTION copy_invoice_titles();
CREATE INDEX invoices_title_index ON invoices (title);

-- With fastupdate, a search after an import would scan the whole list of pending entries.
CREATE INDEX articles_search_index ON articles USING gin (search_vector) WITH (fastupdate = off);
CREATE INDEX listings_search_index ON listings USING gin (search_vector) WITH (fastupdate = off);
CREATE INDEX users_search_index ON users USING gin (search_vector) WITH (fastupdate = off);
CREATE INDEX billing_accounts_search_index ON billing_accounts
  USING gin (name_vector, external_id_vector) WITH (fastupdate = off);
CREATE INDEX properties_search_index ON properties USING gin (label_vector) WITH (fastupdate = off);
CREATE INDEX contracts_search_index ON contracts USING gin (number_vector) WITH (fastupdate = off);
CREATE INDEX invitations_search_index ON invitations
  USING gin (email_vector) WITH (fastupdate = off) WHERE status = 'open';
CREATE INDEX invoice_titles_search_index ON invoice_titles USING gin (title_vector) WITH (fastupdate = off);

-- A repeated create returns the first record. Imported rows and those of older apps have no client id.
ALTER TABLE billing_accounts ADD author_id uuid REFERENCES users, ADD client_id text, ADD UNIQUE (author_id, client_id);
ALTER TABLE classes ADD author_id uuid REFERENCES users, ADD client_id text, ADD UNIQUE (author_id, client_id);
ALTER TABLE invitations ADD client_id text, ADD UNIQUE (created_by, client_id);
