-- Up Migration

CREATE TABLE venues (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The OpenStreetMap element, such as 'way/34'. NULL for a venue from a CSV file.
  osm_id text UNIQUE,
  kind text NOT NULL CHECK (kind IN ('courthouse', 'police', 'bar')),
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  fetched_at timestamptz NOT NULL,
  search_vector tsvector GENERATED ALWAYS AS (build_search_vector(name)) STORED
);

CREATE INDEX ON venues (lat, lng);
CREATE INDEX ON venues USING gin (search_vector);

CREATE TABLE presences (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- Signing out deletes the session, which ends the presence.
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  venue_id uuid NOT NULL REFERENCES venues ON DELETE CASCADE,
  -- The venue's point, never the user's position.
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON presences (venue_id, expires_at, user_id);
CREATE INDEX ON presences (expires_at);
CREATE INDEX ON presences (session_id);
