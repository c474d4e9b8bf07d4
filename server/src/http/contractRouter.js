import { Router } from "express";
import { ApiError } from "./apiError.js";
import { createAuthentication } from "./authentication.js";
import { API_OPERATIONS } from "./openapi.js";
import { createBodyValidation, createParameterValidation } from "./requestValidation.js";

/**
 * Enforces openapi.yaml ahead of the modules' routers: a request passes only if it matches an
 * operation and meets that operation's security requirement and schemas.
 */
export function createContractRouter(dependencies) {
  const router = Router();

  for (const path of new Set(API_OPERATIONS.map((operation) => operation.path))) {
    const route = router.route(path.replace(/\{(\w+)\}/g, ":$1"));
    const operations = API_OPERATIONS.filter((operation) => operation.path === path);

    for (const operation of operations) {
      route[operation.method](
        createAuthentication(dependencies, operation),
        createParameterValidation(operation),
        createBodyValidation(operation),
        (_request, _response, next) => next("router"),
      );
    }

    route.all((_request, response) => {
      response.set("Allow", operations.map(({ method }) => method.toUpperCase()).join(", "));
      throw new ApiError("method_not_allowed");
    });
  }

  router.use(() => {
    throw new ApiError("not_found");
  });

  return router;
}
