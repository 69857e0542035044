import {LIMITS} from '@dallal/rules/limits';
import {refusalsFrom} from '../core/refusal.js';

const REFUSALS = {
  show_started: [409, 'The show is already live'],
  show_over: [409, 'The show has ended or was cancelled'],
  already_live: [409, 'End your live show before starting another'],
  currency_fixed: [
    409,
    'The currency is fixed once the show is live, or a buyer has set a maximum or a budget',
  ],
  currency_would_round: [
    409,
    'A price has more decimals than that currency uses',
  ],
  currency_differs: [409, 'The two shows use different currencies'],
  quick_bids_fixed: [409, 'Quick bids cannot change while the show is live'],
  too_many_items: [409, `A show holds up to ${LIMITS.items} items`],
  item_frozen: [409, 'The lot has already been opened or skipped'],
  order_stale: [409, 'The order must name each pending item once'],
  not_left_over: [
    409,
    'Only a lot that was skipped, unsold or fell through can run again',
  ],
  already_rerun: [409, 'The lot has already been put in a show again'],
  offer_pending: [409, 'An offer for this lot is waiting for an answer'],
  id_taken: [409, 'That id is already in use'],
  own_listing: [400, 'You cannot ask for alerts about your own shows'],
};

export const refuse = refusalsFrom(REFUSALS);
