-- Up Migration

CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  first_member_id uuid NOT NULL REFERENCES users,
  second_member_id uuid NOT NULL REFERENCES users,
  -- NULL for a thread that started from the map.
  job_id uuid REFERENCES jobs,
  venue_name text,
  last_sequence integer NOT NULL DEFAULT 0,
  last_at timestamptz NOT NULL,
  UNIQUE NULLS NOT DISTINCT (first_member_id, second_member_id, job_id),
  CHECK (first_member_id < second_member_id)
);

CREATE INDEX ON threads (first_member_id, last_at, id);
CREATE INDEX ON threads (second_member_id, last_at, id);

CREATE TABLE thread_reads (
  thread_id uuid NOT NULL REFERENCES threads,
  user_id uuid NOT NULL REFERENCES users,
  read_sequence integer NOT NULL DEFAULT 0,
  PRIMARY KEY (thread_id, user_id)
);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads,
  sequence integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  client_message_id text NOT NULL,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 1000),
  sent_at timestamptz NOT NULL,
  UNIQUE (thread_id, sequence),
  UNIQUE (thread_id, sender_id, client_message_id)
);
