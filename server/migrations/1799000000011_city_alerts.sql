-- Up Migration

-- The user's preference. A push also needs the cityAlerts entitlement.
ALTER TABLE users ADD COLUMN city_alerts_enabled boolean NOT NULL DEFAULT true;

CREATE TABLE city_follows (
  user_id uuid NOT NULL REFERENCES users,
  city text NOT NULL,
  -- An empty array matches every district or job type.
  districts text[] NOT NULL DEFAULT '{}',
  types text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, city)
);

CREATE INDEX ON city_follows (city, user_id);

-- Serves the city feed.
CREATE INDEX ON jobs (city, created_at, id) WHERE status = 'open';
