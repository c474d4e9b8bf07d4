-- Up Migration

CREATE TABLE case_details (
  job_id uuid PRIMARY KEY REFERENCES jobs,
  court text NOT NULL,
  file_number text NOT NULL,
  represented_side text NOT NULL,
  instructions text NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE TABLE attachments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  assignment_id uuid NOT NULL REFERENCES assignments,
  uploader_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('document', 'certificate', 'hearing_record')),
  file_name text NOT NULL,
  content_type text NOT NULL,
  content bytea NOT NULL,
  content_hash bytea NOT NULL,
  created_at timestamptz NOT NULL,
  -- A retried upload finds the row of the first attempt.
  UNIQUE (assignment_id, uploader_id, kind, file_name, content_hash)
);

-- The accepted formats are already compressed.
ALTER TABLE attachments ALTER COLUMN content SET STORAGE EXTERNAL;
