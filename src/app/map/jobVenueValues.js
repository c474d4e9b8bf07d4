import { getDistanceMeters, sortByDistance } from "@/utils/geography";

/**
 * The venue fields of the job form.
 *
 * @typedef {{ venueName: string, venueId: string | null, venuePoint: object | null }} JobVenueValues
 */

// An outlying district can be nearer to the centre of a neighbouring province than to its own.
const MAX_CENTER_DISTANCE_RATIO = 2;

export const UNLINKED_VALUES = { venueId: null, venuePoint: null };

/** @returns {JobVenueValues} */
export function getVenueValues({ id, name, lat, lng }) {
  return { venueName: name, venueId: id, venuePoint: { lat, lng } };
}

/**
 * Returns `city` if `point` can plausibly be in it, and otherwise the province whose centre is
 * nearest. This is an estimate, because a venue has no province and a province has no boundary.
 */
export function estimateCity(point, city, provinces) {
  if (!point || provinces.length === 0) return city;

  const [nearestProvince] = sortByDistance(provinces, point);
  const maxDistanceMeters = getDistanceMeters(point, nearestProvince) * MAX_CENTER_DISTANCE_RATIO;
  const isPlausible = provinces.some(
    (province) => province.name === city && getDistanceMeters(point, province) <= maxDistanceMeters,
  );
  return isPlausible ? city : nearestProvince.name;
}
