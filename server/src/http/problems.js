import { STATUS_CODES } from "node:http";
import { isDatabaseUnavailable } from "../db/databaseErrors.js";
import { ApiError, createFieldError } from "./apiError.js";

function toApiError(error) {
  if (error instanceof ApiError) return error;
  // Raised by the router for a path parameter with a malformed percent escape.
  if (error instanceof URIError && error.status === 400) {
    return createFieldError("id", "invalid", "must be percent-encoded UTF-8");
  }
  return new ApiError(isDatabaseUnavailable(error) ? "service_unavailable" : "internal_error");
}

/** Converts any `error` to an RFC 9457 problem, and logs it if the fault is not the client's. */
export function createProblem(error, logger) {
  const { status, code, message, extensions } = toApiError(error);
  if (status >= 500) logger.error({ err: error }, code);
  return { title: STATUS_CODES[status], status, code, detail: message, ...extensions };
}

export function createErrorHandler({ logger }) {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);

    const problem = createProblem(error, logger);
    if (problem.status === 401) response.set("WWW-Authenticate", "Bearer");
    if (problem.retryAfterSeconds) response.set("Retry-After", String(problem.retryAfterSeconds));
    response.status(problem.status).type("application/problem+json").json(problem);
  };
}
