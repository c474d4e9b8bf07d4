import { isExists } from "date-fns/isExists";

// Stricter than the JSON Schema formats, which accept values that PostgreSQL or Date rejects: a
// "urn:uuid:" prefix, year 0000, second 60 and offsets beyond 15 hours. Ids are lower case only,
// so that two equal ids are also equal strings.
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE_PATTERN = /^([12]\d{3})-(\d\d)-(\d\d)$/;
const TIME_PATTERN = /^T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
const DATE_LENGTH = "YYYY-MM-DD".length;

export function isUuid(text) {
  return UUID_PATTERN.test(text);
}

export function isDate(text) {
  const match = DATE_PATTERN.exec(text);
  if (!match) return false;

  const [year, month, day] = match.slice(1).map(Number);
  return isExists(year, month - 1, day);
}

export function isDateTime(text) {
  return isDate(text.slice(0, DATE_LENGTH)) && TIME_PATTERN.test(text.slice(DATE_LENGTH));
}
