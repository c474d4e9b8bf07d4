import { readFileSync } from "node:fs";
import path from "node:path";

import { Ajv } from "ajv";
import addFormats from "ajv-formats";
import { load as parseYaml } from "js-yaml";

const DOCUMENT_PATH = path.join(__dirname, "../../server/openapi.yaml");
const HTTP_METHODS = ["get", "post", "put", "delete"];

const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));

const documentsByPath = new Map();

function readDocument(filePath) {
  if (!documentsByPath.has(filePath)) {
    documentsByPath.set(filePath, parseYaml(readFileSync(filePath, "utf8")));
  }
  return documentsByPath.get(filePath);
}

/** Replaces each `$ref` in `node`, which is part of the file at `filePath`, with its target. */
function dereference(node, filePath) {
  if (node === null || typeof node !== "object") return node;
  if (Array.isArray(node)) return node.map((item) => dereference(item, filePath));
  if (!node.$ref) {
    return Object.fromEntries(
      Object.entries(node).map(([key, value]) => [key, dereference(value, filePath)]),
    );
  }

  const [relativePath, pointer] = node.$ref.split("#/");
  const targetPath = relativePath ? path.resolve(filePath, "..", relativePath) : filePath;
  const target = pointer.split("/").reduce((parent, key) => parent[key], readDocument(targetPath));
  return dereference(target, targetPath);
}

function assertMatchesSchema(schema, value, description) {
  if (!schema || ajv.validate(schema, value)) return;
  throw new Error(`${description} violates openapi.yaml: ${JSON.stringify(ajv.errors)}`);
}

function getJsonSchema({ content = {} } = {}) {
  return (content["application/json"] ?? content["application/problem+json"])?.schema;
}

function createOperation(method, pathTemplate, { parameters = [], requestBody, responses }) {
  const route = `${method.toUpperCase()} ${pathTemplate}`;

  function assertValidRequest({ query, body }) {
    for (const [name, value] of Object.entries(query)) {
      const parameter = parameters.find((candidate) => candidate.name === name);
      if (!parameter) throw new Error(`${route} has no query parameter "${name}".`);
      assertMatchesSchema(parameter.schema, value, `Query parameter "${name}" of ${route}`);
    }
    if (body !== undefined || requestBody?.required) {
      assertMatchesSchema(getJsonSchema(requestBody), body, `The request body of ${route}`);
    }
  }

  function assertValidResponse({ status, data }) {
    const schema = getJsonSchema(responses[status] ?? responses.default);
    assertMatchesSchema(schema, data, `The ${status} response of ${route}`);
  }

  return {
    route,
    method,
    pathPattern: new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`),
    successStatus: Number(Object.keys(responses)[0]),
    assertValidRequest,
    assertValidResponse,
  };
}

const { paths } = dereference(readDocument(DOCUMENT_PATH), DOCUMENT_PATH);

/** The operations of the OpenAPI document, with their validators. */
export const operations = Object.entries(paths).flatMap(([pathTemplate, pathItem]) =>
  HTTP_METHODS.filter((method) => pathItem[method]).map((method) =>
    createOperation(method, pathTemplate, pathItem[method]),
  ),
);
