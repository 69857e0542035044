import {randomUUID} from 'node:crypto';
import {rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {thumbnailOf} from '@dallal/rules/photos';
import {refuse} from '../core/refusal.js';
import {holdAccount} from '../core/standing.js';

const UNUSED_FOR_MS = 86_400_000;
const SWEEP_SLICE = 500;

/** The photos that the seller `$1` has in an item, on a cover, or in a report that awaits an operator. */
const IN_USE = `
  SELECT unnest(i.photo_urls) FROM items i JOIN shows s ON s.id = i.show_id WHERE s.seller_id = $1
  UNION SELECT cover_url FROM shows WHERE seller_id = $1 AND cover_url IS NOT NULL
  UNION SELECT jsonb_array_elements_text(r.snapshot -> 'photoUrls')
        FROM reports r JOIN cases c ON c.id = r.case_id WHERE c.subject_id = $1 AND c.closed_at IS NULL`;

/** The stored photos. A row is written before its files and removed after them, so no file is ever unaccounted for. */
export const createLibrary = ({settings, db, clock, jobs}) => {
  const fileOf = url => path.join(settings.mediaDir, path.basename(url));
  const removeFiles = url =>
    Promise.all(
      [url, thumbnailOf(url)].map(each => rm(fileOf(each), {force: true})),
    );

  const sweepOwner = async ({ownerId, before}) => {
    let swept;
    do {
      swept = await db.transaction(async tx => {
        const unused = await tx.rows(
          `DELETE FROM photos WHERE touched_at <= $2 AND url IN (
             SELECT url FROM photos WHERE owner_id = $1 AND touched_at <= $2 EXCEPT (${IN_USE}) LIMIT ${SWEEP_SLICE}
           ) RETURNING url`,
          [ownerId, new Date(before)],
        );
        await Promise.all(unused.map(({url}) => removeFiles(url)));
        return unused.length;
      });
    } while (swept === SWEEP_SLICE);
  };

  jobs.every('23 3 * * *', 'sweep_photos', async ({after}) => {
    const owners = await db.rows(
      `SELECT DISTINCT owner_id FROM photos WHERE $1::uuid IS NULL OR owner_id > $1 ORDER BY 1 LIMIT ${SWEEP_SLICE}`,
      [after],
    );
    for (const {ownerId} of owners) {
      await sweepOwner({ownerId, before: clock.now() - UNUSED_FOR_MS});
    }
    // The rest is another job, so that alerts need not wait for the whole sweep.
    if (owners.length === SWEEP_SLICE) {
      await jobs.add(db, 'sweep_photos', {after: owners.at(-1).ownerId});
    }
  });

  return {
    async save(owner, {full, thumbnail}) {
      const url = `/media/${randomUUID()}.jpg`;
      await db.transaction(async tx => {
        await holdAccount(tx, owner);
        await tx.rows(
          'INSERT INTO photos (url, owner_id, touched_at) VALUES ($1, $2, $3)',
          [url, owner.id, new Date(clock.now())],
        );
      });
      try {
        await writeFile(fileOf(url), full, {flush: true});
        await writeFile(fileOf(thumbnailOf(url)), thumbnail, {flush: true});
      } catch (error) {
        await removeFiles(url);
        await db.rows('DELETE FROM photos WHERE url = $1', [url]);
        throw error;
      }
      return url;
    },

    /** Refuses `fieldName` unless the user uploaded every one of `urls`, and keeps those from the sweep. */
    async claim(tx, ownerId, urls, fieldName) {
      // Locked in one order, since two shows can claim the same photos at once.
      const owned = await tx.rows(
        `UPDATE photos SET touched_at = $3 WHERE url IN (
           SELECT url FROM photos WHERE url = ANY($2) AND owner_id = $1 ORDER BY url FOR NO KEY UPDATE
         ) RETURNING url`,
        [ownerId, urls, new Date(clock.now())],
      );
      if (owned.length !== new Set(urls).size) {
        throw refuse('invalid', {fields: {[fieldName]: 'photo_unknown'}});
      }
    },

    /** Keeps only the photos of what the user sold, which their buyers still see. */
    async eraseOwner(ownerId) {
      await db.rows('UPDATE shows SET cover_url = NULL WHERE seller_id = $1', [
        ownerId,
      ]);
      await db.rows(
        "UPDATE items i SET photo_urls = '{}' FROM shows s WHERE s.id = i.show_id AND s.seller_id = $1 AND i.status <> 'sold'",
        [ownerId],
      );
      await sweepOwner({ownerId, before: clock.now()});
    },
  };
};
