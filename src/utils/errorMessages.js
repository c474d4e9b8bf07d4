/**
 * The API's problem body, or one of the client's own codes: `needs_connection`, `timeout` and
 * `unexpected_response`.
 *
 * @typedef {Partial<import("@/generated/api").components["schemas"]["Problem"]>} RequestError
 */

const CONNECTION_ERROR_CODES = ["needs_connection", "timeout"];

/** Returns whether the request of `error` ended without a response. */
export function isConnectionError(error) {
  return CONNECTION_ERROR_CODES.includes(error?.code);
}

function getRateLimitMessage(retryAfterSeconds, t) {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount <= 60
    ? t("errors.retryInMinutes", { count: minuteCount })
    : t("errors.retryInHours", { count: Math.ceil(minuteCount / 60) });
}

/**
 * Returns the display text for `error`. An unknown or missing code gets a general message.
 *
 * @param {RequestError} error
 */
export function getErrorMessage(error, t) {
  if (error?.code === "rate_limited" && error.retryAfterSeconds) {
    return getRateLimitMessage(error.retryAfterSeconds, t);
  }
  return t([`errors.codes.${error?.code}`, "errors.unknown"]);
}
