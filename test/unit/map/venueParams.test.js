import * as fc from "fast-check";

import { buildViewportParams, formatNear } from "@/app/map/venueParams";
import { ZOOM_LEVELS } from "@/styles/mapAppearance";

const WINDOW_SIZE = { width: 390, height: 844 };
const POSITION = { lat: 39.93512, lng: 32.85434 };

test("rounds the near parameter to two decimals", () => {
  expect(formatNear(POSITION)).toBe("32.85,39.94");
});

test("widens the closest viewport to a cell of 0.01 degrees", () => {
  const params = buildViewportParams({ center: POSITION, zoom: ZOOM_LEVELS.building }, WINDOW_SIZE);

  expect(params.bbox).toBe("32.85,39.93,32.86,39.94");
});

test.each([
  [ZOOM_LEVELS.district, false],
  [ZOOM_LEVELS.venue, true],
])("at zoom %d, sets includeUsers to %s", (zoom, includeUsers) => {
  expect(buildViewportParams({ center: POSITION, zoom }, WINDOW_SIZE)).toMatchObject({
    includeUsers,
  });
});

test("builds a valid bbox around any camera", () => {
  const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });
  const cameras = fc.record({
    center: fc.record({ lat: generateNumber(-80, 80), lng: generateNumber(-179, 179) }),
    zoom: generateNumber(ZOOM_LEVELS.country, ZOOM_LEVELS.building),
  });

  fc.assert(
    fc.property(cameras, (camera) => {
      const { lat, lng } = camera.center;
      const [west, south, east, north] = buildViewportParams(camera, WINDOW_SIZE)
        .bbox.split(",")
        .map(Number);

      expect(-180 <= west && west < lng && lng < east && east <= 180).toBe(true);
      expect(-90 <= south && south < lat && lat < north && north <= 90).toBe(true);
    }),
  );
});
