import { ERROR_CATALOG } from "./errorCatalog.js";

/** An expected refusal. The client receives `code`, and `extensions` as members of the problem. */
export class ApiError extends Error {
  /** @param {keyof typeof ERROR_CATALOG} code */
  constructor(code, extensions = {}, { cause } = {}) {
    super(ERROR_CATALOG[code].detail, { cause });
    this.name = "ApiError";
    this.code = code;
    this.status = ERROR_CATALOG[code].status;
    this.extensions = extensions;
  }
}

/**
 * @param {string} field
 * @param {"required" | "invalid" | "too_long" | "out_of_range" | "not_in_future"} code
 * @param {string} message
 */
export function createFieldError(field, code, message) {
  return new ApiError("validation_failed", { errors: [{ field, code, message }] });
}
