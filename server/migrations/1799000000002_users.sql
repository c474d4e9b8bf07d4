-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  language text NOT NULL DEFAULT 'tr' CHECK (language IN ('tr', 'en')),
  -- The profile columns are NULL before Profile Setup and after account deletion.
  full_name text,
  bar_city text,
  is_second_bar boolean NOT NULL DEFAULT false,
  bar_registry_no text,
  home_city text,
  phone text,
  office_address text,
  tax_office text,
  tax_number text,
  iban text,
  -- Maintained by the triggers on reviews and jobs.
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  given_job_count integer NOT NULL DEFAULT 0,
  taken_job_count integer NOT NULL DEFAULT 0,
  -- Set by operators.
  verified_at timestamptz,
  suspended_at timestamptz,
  -- The value of suspended_at for which the sweep has released the user's jobs.
  enforced_suspended_at timestamptz,
  deleted_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((email IS NULL) = (deleted_at IS NOT NULL)),
  CHECK (verified_at IS NULL OR bar_registry_no IS NOT NULL)
);

CREATE UNIQUE INDEX users_verified_bar_registry_no_key
ON users (bar_city, is_second_bar, ltrim(bar_registry_no, '0')) WHERE verified_at IS NOT NULL;

CREATE INDEX ON users (id) WHERE suspended_at IS NOT NULL OR deleted_at IS NOT NULL;

-- A trigger, because operators also correct profiles in SQL.
CREATE FUNCTION clear_user_verification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.verified_at = NULL;
  RETURN NEW;
END $$;

CREATE TRIGGER clear_user_verification
BEFORE UPDATE OF full_name, bar_city, is_second_bar, bar_registry_no ON users
FOR EACH ROW WHEN (
  (NEW.full_name, NEW.bar_city, NEW.is_second_bar, NEW.bar_registry_no) IS DISTINCT FROM
  (OLD.full_name, OLD.bar_city, OLD.is_second_bar, OLD.bar_registry_no)
)
EXECUTE FUNCTION clear_user_verification();

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  push_token text UNIQUE,
  push_platform text CHECK (push_platform IN ('ios', 'android')),
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL,
  CHECK ((push_token IS NULL) = (push_platform IS NULL))
);

CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (last_used_at);

CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);

CREATE INDEX ON blocks (blocked_id, blocker_id);

CREATE TABLE abuse_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('review', 'job', 'user', 'message')),
  target_id uuid NOT NULL,
  -- The target itself, or its author.
  reported_user_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  note text NOT NULL CHECK (char_length(note) <= 500),
  created_at timestamptz NOT NULL,
  -- Set by operators.
  resolved_at timestamptz
);

CREATE UNIQUE INDEX ON abuse_reports (reporter_id, target_type, target_id) WHERE resolved_at IS NULL;
CREATE INDEX ON abuse_reports (reporter_id, created_at);
