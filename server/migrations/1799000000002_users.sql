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
  verified_at timestamptz,
  suspended_at timestamptz,
  deleted_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);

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
