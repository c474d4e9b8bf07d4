import { layOutPins } from "@/app/map/pinLayout";
import { ZOOM_LEVELS } from "@/styles/mapAppearance";
import { getDistanceMeters } from "@/utils/geography";

import { buildUserSummary } from "../../fixtures/users";
import { buildVenue } from "../../fixtures/venues";

const presentUsers = Array.from({ length: 6 }, () => buildUserSummary());
const courthouse = buildVenue({ presenceCount: 6, presentUsers });
const station = buildVenue({ kind: "police", lat: courthouse.lat + 0.005 });

test("leaves out the later of two venues whose pins would overlap", () => {
  const pins = layOutPins([courthouse, station], ZOOM_LEVELS.city);

  expect(pins.map((pin) => pin.id)).toEqual([courthouse.id]);
});

test("draws both venues and no users at a zoom that separates them", () => {
  const pins = layOutPins([courthouse, station], ZOOM_LEVELS.district);

  expect(pins.map((pin) => pin.id)).toEqual([courthouse.id, station.id]);
});

test.each([15, 16.37, 19])("draws every present user around the venue at zoom %d", (zoom) => {
  const userPins = layOutPins([courthouse], zoom).filter((pin) => pin.user);

  expect(userPins.map((pin) => pin.user)).toEqual(presentUsers);
  expect(userPins.every((pin) => getDistanceMeters(pin.point, courthouse) < 150)).toBe(true);
});

test("draws at most 80 pins", () => {
  const venues = Array.from({ length: 150 }, (_, index) => buildVenue({ lng: 26 + index / 10 }));

  expect(layOutPins(venues, ZOOM_LEVELS.city)).toHaveLength(80);
});
