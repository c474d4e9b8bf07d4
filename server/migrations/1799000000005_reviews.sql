-- Up Migration

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  job_id uuid NOT NULL REFERENCES jobs,
  author_id uuid NOT NULL REFERENCES users,
  target_id uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text NOT NULL CHECK (char_length(comment) <= 500),
  reported boolean NOT NULL DEFAULT false,
  -- Set by operators. A hidden review is neither listed nor counted.
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (author_id, job_id),
  CHECK (author_id <> target_id)
);

CREATE INDEX ON reviews (target_id, created_at, id);

-- A trigger, because operators hide and delete reviews in SQL.
CREATE FUNCTION update_user_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' AND NOT OLD.hidden THEN
    UPDATE users SET rating_sum = rating_sum - OLD.stars, rating_count = rating_count - 1
    WHERE id = OLD.target_id;
  END IF;
  IF TG_OP <> 'DELETE' AND NOT NEW.hidden THEN
    UPDATE users SET rating_sum = rating_sum + NEW.stars, rating_count = rating_count + 1
    WHERE id = NEW.target_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER update_user_rating AFTER INSERT OR DELETE OR UPDATE OF stars, hidden ON reviews
FOR EACH ROW EXECUTE FUNCTION update_user_rating();
