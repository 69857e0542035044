-- Up Migration

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at instant NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);

-- A case gathers the reports about one target until an operator acts on it.
CREATE TABLE cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_type text NOT NULL CHECK (target_type IN ('user', 'message', 'show')),
  target_id uuid NOT NULL,
  subject_id uuid NOT NULL REFERENCES users,
  opened_at instant NOT NULL,
  closed_at instant
);
CREATE UNIQUE INDEX one_open_case_per_target ON cases (target_type, target_id) WHERE closed_at IS NULL;
CREATE INDEX ON cases (opened_at, id) WHERE closed_at IS NULL;
CREATE INDEX ON cases (subject_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL REFERENCES cases,
  reporter_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 500),
  -- The content as it was when reported.
  snapshot jsonb NOT NULL,
  created_at instant NOT NULL
);
CREATE INDEX ON reports (case_id, created_at);

-- Keyed by a hash of the sign-in identifier, so that it outlives the account.
CREATE TABLE suspensions (
  identifier_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  reason text NOT NULL,
  created_at instant NOT NULL
);
CREATE INDEX ON suspensions (created_at, user_id);

CREATE TABLE operator_acts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  operator_id uuid NOT NULL REFERENCES users,
  subject_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  reason text,
  created_at instant NOT NULL
);
CREATE INDEX ON operator_acts (created_at, id);
