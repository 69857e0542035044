import {LIMITS} from '@dallal/rules/limits';
import {foldText} from '@dallal/rules/text';
import {PAGE_LIMIT} from '../core/paging.js';
import {hasBlocked} from '../core/shows.js';

/** A word with this many matches is common, and is not counted further. */
const COMMON = 1000;

const IN_ORDER = 'ORDER BY w.word, w.stage, w.turn, w.id';
const startsWith = prefix =>
  `w.word >= ${prefix} AND w.word < ${prefix} || chr(1114111)`;

// The words typed, the rarest first. `crowded` says that all are common, and `paired` that the index of pairs knows them.
const READ_WORDS = `
  WITH typed AS (SELECT DISTINCT without_article(word, 3) AS prefix FROM words_of($2) word)
  SELECT coalesce(array_agg(prefix ORDER BY matches, length(prefix) DESC), '{}') AS prefixes,
    min(matches) = ${COMMON} AS crowded, word_pairs(string_agg(prefix, ' ')) IS NOT NULL AS paired
  FROM typed, LATERAL (
    SELECT count(*) AS matches FROM (
      SELECT FROM search_words w WHERE (SELECT count(*) > 1 FROM typed) AND w.kind = $1 AND ${startsWith('prefix')}
      ORDER BY w.word LIMIT ${COMMON}
    ) firsts
  ) counted`;

// Below, $1 is who is looking, $2 the kind, $3 the leading word, $4 all the words,
// $5 to $8 the last row seen, and $9 a pattern for each word but the leading one.
const AHEAD = `w.kind = $2 AND ${startsWith('$3')}
  AND ($5::text IS NULL OR (w.word, w.stage, w.turn, w.id) > ($5, $6, $7, $8))`;

const BY_LEADING_WORD = `SELECT * FROM search_words w WHERE ${AHEAD}`;

const whereTheyMeet = condition => `
  SELECT * FROM (
    SELECT kind, split_part(substr(words, strpos(words, ' ' || $3)), ' ', 2) AS word, stage, turn, id, seller_id, words
    FROM search_words
    WHERE word = split_part(words, ' ', 2) AND ${condition}
  ) w WHERE ${AHEAD}`;
const BY_PAIRS = whereTheyMeet(
  "word_pairs(words) @> word_pairs(array_to_string($4::text[], ' '))",
);
const BY_STARTS = whereTheyMeet(
  'word_starts(words) @> ARRAY(SELECT left(prefix, 3) FROM unnest($4::text[]) prefix)',
);

const pageFrom = (candidates, {columns, joins}) => `
  SELECT ${columns}, w.word, w.stage, w.turn FROM (
    SELECT w.word, w.stage, w.turn, w.id FROM (${candidates}) w
    WHERE w.words LIKE ALL ($9)
      -- Something with two words that match is listed under the first.
      AND strpos(w.words, ' ' || $3) >= strpos(w.words, ' ' || w.word || ' ')
      AND $3 = ANY($4::text[]) AND NOT ${hasBlocked('w.seller_id')}
    ${IN_ORDER} ${PAGE_LIMIT}
  ) w ${joins} ${IN_ORDER}`;

/**
 * Reads a page of what has a word that starts with each word typed. It walks the matches of the
 * rarest one, which leads the order, and checks the others on each. If all are common and a short
 * walk does not fill the page, they seldom meet, and an index says where they do.
 */
export const readMatches = async (db, {userId, kind, typed, cursor, shape}) => {
  const {prefixes, crowded, paired} = await db.row(READ_WORDS, [
    kind,
    foldText(typed),
  ]);
  // Later pages keep to the word that led the first.
  const [leading = prefixes[0], word, stage, turn, id] = cursor;
  const others = prefixes
    .filter(prefix => prefix !== leading)
    .map(prefix => `% ${prefix}%`);
  const read = async candidates => ({
    leading,
    rows: await db.rows(pageFrom(candidates, shape), [
      userId,
      kind,
      leading,
      prefixes,
      word,
      stage,
      turn,
      id,
      others,
    ]),
  });

  if (!crowded) {
    return read(BY_LEADING_WORD);
  }
  const nearby = await read(`${BY_LEADING_WORD} ${IN_ORDER} LIMIT ${COMMON}`);
  return nearby.rows.length > LIMITS.pageRows
    ? nearby
    : read(paired ? BY_PAIRS : BY_STARTS);
};
