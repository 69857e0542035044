-- Up Migration

-- The first one, two and three letters of each word of a text.
CREATE FUNCTION word_starts(words text) RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
  SELECT array_agg(DISTINCT left(word, letters) COLLATE "C")
  FROM string_to_table(trim(words), ' ') word, generate_series(1, 3) letters
$$;
-- Finds where common words meet when they are too short for the index of pairs.
CREATE INDEX ON search_words USING gin (word_starts(words)) WITH (gin_pending_list_limit = 256)
  WHERE word = split_part(words, ' ', 2);
