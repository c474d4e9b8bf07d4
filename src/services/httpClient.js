import { create } from "axios";

export const REQUEST_TIMEOUT_MS = 15_000;

/** Creates the axios client for the API at `baseURL`. `adapter` replaces the network transport. */
export function createHttpClient({ baseURL, adapter }) {
  return create({
    baseURL,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    // Reports a timeout as ETIMEDOUT, which distinguishes it from an aborted connection.
    transitional: { clarifyTimeoutError: true },
  });
}
