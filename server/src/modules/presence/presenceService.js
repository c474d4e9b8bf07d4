import { addHours } from "date-fns/addHours";
import { ApiError } from "../../http/apiError.js";
import { getDistanceMeters } from "../venues/distance.js";
import { getVenue } from "../venues/venueQueries.js";
import { upsertPresence } from "./presenceQueries.js";

const MAX_DISTANCE_METERS = 500;

/**
 * Makes `user` visible at `venueId`. `lat` and `lng` serve only the distance check.
 *
 * @throws {ApiError} `too_far_from_venue`, with `distanceMeters`, beyond 500 m.
 */
export async function startPresence({ pool, clock }, { user, venueId, lat, lng, durationHours }) {
  const venue = await getVenue(pool, venueId);
  const distanceMeters = Math.round(getDistanceMeters({ lat, lng }, venue));
  if (distanceMeters > MAX_DISTANCE_METERS) {
    throw new ApiError("too_far_from_venue", { distanceMeters });
  }

  const expiresAt = addHours(clock.now(), durationHours);
  return upsertPresence(pool, { userId: user.id, sessionId: user.sessionId, venue, expiresAt });
}
