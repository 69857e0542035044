-- Up Migration

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON device_tokens (user_id);

-- A lot is called once as next and once as open, however often the queue is reordered.
CREATE TABLE called_lots (
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  kind text NOT NULL,
  PRIMARY KEY (item_id, kind)
);

-- What the socket gateway keeps for each phone: the newest alert under each collapse key.
CREATE TABLE held_alerts (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  collapse_key text NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  link text NOT NULL,
  -- Whose name the text holds, if anyone's.
  named_id uuid,
  expires_at instant NOT NULL,
  held_at instant NOT NULL DEFAULT now(),
  received boolean NOT NULL DEFAULT false,
  PRIMARY KEY (session_id, collapse_key)
);
CREATE INDEX ON held_alerts (named_id);
