-- Up Migration

CREATE TABLE photos (
  url text PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  -- When it was uploaded, or last put in an item or on a cover.
  touched_at instant NOT NULL DEFAULT now()
);
CREATE INDEX ON photos (owner_id);
