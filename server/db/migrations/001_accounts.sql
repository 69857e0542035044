-- Up Migration

-- Milliseconds, as in JavaScript, so that a time survives a trip through a cursor.
CREATE DOMAIN instant AS timestamptz(3);
CREATE DOMAIN currency_code AS text CHECK (VALUE ~ '^[A-Z]{3}$');
-- numeric(p, s) would round in silence. This keeps the decimals it is given, and NaN fails the upper bound.
CREATE DOMAIN amount AS numeric CHECK (VALUE > 0 AND VALUE <= 999999999 AND scale(VALUE) <= 3);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject text UNIQUE,
  -- A keyed hash of auth_subject. A deleted account keeps it only while a report about it is open.
  identifier_hash bytea,
  display_name text CHECK (char_length(display_name) BETWEEN 2 AND 40),
  -- The name in the one spelling that search compares.
  folded_name text NOT NULL DEFAULT '',
  phone text,
  contact_email text,
  locale text NOT NULL DEFAULT 'en' CHECK (locale IN ('en', 'ar')),
  currency currency_code NOT NULL DEFAULT 'KWD',
  alerts jsonb NOT NULL DEFAULT '{"reminders": true, "following": true, "wins": true, "lots": true}',
  muted_words text[] NOT NULL DEFAULT '{}',
  is_seller boolean NOT NULL DEFAULT false,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  rating_avg float8 GENERATED ALWAYS AS (round(rating_sum::numeric / greatest(rating_count, 1), 2)) STORED,
  purchase_count integer NOT NULL DEFAULT 0,
  created_at instant NOT NULL DEFAULT now(),
  suspended_at instant,
  deleted_at instant,
  CONSTRAINT deleted_users_keep_no_contact
    CHECK (deleted_at IS NULL OR num_nonnulls(auth_subject, phone, contact_email) = 0)
);
CREATE INDEX ON users (identifier_hash);

CREATE TABLE sign_in_codes (
  identifier_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  sent_at instant NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  used_at instant NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

-- In the shape that rate-limiter-flexible reads.
CREATE TABLE quotas (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Where Socket.IO's PostgreSQL adapter leaves a message too large for NOTIFY.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea
);
