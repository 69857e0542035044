import {refusalsFrom} from '../core/refusal.js';

const REFUSALS = {
  muted: [403, 'The seller has muted you for this show'],
  blocked: [403, 'The seller has blocked you'],
  muted_word: [403, 'The seller does not allow a word in that message'],
  show_not_live: [409, 'The show is not live'],
};

export const refuse = refusalsFrom(REFUSALS);
