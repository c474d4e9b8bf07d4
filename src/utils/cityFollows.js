import { compareTurkish, matchesSearch } from "@/utils/turkishText";

/** Returns `follows` without `city`, or with it and no filters. */
export function toggleCity(follows, city) {
  return follows.some((follow) => follow.city === city)
    ? follows.filter((follow) => follow.city !== city)
    : [...follows, { city, districts: [], types: [] }];
}

function serializeFollows(follows) {
  const lines = follows.map(({ city, districts, types }) =>
    JSON.stringify([city, [...districts].sort(), [...types].sort()]),
  );
  return lines.sort().join();
}

/** Compares two lists of follows, ignoring the order of cities, districts and types. */
export function areFollowsEqual(first, second) {
  return serializeFollows(first) === serializeFollows(second);
}

export function listCityNames(follows) {
  return follows.map((follow) => follow.city).sort(compareTurkish);
}

function createSectionRows(section, cities) {
  if (cities.length === 0) return [];
  return [{ id: section, section }, ...cities.map((city) => ({ id: city, city }))];
}

/**
 * Returns the heading and city rows that match `searchText`. They are grouped by `savedFollows`,
 * not by the unsaved choice, so that a row does not move when it is pressed.
 */
export function buildProvinceRows({ provinces, savedFollows, searchText }) {
  const savedCities = new Set(savedFollows.map((follow) => follow.city));
  const cities = provinces
    .map((province) => province.name)
    .filter((city) => matchesSearch(city, searchText))
    .sort(compareTurkish);
  const followedCities = cities.filter((city) => savedCities.has(city));
  const otherCities = cities.filter((city) => !savedCities.has(city));

  return [
    ...createSectionRows("following", followedCities),
    ...createSectionRows(savedCities.size > 0 ? "other" : "all", otherCities),
  ];
}
