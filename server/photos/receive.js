import {createWriteStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import {LIMITS} from '@dallal/rules/limits';
import {createTurnstile} from '../core/turnstile.js';
import {refuse} from './refusals.js';

const MOST_BYTES = LIMITS.photoMegabytes * 1024 * 1024;
const FORM_LIMITS = {
  fileSize: MOST_BYTES,
  files: 1,
  fields: 8,
  fieldSize: 1024,
};

// All uploads together get one chunk a turn, so that bids go between them.
const pass = createTurnstile(1);
async function* givingWay(chunks) {
  for await (const chunk of chunks) {
    await pass();
    yield chunk;
  }
}

/** Writes the request's one photo to `file`, so that an upload that waits its turn takes no memory. */
export const receive = async (request, file) => {
  if (request.headers['content-length'] > MOST_BYTES + LIMITS.jsonBytes) {
    throw refuse('photo_too_large');
  }
  // The parser would wait for ever on a request that was cut off before it began to listen.
  if (request.raw.destroyed) {
    throw refuse('photo_missing');
  }
  // Past the limit the parser drops what comes, but would go on reading for as long as it is sent.
  const overflow = new AbortController();
  let fieldName;
  try {
    for await (const part of request.files({limits: FORM_LIMITS})) {
      part.file.once('limit', () => overflow.abort());
      await pipeline(part.file, givingWay, createWriteStream(file), {
        signal: overflow.signal,
      });
      fieldName = part.fieldname;
    }
  } catch (error) {
    // A failed system call is our disk. Anything else is the sender's form.
    throw error.syscall
      ? error
      : refuse(overflow.signal.aborted ? 'photo_too_large' : 'photo_missing');
  }
  if (fieldName !== 'photo') {
    throw refuse('photo_missing');
  }
};
