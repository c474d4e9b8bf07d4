import Ajv from "ajv";
import { ApiError } from "./apiError.js";
import { isDateTime, isUuid } from "./formats.js";

const MAX_FIELD_ERRORS = 20;
const SCALAR_TYPES = ["string", "number", "integer"];
const FIELD_ERROR_CODES = {
  required: "required",
  maxLength: "too_long",
  maxItems: "too_long",
  minimum: "out_of_range",
  maximum: "out_of_range",
};

// PostgreSQL rejects NUL, pg silently replaces a lone surrogate, and 1e999 parses as Infinity.
const STORABLE_KEYWORD = {
  keyword: "storable",
  type: ["string", "number"],
  schema: false,
  errors: false,
  error: { message: "must not contain NUL, a lone surrogate or an infinite number" },
  validate: (value) =>
    typeof value === "string"
      ? value.isWellFormed() && !value.includes("\0")
      : Number.isFinite(value),
};

const AJV_OPTIONS = {
  allErrors: true,
  useDefaults: true,
  // OpenAPI schemas have annotations that JSON Schema lacks.
  strict: false,
  formats: { "date-time": isDateTime, uuid: isUuid, binary: true },
  keywords: [STORABLE_KEYWORD],
};
const jsonAjv = new Ajv(AJV_OPTIONS);
const coercingAjv = new Ajv({ ...AJV_OPTIONS, coerceTypes: "array" });

function convertSchemaNode(_key, node) {
  if (SCALAR_TYPES.includes(node?.type)) node.storable = true;
  if (node?.nullable !== true) return node;

  const { nullable, ...schema } = node;
  return { if: { type: "null" }, else: schema };
}

function toFieldError({ instancePath, keyword, params, message }) {
  const segments = instancePath.split("/").slice(1);
  const property = params.missingProperty ?? params.additionalProperty;
  const field = (property === undefined ? segments : [...segments, property]).join(".") || "body";
  const isEmpty = keyword === "minLength" && params.limit === 1;
  return { field, code: isEmpty ? "required" : (FIELD_ERROR_CODES[keyword] ?? "invalid"), message };
}

/**
 * Compiles an OpenAPI `schema` to a function that fills in the defaults of its argument and throws
 * `validation_failed` if the argument is invalid. `coerceTypes` also converts its strings in place.
 */
export function compileValidator(schema, { coerceTypes = false } = {}) {
  const ajv = coerceTypes ? coercingAjv : jsonAjv;
  let validate;

  return (value) => {
    // Compiling every schema in advance would take a quarter of the start-up time.
    validate ??= ajv.compile(JSON.parse(JSON.stringify(schema), convertSchemaNode));
    if (validate(value)) return;

    const errors = validate.errors.filter(({ keyword }) => keyword !== "if");
    throw new ApiError("validation_failed", {
      errors: errors.slice(0, MAX_FIELD_ERRORS).map(toFieldError),
    });
  };
}
