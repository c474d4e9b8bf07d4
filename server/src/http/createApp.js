import express from "express";
import helmet from "helmet";
import { createContractRouter } from "./contractRouter.js";
import { createErrorHandler } from "./problems.js";
import { ROUTER_FACTORIES } from "./routers.js";

// helmet's other headers protect HTML pages and cookies, and this server has neither.
const SECURITY_HEADER_MIDDLEWARE = [
  helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  }),
  helmet.strictTransportSecurity(),
  helmet.xContentTypeOptions(),
];

/** Logs the route's pattern and never the URL, headers or body, which hold users' data. */
function createRequestLogger({ logger }) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on("finish", () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
        userId: request.user?.id,
      });
    });
    next();
  };
}

// Without this, a phone's HTTP cache keeps responses on disk after sign-out.
function disableCaching(_request, response, next) {
  response.setHeader("Cache-Control", "no-store");
  next();
}

/** Creates the Express application. `middleware` runs ahead of authentication and validation. */
export function createApp(dependencies, middleware) {
  const app = express();
  app.disable("etag");
  app.disable("x-powered-by");
  app.set("trust proxy", dependencies.config.trustProxy);

  app.use(
    createRequestLogger(dependencies),
    SECURITY_HEADER_MIDDLEWARE,
    disableCaching,
    middleware,
    createContractRouter(dependencies),
    ROUTER_FACTORIES.map((createRouter) => createRouter(dependencies)),
    createErrorHandler(dependencies),
  );

  return app;
}
