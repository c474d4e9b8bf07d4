import { getDistanceMeters } from "../venues/distance.js";
import { foldText } from "./foldText.js";

// OpenStreetMap often has one building twice, as a node and as a way.
const DUPLICATE_RADIUS_METERS = 100;
// How far a later file can move a venue that has no OpenStreetMap id.
const UPDATE_RADIUS_METERS = 500;
// A band is 1.1 km high, so both radii stay within the adjacent bands.
const BANDS_PER_DEGREE = 100;

/** Finds venues by OpenStreetMap id, or by kind and name within `radiusMeters`. */
function createVenueIndex(radiusMeters) {
  const venuesByOsmId = new Map();
  const venuesByKey = new Map();

  function getKey({ kind, nameKey, lat }, bandOffset) {
    return `${kind}:${nameKey}:${Math.floor(lat * BANDS_PER_DEGREE) + bandOffset}`;
  }

  return {
    addVenue(venue) {
      const key = getKey(venue, 0);
      if (!venuesByKey.has(key)) venuesByKey.set(key, []);
      venuesByKey.get(key).push(venue);
      if (venue.osmId) venuesByOsmId.set(venue.osmId, venue);
    },

    /** A lower `cost` is a better match; an equal OpenStreetMap id is the best. */
    findMatches(venue) {
      if (venuesByOsmId.has(venue.osmId)) {
        return [{ venue, match: venuesByOsmId.get(venue.osmId), cost: -1 }];
      }
      return [-1, 0, 1]
        .flatMap((bandOffset) => venuesByKey.get(getKey(venue, bandOffset)) ?? [])
        .map((match) => ({ venue, match, cost: getDistanceMeters(venue, match) }))
        .filter(({ cost }) => cost <= radiusMeters);
    },
  };
}

/** Returns `venues` with `skipReason` set on each one that repeats an earlier one. */
export function markDuplicates(venues) {
  const index = createVenueIndex(DUPLICATE_RADIUS_METERS);
  return venues.map((venue) => {
    if (venue.skipReason) return venue;
    if (index.findMatches(venue).length > 0) return { ...venue, skipReason: "duplicate" };
    index.addVenue(venue);
    return venue;
  });
}

/**
 * Pairs `venues` with `storedVenues` one to one, best matches first, so that neighbours with the
 * same name keep their own rows whatever their order in the file.
 *
 * @returns {Map<object, object>} The stored venue of each venue that has one.
 */
export function matchStoredVenues(venues, storedVenues) {
  const index = createVenueIndex(UPDATE_RADIUS_METERS);
  for (const stored of storedVenues) index.addVenue({ ...stored, nameKey: foldText(stored.name) });

  const pairs = venues.flatMap(index.findMatches).sort((first, second) => first.cost - second.cost);
  const matches = new Map();
  const matchedIds = new Set();
  for (const { venue, match } of pairs) {
    if (matches.has(venue) || matchedIds.has(match.id)) continue;
    matches.set(venue, match);
    matchedIds.add(match.id);
  }
  return matches;
}
