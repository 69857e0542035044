-- Up Migration

CREATE TABLE shows (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seller_id uuid NOT NULL REFERENCES users,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
  categories text[] NOT NULL CHECK (cardinality(categories) > 0),
  currency currency_code NOT NULL,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'scheduled', 'live', 'ended', 'cancelled')),
  scheduled_at instant,
  started_at instant,
  ended_at instant,
  cover_url text,
  -- Decimal strings in rising order: the driver would read numeric[] as floats.
  quick_bids text[] NOT NULL CHECK (cardinality(quick_bids) BETWEEN 1 AND 4),
  viewer_count integer NOT NULL DEFAULT 0,
  created_at instant NOT NULL DEFAULT now(),
  CHECK (status <> 'scheduled' OR scheduled_at IS NOT NULL)
);
CREATE UNIQUE INDEX one_live_show_per_seller ON shows (seller_id) WHERE status = 'live';

CREATE TABLE items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  show_id uuid NOT NULL REFERENCES shows ON DELETE CASCADE,
  position integer NOT NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 2000),
  photo_urls text[] NOT NULL CHECK (cardinality(photo_urls) <= 8),
  start_price amount NOT NULL,
  reserve_price amount CHECK (reserve_price >= start_price),
  timer_sec integer CHECK (timer_sec BETWEEN 15 AND 180),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'open', 'sold', 'unsold', 'skipped')),
  version integer NOT NULL DEFAULT 0,
  closes_at instant,
  closed_at instant,
  high_bid amount,
  high_bidder_id uuid REFERENCES users,
  bid_count integer NOT NULL DEFAULT 0,
  winner_id uuid REFERENCES users,
  final_price amount,
  completed_at instant,
  CHECK ((high_bid IS NULL) = (high_bidder_id IS NULL)),
  CONSTRAINT only_sold_items_have_a_winner
    CHECK (num_nonnulls(winner_id, final_price) = CASE status WHEN 'sold' THEN 2 ELSE 0 END),
  CHECK (completed_at IS NULL OR status = 'sold')
);
CREATE INDEX ON items (show_id, position);
CREATE UNIQUE INDEX one_open_lot_per_show ON items (show_id) WHERE status = 'open';

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users,
  seller_id uuid NOT NULL REFERENCES users,
  created_at instant NOT NULL DEFAULT now(),
  PRIMARY KEY (seller_id, follower_id)
);

CREATE TABLE reminders (
  user_id uuid NOT NULL REFERENCES users,
  show_id uuid NOT NULL REFERENCES shows ON DELETE CASCADE,
  created_at instant NOT NULL DEFAULT now(),
  PRIMARY KEY (show_id, user_id)
);
