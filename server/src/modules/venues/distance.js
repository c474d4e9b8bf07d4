import { distance } from "@turf/distance";

/** Returns the great-circle distance between two `{ lat, lng }` points. */
export function getDistanceMeters(from, to) {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: "meters" });
}
