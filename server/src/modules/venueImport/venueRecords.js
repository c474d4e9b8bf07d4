import { find as findTimeZones } from "geo-tz";
import { normalizeLine } from "../../utils/normalizeLine.js";
import { foldText } from "./foldText.js";

/**
 * One row, element or feature of a venue file, before validation.
 *
 * @typedef {object} VenueRecord
 * @property {string} reference Locates the record in the file, such as "line 12" or "way/34".
 * @property {string} [osmId] The OpenStreetMap element, such as "way/34".
 * @property {"courthouse" | "police" | "bar"} [kind]
 * @property {unknown} name
 * @property {unknown} lat
 * @property {unknown} lng
 * @property {boolean} [hasExtraCells] The CSV row is wider than the header, so its cells may have
 *   shifted.
 */

// Equal to the limit of a job's `venueName`, which a venue fills in.
const MAX_NAME_LENGTH = 120;
const DECIMAL_PATTERN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;

/** Parses decimal degrees with a point or a comma. Returns undefined beyond ±`maxDegrees`. */
function parseDegrees(value, maxDegrees) {
  const text = String(value).trim();
  if (!DECIMAL_PATTERN.test(text)) return undefined;

  const degrees = Number(text.replace(",", "."));
  return Math.abs(degrees) <= maxDegrees ? degrees : undefined;
}

/**
 * The zone's polygon is the national border to within metres, territorial waters included.
 * Generalised country outlines put border towns such as Nusaybin abroad.
 */
function isInTurkey({ lat, lng }) {
  return findTimeZones(lat, lng).includes("Europe/Istanbul");
}

function findSkipReason(record, venue) {
  if (record.hasExtraCells) return "more cells than the header";
  if (venue.nameKey === "") return "no name";
  if ([...venue.name].length > MAX_NAME_LENGTH) return `name over ${MAX_NAME_LENGTH} characters`;
  if (!venue.kind) return "unknown kind";
  if (venue.lat === undefined || venue.lng === undefined) return "unreadable number";
  if (!isInTurkey(venue)) return "outside Turkey";
  return undefined;
}

/**
 * Cleans and validates `record`. A result with `skipReason` must not be imported.
 *
 * @param {VenueRecord} record
 */
export function parseVenueRecord(record) {
  const name = typeof record.name === "string" ? normalizeLine(record.name) : "";
  const venue = {
    record,
    osmId: record.osmId ?? null,
    kind: record.kind,
    name,
    nameKey: foldText(name),
    lat: parseDegrees(record.lat, 90),
    lng: parseDegrees(record.lng, 180),
  };
  return { ...venue, skipReason: findSkipReason(record, venue) };
}
