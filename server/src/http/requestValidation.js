import express from "express";
import { ApiError, createFieldError } from "./apiError.js";
import { compileValidator } from "./schemaValidation.js";

const parseJson = express.json({ limit: "100kb" });

function compileParameterValidator(parameters) {
  const schema = {
    type: "object",
    additionalProperties: false,
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
  };
  return compileValidator(schema, { coerceTypes: true });
}

/** Drops empty values and splits the comma-separated ones named in `listNames`. */
function readQuery(request, listNames) {
  const query = {};
  for (const [name, value] of Object.entries(request.query)) {
    if (value !== "") query[name] = listNames.includes(name) ? String(value).split(",") : value;
  }
  return query;
}

/** Validates the path, header and query `parameters`, and coerces the values of `request.query`. */
export function createParameterValidation({ parameters }) {
  const queryParameters = parameters.filter((parameter) => parameter.in === "query");
  const otherParameters = parameters.filter((parameter) => parameter.in !== "query");
  const headerParameters = parameters.filter((parameter) => parameter.in === "header");
  const listNames = queryParameters
    .filter(({ schema }) => schema.type === "array")
    .map(({ name }) => name);
  const validateQuery = compileParameterValidator(queryParameters);
  const validatePathAndHeaders = compileParameterValidator(otherParameters);

  return (request, _response, next) => {
    const headers = headerParameters.map(({ name }) => [name, request.get(name)]);
    validatePathAndHeaders({ ...request.params, ...Object.fromEntries(headers) });

    const query = readQuery(request, listNames);
    validateQuery(query);
    // Express defines `query` as a getter that parses the URL on every access.
    Object.defineProperty(request, "query", { value: query });
    next();
  };
}

function translateParserError({ status }) {
  if (status === 413) {
    const errors = [{ field: "body", code: "too_long", message: "must not exceed 100 kB" }];
    return new ApiError("payload_too_large", { errors });
  }
  if (status === 415) return new ApiError("unsupported_media_type");
  return createFieldError("body", "invalid", "must be a JSON object");
}

function parseJsonBody(request, response, next) {
  parseJson(request, response, (error) => next(error && translateParserError(error)));
}

/** Returns the middleware that parses and validates a JSON body. Routes parse multipart bodies. */
export function createBodyValidation({ requestBody }) {
  const schema = requestBody?.content["application/json"]?.schema;
  if (!schema) return [];

  const validate = compileValidator(schema);

  function validateBody(request, _response, next) {
    if (request.body === undefined) {
      const hasContent = request.get("Content-Length") > 0 || request.get("Transfer-Encoding");
      if (hasContent) throw new ApiError("unsupported_media_type");
      request.body = {};
    }
    validate(request.body);
    next();
  }

  return [parseJsonBody, validateBody];
}
