import { fileURLToPath } from "node:url";
import { dereference } from "@apidevtools/json-schema-ref-parser";

const HTTP_METHODS = ["get", "post", "put", "patch", "delete"];

/** openapi.yaml and the files that it refers to, with every `$ref` resolved. */
export const API_DOCUMENT = await dereference(
  fileURLToPath(new URL("../../openapi.yaml", import.meta.url)),
);

/**
 * Every operation with its `path`, `method` and all of its `parameters`. Literal paths come before
 * templated ones, which is the order in which OpenAPI matches them.
 */
export const API_OPERATIONS = Object.entries(API_DOCUMENT.paths)
  .sort(([first], [second]) => first.includes("{") - second.includes("{"))
  .flatMap(([path, pathItem]) =>
    HTTP_METHODS.filter((method) => method in pathItem).map((method) => ({
      security: API_DOCUMENT.security,
      ...pathItem[method],
      path,
      method,
      parameters: [...(pathItem.parameters ?? []), ...(pathItem[method].parameters ?? [])],
    })),
  );
