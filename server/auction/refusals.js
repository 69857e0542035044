import {invalidFields, refusalsFrom} from '../core/refusal.js';

const REFUSALS = {
  bidding_closed: [409, 'Bidding closed'],
  below_minimum: [409, 'Below minimum'],
  bid_expired: [409, 'The bid did not arrive in time'],
  bid_id_taken: [409, 'Another user has used that bid id'],
  own_show: [403, 'You cannot bid in your own show'],
  muted: [403, 'The seller has muted you for this show'],
  blocked: [403, 'The seller has blocked you'],
  account_closed: [403, 'This account can no longer bid'],
  busy: [503, 'The auction cannot take that right now'],
  bid_unconfirmed: [503, 'Bid not confirmed'],
  show_not_live: [409, 'The show is not live'],
  lot_already_open: [409, 'Close the open lot first'],
  lot_not_pending: [409, 'The lot has already been run'],
  lot_not_open: [409, 'The lot is not open'],
  lot_has_bids: [409, 'A lot with bids cannot be skipped'],
  nothing_to_void: [409, 'That user has no bids on this lot'],
  cannot_mute_host: [400, 'You cannot mute yourself'],
};

export const refuse = refusalsFrom(REFUSALS);

export const invalidAmount = problem =>
  invalidFields([{path: ['amount'], message: problem}]);

/** Why a show takes no maximum or budget, if it does not. */
export const showRefusal = ({status}) => {
  if (status === 'scheduled' || status === 'live') {
    return undefined;
  }
  return status === 'draft' ? refuse('not_found') : refuse('bidding_closed');
};
