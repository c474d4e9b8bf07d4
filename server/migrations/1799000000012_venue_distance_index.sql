-- Up Migration

-- The Mercator projection has the same scale in every direction at any one point, so within one
-- country its planar distances sort as great-circle distances do.
CREATE FUNCTION project_to_mercator(lat double precision, lng double precision) RETURNS point
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN point(radians(lng), asinh(tan(radians(lat))));

CREATE INDEX ON venues USING gist (project_to_mercator(lat, lng));
