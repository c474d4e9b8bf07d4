import { readFileSync } from "node:fs";
import { createFieldError } from "../../http/apiError.js";

const DATA_FILE = new URL("../../../data/provinces.json", import.meta.url);
const SECOND_BAR_CITIES = ["Ankara", "İstanbul"];
const { compare } = new Intl.Collator("tr");

export function hasSecondBar(city) {
  return SECOND_BAR_CITIES.includes(city);
}

/** The 81 provinces and their districts, both in Turkish alphabetical order. */
export const PROVINCES = JSON.parse(readFileSync(DATA_FILE, "utf8"))
  .map((province) => ({
    ...province,
    hasSecondBar: hasSecondBar(province.name),
    districts: province.districts.toSorted(compare),
  }))
  .sort((first, second) => compare(first.name, second.name));

const DISTRICTS_BY_CITY = new Map(PROVINCES.map(({ name, districts }) => [name, districts]));

/** Throws `validation_failed` for `field` unless `city` is the name of a province. */
export function assertCity(field, city) {
  if (!DISTRICTS_BY_CITY.has(city)) {
    throw createFieldError(field, "invalid", "must be a province name from GET /provinces");
  }
}

/** Throws `validation_failed` for `field` unless `district` belongs to `city`. */
export function assertDistrict(field, city, district) {
  if (!DISTRICTS_BY_CITY.get(city)?.includes(district)) {
    throw createFieldError(field, "invalid", `must be a district of city "${city}"`);
  }
}
