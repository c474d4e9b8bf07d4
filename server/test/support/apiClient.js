import supertest from "supertest";
import { API_OPERATIONS } from "../../src/http/openapi.js";
import { compileValidator } from "../../src/http/schemaValidation.js";

const validatorsBySchema = new Map();

function findOperation(method, url) {
  const [pathname] = url.split("?");
  return API_OPERATIONS.find(
    (operation) =>
      operation.method === method &&
      new RegExp(`^${operation.path.replace(/\{\w+\}/g, "[^/]+")}$`).test(pathname),
  );
}

function assertDocumentedResponse({ operationId, responses }, { status, type, body, text }) {
  const documented = responses[status] ?? (status >= 400 ? responses.default : undefined);
  if (!documented) throw new Error(`${operationId} does not document status ${status}`);
  if (!type.endsWith("json")) {
    if (!documented.content?.["application/json"] && status < 400) return;
    throw new Error(`${operationId} returned status ${status} without JSON: ${text}`);
  }

  const schema = documented.content?.[type]?.schema;
  if (!schema) throw new Error(`${operationId} does not document ${type} for status ${status}`);
  if (!validatorsBySchema.has(schema)) validatorsBySchema.set(schema, compileValidator(schema));
  try {
    validatorsBySchema.get(schema)(structuredClone(body));
  } catch (error) {
    const errors = error.extensions.errors.map(({ field, message }) => `${field} ${message}`);
    throw new Error(`The response of ${operationId} violates its schema:\n${errors.join("\n")}`);
  }
}

/**
 * Returns `get`, `post`, `put` and `delete`, each `(path, body?) => supertest.Test`. Awaiting the
 * test rejects if the response does not match openapi.yaml.
 */
export function createApiClient(serverUrl, token) {
  const createMethod = (method) => (path, body) => {
    const request = supertest(serverUrl)[method](path);
    if (token) request.auth(token, { type: "bearer" });
    if (body !== undefined) request.send(body);

    const operation = findOperation(method, path);
    if (operation) request.expect((response) => assertDocumentedResponse(operation, response));
    return request;
  };

  return {
    get: createMethod("get"),
    post: createMethod("post"),
    put: createMethod("put"),
    delete: createMethod("delete"),
  };
}
