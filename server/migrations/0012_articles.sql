-- Up Migration

-- The search functions need no extension and do not depend on the database's locale. A RETURN body
-- is bound when it is created, so it also runs under the empty search_path of pg_restore.

-- Removes case, accents and the optional vowel marks of Hebrew and Arabic. upper() expands ß to SS.
-- The letters in translate() and replace() have no Unicode decomposition.
CREATE FUNCTION fold_search_text(source_text text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
  SELECT normalize(replace(replace(translate(lowercase_text, 'øłđħς', 'oldhσ'), 'æ', 'ae'), 'œ', 'oe'), NFC)
  FROM regexp_replace(
      normalize(source_text, NFKD),
      '[\u00ad\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0640\u064b-\u065f\u0670]', '', 'g'
    ) AS unaccented_text,
    lower(upper(unaccented_text COLLATE "und-x-icu")) AS lowercase_text
);

-- Thai, Lao, Burmese, Khmer, Japanese and Chinese put no spaces between words. A run "ABC" of their
-- characters becomes "A AB BC C", so that a search can start at any of them.
CREATE FUNCTION split_unspaced_scripts(source_text text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
  SELECT regexp_replace(regexp_replace(source_text, pattern || '+', ' \& ', 'g'), pattern, '\& \&', 'g')
  FROM (VALUES ('[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]')) AS script (pattern)
);

-- A word consists of letters and digits. The ranges add the vowel signs of South and Southeast Asian
-- scripts, which [:alnum:] excludes. left() keeps a word within the size limit of a lexeme.
CREATE FUNCTION split_search_words(source_text text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ARRAY(
  SELECT left(word, 100)
  FROM regexp_split_to_table(
    split_unspaced_scripts(fold_search_text(source_text)) COLLATE "und-x-icu",
    '[^[:alnum:]\u0900-\u0963\u0966-\u0eff\u1000-\u109f\u1780-\u17ff]+'
  ) AS word
  WHERE word <> ''
);

CREATE FUNCTION create_search_vector(source_text text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN array_to_tsvector(split_search_words(source_text));

-- Requires every word of search_text as a prefix. Returns NULL when it has no words.
CREATE FUNCTION create_search_query(search_text text) RETURNS tsquery
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
  SELECT string_agg(DISTINCT quote_literal(word) || ':*', ' & ')::tsquery
  FROM unnest(split_search_words(search_text)) AS word
);

CREATE TABLE articles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  topic text COLLATE natural_order NOT NULL,
  title text COLLATE natural_order NOT NULL,
  body text NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  title_vector tsvector NOT NULL GENERATED ALWAYS AS (create_search_vector(title)) STORED,
  search_vector tsvector NOT NULL
    GENERATED ALWAYS AS (create_search_vector(topic || ' ' || title || ' ' || body)) STORED,
  UNIQUE (author_id, client_id)
);
CREATE INDEX articles_topic_index ON articles (topic, title, id);
-- Writes are rare, so they update the index directly and searches scan no pending list.
CREATE INDEX articles_search_index ON articles USING gin (search_vector) WITH (fastupdate = off);
