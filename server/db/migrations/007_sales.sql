-- Up Migration

CREATE INDEX wins ON items (winner_id, closed_at, id) WHERE winner_id IS NOT NULL AND fell_through_at IS NULL;

-- A sale that fell through stays on its buyer's record after the lot has gone to someone else.
CREATE TABLE lost_sales (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL REFERENCES items,
  buyer_id uuid NOT NULL REFERENCES users,
  price amount NOT NULL,
  won_at instant NOT NULL,
  UNIQUE (item_id, buyer_id)
);
CREATE INDEX ON lost_sales (buyer_id, won_at, item_id);

CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL REFERENCES items,
  buyer_id uuid NOT NULL REFERENCES users,
  seller_id uuid NOT NULL REFERENCES users,
  amount amount NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'accepted', 'declined', 'expired')),
  expires_at instant NOT NULL,
  CONSTRAINT one_offer_per_bidder UNIQUE (item_id, buyer_id)
);
CREATE UNIQUE INDEX one_open_offer_per_lot ON offers (item_id) WHERE status = 'open';
CREATE INDEX ON offers (buyer_id, expires_at, id) WHERE status = 'open';
CREATE INDEX ON offers (seller_id) WHERE status = 'open';

CREATE TABLE ratings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL CONSTRAINT one_rating_per_item UNIQUE REFERENCES items,
  buyer_id uuid NOT NULL REFERENCES users,
  seller_id uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text CHECK (char_length(comment) <= 500),
  created_at instant NOT NULL
);
CREATE INDEX ON ratings (seller_id, created_at, id);
CREATE INDEX ON ratings (buyer_id) WHERE comment IS NOT NULL;
