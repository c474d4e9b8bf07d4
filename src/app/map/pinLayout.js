import { isVenueZoom } from "@/app/map/venueParams";
import { offsetPoint, projectPoint } from "@/utils/geography";

// Mapbox advises at most about 100 view markers.
const MAX_PIN_COUNT = 80;
const PIN_SIZE = 44;
const COUNT_PIN_WIDTH = 76;
const USER_PIN_OFFSETS = [
  { x: 0, y: -48 },
  { x: 62, y: -24 },
  { x: -62, y: -24 },
  { x: 62, y: 24 },
  { x: -62, y: 24 },
  { x: 0, y: 48 },
];

function createVenuePin(venue) {
  const width = venue.presenceCount > 0 ? COUNT_PIN_WIDTH : PIN_SIZE;
  return { id: venue.id, point: venue, width, venue };
}

function createUserPins(venue, zoom) {
  return (venue.presentUsers ?? []).slice(0, USER_PIN_OFFSETS.length).map((user, index) => ({
    id: user.id,
    point: offsetPoint(venue, USER_PIN_OFFSETS[index], zoom),
    width: PIN_SIZE,
    venue,
    user,
  }));
}

function doPinsOverlap(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < PIN_SIZE
  );
}

/**
 * Returns the pins to draw at `zoom`: one for each venue and, up close, one for each user around
 * it. A pin that would overlap an earlier one is left out, so `venues` must be sorted by priority.
 *
 * @returns {{ id: string, point: object, venue: object, user?: object }[]}
 */
export function layOutPins(venues, zoom) {
  const userPins = isVenueZoom(zoom) ? venues.flatMap((venue) => createUserPins(venue, zoom)) : [];
  const pins = [];

  for (const candidate of [...venues.map(createVenuePin), ...userPins]) {
    const pin = { ...candidate, ...projectPoint(candidate.point, zoom) };
    if (!pins.some((placedPin) => doPinsOverlap(placedPin, pin))) pins.push(pin);
  }
  return pins.slice(0, MAX_PIN_COUNT);
}
