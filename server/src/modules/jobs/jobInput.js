import { createFieldError } from "../../http/apiError.js";
import { assertCity, assertDistrict } from "../provinces/provinces.js";
import { findVenuePoint } from "./jobQueries.js";

export function createPastStartError() {
  return createFieldError("startAt", "not_in_future", "must be in the future");
}

/** Checks the city, district and venue of a `JobInput`, and normalizes it. */
export async function parseJobInput(database, input) {
  const { type, city, district, venueId = null, durationMin, feeKurus } = input;
  assertCity("city", city);
  assertDistrict("district", city, district);

  const linkedVenuePoint = venueId && (await findVenuePoint(database, venueId));
  if (venueId && !linkedVenuePoint) {
    throw createFieldError("venueId", "invalid", "must be the id of a venue");
  }

  return {
    type,
    title: input.title.trim(),
    description: input.description?.trim() ?? "",
    city,
    district,
    venueName: input.venueName.trim(),
    venueId,
    venuePoint: input.venuePoint ?? linkedVenuePoint,
    startAt: new Date(input.startAt),
    durationMin,
    feeKurus,
  };
}
