// SQLSTATE classes 08 (connection exception), 53 (insufficient resources) and 57 (operator
// intervention), and 25006, a write on a standby during a failover.
const UNAVAILABLE_SQLSTATE = /^(08...|53...|57...|25006)$/;

const NETWORK_ERROR_CODES = new Set([
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
]);

// pg raises these without a code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when|Client .+ is not queryable)/;

/** Tells whether `error` means that the database cannot serve now, whatever the statement. */
export function isDatabaseUnavailable(error) {
  return (
    error.severity === "FATAL" ||
    UNAVAILABLE_SQLSTATE.test(error.code) ||
    NETWORK_ERROR_CODES.has(error.code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}
