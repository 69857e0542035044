-- Up Migration

-- A row for each word of each thing that can be found. Its key holds the results of a word in the
-- order they are shown, so a page costs the same however many match.
CREATE TABLE search_words (
  kind text NOT NULL,
  word text COLLATE "C" NOT NULL,
  stage integer NOT NULL,
  turn bigint NOT NULL,
  id uuid NOT NULL,
  seller_id uuid NOT NULL,
  -- All the words of the same thing, in order, with a space on both sides of each.
  words text COLLATE "C" NOT NULL,
  PRIMARY KEY (kind, word, stage, turn, id)
);
CREATE INDEX ON search_words (id);

-- Each two words of a text, by their first three letters. Shorter words take no part.
CREATE FUNCTION word_pairs(words text) RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
  WITH stems AS (SELECT DISTINCT left(word, 3) COLLATE "C" AS stem FROM string_to_table(words, ' ') word WHERE length(word) >= 3)
  SELECT array_agg(one.stem || other.stem) FROM stems one JOIN stems other ON one.stem < other.stem
$$;
-- Finds the few things in which two common words meet. It holds each thing once, by the row of its first word.
CREATE INDEX ON search_words USING gin (word_pairs(words)) WITH (gin_pending_list_limit = 256)
  WHERE word = split_part(words, ' ', 2);

CREATE VIEW searchable (kind, id, seller_id, stage, turn, folded) AS
  SELECT 'shows', id, seller_id, stage, turn, folded_title FROM shows WHERE stage <= 1
  UNION ALL
  SELECT 'items', i.id, s.seller_id, s.stage, s.turn, i.folded_title FROM items i JOIN shows s ON s.id = i.show_id
  WHERE s.stage <= 1 AND i.status IN ('pending', 'open')
  UNION ALL
  SELECT 'sellers', id, id, 0, -rating_count::bigint, folded_name FROM users WHERE is_seller AND suspended_at IS NULL;

-- Runs of digits or of letters. The ranges are spelt out, because [[:alpha:]] depends on the database's locale.
CREATE FUNCTION words_of(folded text) RETURNS SETOF text LANGUAGE sql IMMUTABLE AS $$
  SELECT found[1]
  FROM regexp_matches(folded, '[0-9]+|[a-z\u00df-\u05ff\u0620-\u064a\u066e-\u06d3\u06d5-\u1fff\u3040-\ud7ff]+', 'g') found
$$;

-- Takes off the Arabic article, alone or behind a one-letter particle, if enough of the word is left.
CREATE FUNCTION without_article(word text, shortest integer) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT regexp_replace(word, '^(?:[وبفك]?ال|لل)(?=.{' || shortest::text || '})', '')
$$;

CREATE FUNCTION index_for_search(ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM search_words WHERE id = ANY(ids);
  INSERT INTO search_words
  SELECT kind, unnest(forms), stage, turn, id, seller_id, ' ' || array_to_string(forms, ' ') || ' '
  FROM searchable, LATERAL (
    SELECT array_agg(DISTINCT form COLLATE "C" ORDER BY form COLLATE "C") AS forms
    FROM words_of(folded) word, unnest(ARRAY[word, without_article(word, 2)]) form
  ) spelt
  WHERE id = ANY(ids);
END $$;

CREATE FUNCTION index_changed_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM index_for_search(ARRAY[OLD.id]);
  RETURN NULL;
END $$;

CREATE FUNCTION index_added_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM index_for_search(ARRAY(SELECT id FROM added));
  RETURN NULL;
END $$;

CREATE FUNCTION index_whole_show() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM index_for_search(OLD.id || ARRAY(SELECT id FROM items WHERE show_id = OLD.id));
  RETURN NULL;
END $$;

CREATE TRIGGER seller_changed AFTER UPDATE OF folded_name, is_seller, suspended_at, rating_count ON users
  FOR EACH ROW WHEN (NEW.is_seller) EXECUTE FUNCTION index_changed_row();
CREATE TRIGGER show_renamed AFTER UPDATE OF folded_title ON shows
  FOR EACH ROW EXECUTE FUNCTION index_changed_row();
CREATE TRIGGER show_moved AFTER UPDATE OF status, scheduled_at ON shows
  FOR EACH ROW WHEN ((OLD.stage, OLD.turn) <> (NEW.stage, NEW.turn)) EXECUTE FUNCTION index_whole_show();
CREATE TRIGGER items_added AFTER INSERT ON items
  REFERENCING NEW TABLE AS added EXECUTE FUNCTION index_added_rows();
-- A bid changes neither the title nor whether the lot is over, so it never pays for this.
CREATE TRIGGER item_changed AFTER UPDATE OF folded_title, status ON items
  FOR EACH ROW WHEN (OLD.folded_title <> NEW.folded_title OR NEW.status NOT IN ('pending', 'open'))
  EXECUTE FUNCTION index_changed_row();
CREATE TRIGGER item_deleted AFTER DELETE ON items
  FOR EACH ROW EXECUTE FUNCTION index_changed_row();
