-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL,
  job_id uuid NOT NULL REFERENCES jobs,
  -- NULL when the server acted.
  actor_id uuid REFERENCES users,
  data jsonb NOT NULL DEFAULT '{}',
  read_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON notifications (user_id, sequence_number);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
