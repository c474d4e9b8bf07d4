import { SphericalMercator } from "@mapbox/sphericalmercator";
import { distance } from "@turf/distance";

/** @typedef {{ lat: number, lng: number }} Point */
/** @typedef {{ center: Point, zoom: number }} Camera */

// Mapbox defines its zoom levels by 512-point tiles.
const mercator = new SphericalMercator({ size: 512 });

export function toCoordinates({ lat, lng }) {
  return [lng, lat];
}

export function toPoint([lng, lat]) {
  return { lat, lng };
}

export function getDistanceMeters(from, to) {
  return distance(toCoordinates(from), toCoordinates(to), { units: "meters" });
}

export function sortByDistance(points, origin) {
  return [...points].sort(
    (first, second) => getDistanceMeters(origin, first) - getDistanceMeters(origin, second),
  );
}

/** Returns the pixel of `point` on a map of the whole world at `zoom`. */
export function projectPoint(point, zoom) {
  const [x, y] = mercator.px(toCoordinates(point), zoom);
  return { x, y };
}

/** Returns the point that a map at `zoom` draws `offset` pixels from `point`. */
export function offsetPoint(point, offset, zoom) {
  const { x, y } = projectPoint(point, zoom);
  return toPoint(mercator.ll([x + offset.x, y + offset.y], zoom));
}

/** Formats `point` to about a metre, in the "lat, lng" form that maps apps accept. */
export function formatPoint({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
