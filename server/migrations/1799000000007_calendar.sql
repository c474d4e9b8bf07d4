-- Up Migration

CREATE TABLE calendar_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  job_id uuid NOT NULL REFERENCES jobs,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
  idempotency_key text,
  updated_at timestamptz NOT NULL,
  UNIQUE (user_id, job_id, idempotency_key)
);

CREATE TABLE alarms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  job_id uuid NOT NULL REFERENCES jobs,
  minutes_before integer NOT NULL CHECK (minutes_before >= 0),
  UNIQUE (job_id, user_id, minutes_before)
);

CREATE INDEX ON alarms (user_id);
