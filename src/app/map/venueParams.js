import { ZOOM_LEVELS } from "@/styles/mapAppearance";
import { offsetPoint } from "@/utils/geography";

// Requests reveal the user's position to at most 0.01°, about 1 km.
const COORDINATE_DECIMAL_COUNT = 2;
const MIN_GRID_STEP_DEGREES = 0.01;
const VIEWPORT_VENUE_LIMIT = 150;

function formatDegrees(values) {
  return values.map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(",");
}

/** Returns the `near` parameter for `point`. The caller sorts the response by exact distance. */
export function formatNear({ lat, lng }) {
  return formatDegrees([lng, lat]);
}

/**
 * Returns the request parameters for the pins of a `width` × `height` map. The bounds are widened
 * to a grid, so a short pan needs no new request.
 *
 * @param {import("@/utils/geography").Camera} camera
 */
export function buildViewportParams({ center, zoom }, { width, height }) {
  const southWest = offsetPoint(center, { x: -width / 2, y: height / 2 }, zoom);
  const northEast = offsetPoint(center, { x: width / 2, y: -height / 2 }, zoom);
  const step = MIN_GRID_STEP_DEGREES * 2 ** Math.max(ZOOM_LEVELS.district - Math.floor(zoom), 0);
  const roundDown = (degrees, limit) => Math.max(Math.floor(degrees / step) * step, limit);
  const roundUp = (degrees, limit) => Math.min(Math.ceil(degrees / step) * step, limit);

  return {
    bbox: formatDegrees([
      roundDown(southWest.lng, -180),
      roundDown(southWest.lat, -90),
      roundUp(northEast.lng, 180),
      roundUp(northEast.lat, 90),
    ]),
    includeUsers: isVenueZoom(zoom),
    limit: VIEWPORT_VENUE_LIMIT,
  };
}

/** Returns whether a map at `zoom` is close enough to show the users at each venue. */
export function isVenueZoom(zoom) {
  return Math.round(zoom) >= ZOOM_LEVELS.venue;
}
