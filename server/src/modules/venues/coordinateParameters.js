import { createFieldError } from "../../http/apiError.js";

const isLatitude = (degrees) => Math.abs(degrees) <= 90;
const isLongitude = (degrees) => Math.abs(degrees) <= 180;

/** Returns the comma-separated numbers of `text`, or none unless there are `count` of them. */
function parseNumbers(text, count) {
  const parts = text.split(",");
  return parts.length === count && parts.every((part) => part.trim()) ? parts.map(Number) : [];
}

/** Parses the `bbox` parameter, "west,south,east,north". */
export function parseBounds(text) {
  const [west, south, east, north] = parseNumbers(text, 4);
  const isInRange = [west, east].every(isLongitude) && [south, north].every(isLatitude);
  if (!isInRange || west >= east || south >= north) {
    const message = "must be west,south,east,north in degrees, with west < east and south < north";
    throw createFieldError("bbox", "invalid", message);
  }
  return { west, south, east, north };
}

/** Parses the `near` parameter, "lng,lat". */
export function parseOrigin(text) {
  const [lng, lat] = parseNumbers(text, 2);
  if (!isLongitude(lng) || !isLatitude(lat)) {
    throw createFieldError("near", "invalid", "must be lng,lat in degrees");
  }
  return { lat, lng };
}
