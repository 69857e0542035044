-- Up Migration

CREATE TABLE shows (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seller_id uuid NOT NULL REFERENCES users,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
  -- The title in the one spelling that search compares.
  folded_title text NOT NULL DEFAULT '',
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
  -- Every list of shows is in the order (stage, turn, id): by status, then the scheduled
  -- ones soonest first and the others newest first.
  stage integer GENERATED ALWAYS AS (
    array_position(ARRAY['live', 'scheduled', 'draft', 'ended', 'cancelled'], status) - 1
  ) STORED,
  turn bigint GENERATED ALWAYS AS (
    extract(epoch FROM coalesce(started_at, scheduled_at, created_at) - timestamptz 'epoch')
      * CASE status WHEN 'scheduled' THEN 1000 ELSE -1000 END
  ) STORED,
  CHECK (status <> 'scheduled' OR scheduled_at IS NOT NULL)
);
CREATE UNIQUE INDEX one_live_show_per_seller ON shows (seller_id) WHERE status = 'live';
CREATE INDEX ON shows (seller_id, stage, turn, id);
CREATE INDEX ON shows (stage, turn, id) WHERE stage <= 1;
-- One index a category, so that a page of a rare one does not read past all the others.
DO $$
DECLARE category text;
BEGIN
  FOREACH category IN ARRAY ARRAY['Cars', 'Watches', 'Phones', 'Coins', 'Antiques', 'Electronics', 'Fashion', 'Collectibles', 'Other'] LOOP
    EXECUTE format('CREATE INDEX %I ON shows (stage, turn, id) WHERE stage <= 1 AND %L = ANY(categories)',
      'shows_of_' || lower(category), category);
  END LOOP;
END $$;

CREATE TABLE items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  show_id uuid NOT NULL REFERENCES shows ON DELETE CASCADE,
  position integer NOT NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
  folded_title text NOT NULL DEFAULT '',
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
  fell_through_at instant,
  -- The lot that this item runs again.
  rerun_of uuid REFERENCES items,
  CHECK ((high_bid IS NULL) = (high_bidder_id IS NULL)),
  CONSTRAINT only_sold_items_have_a_winner
    CHECK (num_nonnulls(winner_id, final_price) = CASE status WHEN 'sold' THEN 2 ELSE 0 END),
  CONSTRAINT a_sale_completes_or_falls_through
    CHECK (num_nonnulls(completed_at, fell_through_at) <= CASE status WHEN 'sold' THEN 1 ELSE 0 END)
);
CREATE INDEX ON items (show_id, position);
CREATE UNIQUE INDEX one_open_lot_per_show ON items (show_id) WHERE status = 'open';
CREATE UNIQUE INDEX one_rerun_per_lot ON items (rerun_of) WHERE rerun_of IS NOT NULL;

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users,
  seller_id uuid NOT NULL REFERENCES users,
  created_at instant NOT NULL DEFAULT now(),
  PRIMARY KEY (seller_id, follower_id),
  CHECK (follower_id <> seller_id)
);
CREATE INDEX ON follows (follower_id, created_at, seller_id);

-- Kept beside the follows, so that a profile costs the same with any number of them.
CREATE TABLE follower_counts (
  seller_id uuid PRIMARY KEY REFERENCES users,
  followers integer NOT NULL
);
CREATE FUNCTION count_followers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO follower_counts AS counted
  SELECT seller_id, count(*) * CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END FROM changed GROUP BY 1 ORDER BY 1
  ON CONFLICT (seller_id) DO UPDATE SET followers = counted.followers + excluded.followers;
  RETURN NULL;
END $$;
CREATE TRIGGER followed AFTER INSERT ON follows REFERENCING NEW TABLE AS changed EXECUTE FUNCTION count_followers();
CREATE TRIGGER unfollowed AFTER DELETE ON follows REFERENCING OLD TABLE AS changed EXECUTE FUNCTION count_followers();

CREATE TABLE reminders (
  user_id uuid NOT NULL REFERENCES users,
  show_id uuid NOT NULL REFERENCES shows ON DELETE CASCADE,
  created_at instant NOT NULL DEFAULT now(),
  PRIMARY KEY (show_id, user_id)
);
CREATE INDEX ON reminders (user_id);

CREATE TABLE calls (
  user_id uuid NOT NULL REFERENCES users,
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  PRIMARY KEY (item_id, user_id)
);
CREATE INDEX ON calls (user_id);
