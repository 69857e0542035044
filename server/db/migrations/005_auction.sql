-- Up Migration

-- Whatever can change a show's winners raises its revision. A process may decide bids from
-- memory for as long as the revision is the one it read. Locked after the show, before its items.
CREATE TABLE auctions (
  show_id uuid PRIMARY KEY REFERENCES shows ON DELETE CASCADE,
  revision integer NOT NULL
) WITH (fillfactor = 50);

-- No foreign keys, since each would run a trigger for every bid. Users are never deleted,
-- and nor is an item once it has been opened.
CREATE TABLE bids (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL,
  bidder_id uuid NOT NULL,
  created_at instant NOT NULL DEFAULT now(),
  voided_at instant,
  -- Its place among the lot's accepted bids, from 1.
  seq integer,
  accepted boolean NOT NULL,
  -- Placed by the server for a secret maximum, against `rival_id` if anyone forced it.
  automatic boolean NOT NULL DEFAULT false,
  rival_id uuid,
  amount amount NOT NULL,
  -- What a refused bid was told, so that a repeat of its id is told the same.
  refusal text,
  minimum numeric
);
CREATE UNIQUE INDEX accepted_bids_in_order ON bids (item_id, seq) WHERE accepted;

CREATE TABLE voids (
  show_id uuid NOT NULL REFERENCES shows ON DELETE CASCADE,
  revision integer NOT NULL,
  item_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  -- Other buyers' automatic bids that this bidder had forced.
  unwound_bid_ids uuid[] NOT NULL,
  created_at instant NOT NULL,
  PRIMARY KEY (show_id, revision)
);

CREATE TABLE maximums (
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  amount amount NOT NULL,
  -- The earlier of two equal maximums leads.
  seq bigserial,
  PRIMARY KEY (item_id, user_id)
);
CREATE INDEX ON maximums (user_id);

CREATE TABLE budgets (
  show_id uuid NOT NULL REFERENCES shows ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  amount amount NOT NULL,
  PRIMARY KEY (show_id, user_id)
);
CREATE INDEX ON budgets (user_id);

-- How far each server process has got with the bids that reached it. A close waits for them all.
CREATE TABLE auctioneers (
  id uuid PRIMARY KEY,
  -- The connection that it last reported on, which ends if the process is killed.
  backend integer NOT NULL,
  seen_at instant NOT NULL DEFAULT now(),
  -- When it last reached the database again after being cut off.
  back_at instant,
  -- All that arrived before this is answered, except in the shows that `waiting_since` gives an earlier time.
  answered_until instant NOT NULL,
  waiting_since json NOT NULL
) WITH (fillfactor = 50);
