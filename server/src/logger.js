import pino from "pino";

// Other properties can hold users' data: the `detail` of a pg error quotes the failing row.
function serializeError(error) {
  return {
    type: error.name,
    message: error.message,
    code: error.code,
    constraint: error.constraint,
    stack: error.stack,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Creates a JSON logger that writes to `destination`, or to standard output without one. */
export function createLogger({ logLevel }, destination) {
  return pino({ level: logLevel, serializers: { err: serializeError } }, destination);
}
