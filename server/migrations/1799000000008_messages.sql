-- Up Migration

CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  first_member_id uuid NOT NULL REFERENCES users,
  second_member_id uuid NOT NULL REFERENCES users,
  -- A thread starts from either a job or a venue on the map.
  job_id uuid REFERENCES jobs,
  venue_name text,
  last_sequence integer NOT NULL DEFAULT 0,
  last_at timestamptz NOT NULL,
  UNIQUE NULLS NOT DISTINCT (first_member_id, second_member_id, job_id),
  CHECK (first_member_id < second_member_id),
  CHECK ((job_id IS NULL) = (venue_name IS NOT NULL))
);

CREATE TABLE thread_members (
  thread_id uuid NOT NULL REFERENCES threads,
  user_id uuid NOT NULL REFERENCES users,
  read_sequence integer NOT NULL DEFAULT 0,
  unread_count integer NOT NULL DEFAULT 0,
  -- The sort key of the user's thread list. NULL until the user opens the thread or it has a message.
  listed_at timestamptz,
  PRIMARY KEY (thread_id, user_id)
);

CREATE INDEX ON thread_members (user_id, listed_at, thread_id);
CREATE INDEX ON thread_members (user_id) WHERE unread_count > 0;

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads,
  -- Counts from 1 without gaps, so a client can detect a missed or reordered event.
  sequence integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  client_message_id text NOT NULL,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 1000),
  sent_at timestamptz NOT NULL,
  UNIQUE (thread_id, sequence),
  UNIQUE (thread_id, sender_id, client_message_id)
);
