import sql from "sql-template-tag";
import { queryRow } from "../../src/db/query.js";
import { clock, pool } from "./testServer.js";

const METERS_PER_DEGREE_OF_LATITUDE = 111_195.08;

/** Creates a venue, by default a courthouse in Ankara. */
export function createVenue(overrides = {}) {
  const { kind = "courthouse", name = "Ankara Adliyesi", lat = 39.931, lng = 32.8541 } = overrides;
  return queryRow(
    pool,
    sql`
      INSERT INTO venues (kind, name, lat, lng, fetched_at)
      VALUES (${kind}, ${name}, ${lat}, ${lng}, ${clock.now()})
      RETURNING id, kind, name, lat, lng`,
  );
}

/** Returns the point `meters` north of the given one. */
function moveNorth({ lat, lng }, meters) {
  return { lat: lat + meters / METERS_PER_DEGREE_OF_LATITUDE, lng };
}

export function buildPresenceInput(venue, { distanceMeters = 0, durationHours = 2 } = {}) {
  return { venueId: venue.id, ...moveNorth(venue, distanceMeters), durationHours };
}

/** Makes `user` present at `venue` and returns the presence. */
export async function startPresence(user, venue, options) {
  const response = await user.post("/presence", buildPresenceInput(venue, options)).expect(201);
  return response.body;
}
