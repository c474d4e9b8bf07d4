-- Up Migration

CREATE TABLE jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (
    type IN ('hearing', 'police_statement', 'file_review', 'filing', 'enforcement_office', 'other')
  ),
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  description text NOT NULL CHECK (char_length(description) <= 1000),
  city text NOT NULL,
  district text NOT NULL,
  venue_name text NOT NULL,
  venue_id uuid REFERENCES venues ON DELETE SET NULL,
  venue_lat double precision,
  venue_lng double precision,
  start_at timestamptz NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min BETWEEN 1 AND 1440),
  fee_kurus integer NOT NULL CHECK (fee_kurus BETWEEN 0 AND 10000000),
  status text NOT NULL DEFAULT 'open' CHECK (
    status IN ('open', 'assigned', 'done_claimed', 'completed', 'cancelled')
  ),
  assignee_id uuid REFERENCES users,
  -- When an open job leaves the search results and refuses applications.
  expires_at timestamptz NOT NULL,
  -- Deadlines for the sweeps. Each is NULL when nothing is due.
  reminder_at timestamptz,
  completion_warning_at timestamptz,
  auto_complete_at timestamptz,
  -- When the job was completed or cancelled.
  closed_at timestamptz,
  idempotency_key text,
  request_hash bytea,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  search_vector tsvector GENERATED ALWAYS AS (
    build_search_vector(title || ' ' || description || ' ' || venue_name || ' ' || district || ' ' || city)
  ) STORED,
  CHECK ((assignee_id IS NOT NULL) = (status IN ('assigned', 'done_claimed', 'completed'))),
  CHECK (assignee_id <> owner_id),
  CHECK ((auto_complete_at IS NOT NULL) = (status = 'done_claimed')),
  CHECK ((closed_at IS NOT NULL) = (status IN ('completed', 'cancelled'))),
  CHECK ((venue_lat IS NULL) = (venue_lng IS NULL))
);

CREATE UNIQUE INDEX ON jobs (owner_id, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX ON jobs (owner_id, start_at, id);
CREATE INDEX ON jobs (assignee_id, start_at, id) WHERE assignee_id IS NOT NULL;
CREATE INDEX ON jobs (start_at, id) WHERE status = 'open';
CREATE INDEX ON jobs (city, start_at, id) WHERE status = 'open';
CREATE INDEX ON jobs (city, district, start_at, id) WHERE status = 'open';
CREATE INDEX ON jobs (venue_id, start_at, id) WHERE status = 'open' AND venue_id IS NOT NULL;
CREATE INDEX ON jobs USING gin (search_vector) WHERE status = 'open';
CREATE INDEX ON jobs (reminder_at) WHERE reminder_at IS NOT NULL;
CREATE INDEX ON jobs (completion_warning_at) WHERE completion_warning_at IS NOT NULL;
CREATE INDEX ON jobs (auto_complete_at) WHERE auto_complete_at IS NOT NULL;

CREATE TABLE applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  job_id uuid NOT NULL REFERENCES jobs,
  applicant_id uuid NOT NULL REFERENCES users,
  message text NOT NULL CHECK (char_length(message) <= 300),
  status text NOT NULL DEFAULT 'pending' CHECK (
    status IN ('pending', 'accepted', 'rejected', 'withdrawn')
  ),
  created_at timestamptz NOT NULL,
  UNIQUE (applicant_id, job_id)
);

CREATE INDEX ON applications (job_id, status, created_at, id);
CREATE UNIQUE INDEX ON applications (job_id) WHERE status = 'accepted';

-- One row for each period in which one assignee holds a job. Completion does not end it.
CREATE TABLE assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders the assignments of a job.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL REFERENCES jobs,
  owner_id uuid NOT NULL REFERENCES users,
  assignee_id uuid NOT NULL REFERENCES users,
  fee_kurus integer NOT NULL,
  created_at timestamptz NOT NULL,
  acknowledged_at timestamptz,
  checked_in_at timestamptz,
  certificate_filed_at timestamptz,
  done_claimed_at timestamptz,
  report_summary text NOT NULL DEFAULT '',
  next_hearing_at timestamptz,
  expenses_kurus integer NOT NULL DEFAULT 0 CHECK (expenses_kurus BETWEEN 0 AND 10000000),
  completion_rejection_note text,
  paid_at timestamptz,
  received_at timestamptz,
  ended_at timestamptz
);

CREATE UNIQUE INDEX ON assignments (job_id) WHERE ended_at IS NULL;
CREATE INDEX ON assignments (job_id, sequence_number);
CREATE INDEX ON assignments (assignee_id, ended_at) WHERE ended_at IS NOT NULL;
CREATE INDEX ON assignments (assignee_id, done_claimed_at, id);
CREATE INDEX ON assignments (owner_id, done_claimed_at, id);

CREATE TABLE job_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL REFERENCES jobs,
  assignment_id uuid REFERENCES assignments,
  action text NOT NULL,
  -- NULL when the server acted.
  actor_id uuid REFERENCES users,
  reason text,
  note text,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON job_events (job_id, sequence_number);

CREATE FUNCTION count_completed_job() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Locks in id order, so two users who complete each other's jobs at once cannot deadlock.
  PERFORM FROM users WHERE id IN (NEW.owner_id, NEW.assignee_id) ORDER BY id FOR NO KEY UPDATE;
  UPDATE users SET given_job_count = given_job_count + 1 WHERE id = NEW.owner_id;
  UPDATE users SET taken_job_count = taken_job_count + 1 WHERE id = NEW.assignee_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_completed_job AFTER UPDATE OF status ON jobs
FOR EACH ROW WHEN (NEW.status = 'completed' AND OLD.status <> 'completed')
EXECUTE FUNCTION count_completed_job();
