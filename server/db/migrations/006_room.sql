-- Up Migration

ALTER TABLE shows ADD COLUMN host_left_at instant;

CREATE TABLE chat_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  show_id uuid NOT NULL REFERENCES shows ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  text text NOT NULL CHECK (char_length(text) <= 300),
  created_at instant NOT NULL DEFAULT now(),
  removed boolean NOT NULL DEFAULT false,
  -- Drawn when the message is posted and again when it is removed, so one cursor follows both.
  seq bigserial
);
CREATE INDEX ON chat_messages (show_id, seq);
CREATE INDEX ON chat_messages (user_id);

CREATE TABLE mutes (
  show_id uuid NOT NULL REFERENCES shows ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (show_id, user_id)
);

-- Who is in a room on each process. A process that stops renewing its rows is taken for dead.
CREATE UNLOGGED TABLE presence (
  show_id uuid NOT NULL,
  process_id uuid NOT NULL,
  user_ids uuid[] NOT NULL,
  seen_at instant NOT NULL DEFAULT now(),
  PRIMARY KEY (show_id, process_id)
);
