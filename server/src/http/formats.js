import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

// Stricter than ajv-formats, which accepts values that PostgreSQL or Date rejects: a "urn:uuid:"
// prefix, year 0000, second 60 and offsets beyond 15 hours. Ids are lower case only, so that two
// equal ids are also equal strings.
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE_TIME_PATTERN =
  /^[12]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):\d\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):\d\d)$/;

export function isUuid(text) {
  return UUID_PATTERN.test(text);
}

export function isDateTime(text) {
  if (!DATE_TIME_PATTERN.test(text)) return false;

  // A cursor carries the UTC form, whose year can differ from that of `text`.
  const date = parseISO(text);
  return isValid(date) && DATE_TIME_PATTERN.test(date.toISOString());
}
