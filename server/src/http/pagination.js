import { createFieldError } from "./apiError.js";
import { isDateTime, isUuid } from "./formats.js";

const MAX_INTEGER = 2 ** 31 - 1;

const VALUE_PREDICATES = {
  timestamp: (value) => typeof value === "string" && isDateTime(value),
  uuid: (value) => typeof value === "string" && isUuid(value),
  integer: (value) => Number.isInteger(value) && Math.abs(value) <= MAX_INTEGER,
};

function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString("base64url");
}

function parseCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, "base64url").toString());
  } catch {
    return undefined;
  }
}

/**
 * Returns the sort key values in `cursor`, or undefined for the first page.
 *
 * @param {string | undefined} cursor
 * @param {("timestamp" | "uuid" | "integer")[]} types A timestamp is returned as an ISO string.
 * @throws {import("./apiError.js").ApiError} `validation_failed` if `cursor` does not match `types`.
 */
export function decodeCursor(cursor, types) {
  if (cursor === undefined) return undefined;

  const values = parseCursor(cursor);
  const isValid =
    Array.isArray(values) &&
    values.length === types.length &&
    types.every((type, index) => VALUE_PREDICATES[type](values[index]));
  if (!isValid) throw createFieldError("cursor", "invalid", "must be a nextCursor of this list");
  return values;
}

/**
 * Builds a list response from a query for `limit + 1` rows; the extra row shows that more follow.
 *
 * @param {(row: object) => unknown[]} getCursorValues Returns a row's sort key values.
 */
export function createPage(rows, limit, getCursorValues) {
  if (rows.length <= limit) return { items: rows, nextCursor: null };

  const items = rows.slice(0, limit);
  return { items, nextCursor: encodeCursor(getCursorValues(items.at(-1))) };
}
