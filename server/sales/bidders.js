import {inGoodStanding, onSpeakingTerms} from '../core/standing.js';

/**
 * SQL for the best standing bid on an item from someone who has not had their chance at it,
 * and with whom the seller can still deal. Standing bids only rise, so the latest is the best.
 */
export const bestRemainingBid = (itemId, sellerId) => `
  SELECT b.bidder_id, b.amount FROM bids b JOIN users bidder ON bidder.id = b.bidder_id
  WHERE b.item_id = ${itemId} AND b.accepted AND b.voided_at IS NULL
    AND ${inGoodStanding('bidder')} AND ${onSpeakingTerms('b.bidder_id', sellerId)}
    AND NOT EXISTS (SELECT FROM lost_sales WHERE item_id = ${itemId} AND buyer_id = b.bidder_id)
    AND NOT EXISTS (SELECT FROM offers WHERE item_id = ${itemId} AND buyer_id = b.bidder_id)
  ORDER BY b.seq DESC LIMIT 1`;
