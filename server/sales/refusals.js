import {refusalsFrom} from '../core/refusal.js';

const REFUSALS = {
  not_sold: [409, 'The lot was not sold'],
  sale_completed: [409, 'The sale is already completed'],
  sale_fell_through: [409, 'The sale has fallen through'],
  not_completed: [
    409,
    'A sale can be rated once the seller marks it completed',
  ],
  already_rated: [409, 'This sale is already rated'],
  not_offerable: [
    409,
    'Only a lot that missed its reserve or fell through, and is not in a show again, can be offered',
  ],
  offer_waiting: [409, 'The last offer is still waiting for an answer'],
  no_bidder_left: [409, 'No bidder is left to offer this lot to'],
  offer_closed: [409, 'The offer is no longer open'],
  link_expired: [403, 'This link has expired: export the results again'],
};

export const refuse = refusalsFrom(REFUSALS);
