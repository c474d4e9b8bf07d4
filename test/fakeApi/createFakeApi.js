import { readdirSync } from "node:fs";

import { isAxiosError } from "axios";

import { operations } from "./contract";
import { throwNetworkError } from "./responses";

/** Each `*Handlers.js` file exports `handlers` by route, and optionally `createInitialState`. */
const AREAS = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith("Handlers.js"))
  .map((fileName) => require(`./${fileName}`));

function toRequest({ url, params = {}, data, headers }, operation) {
  return {
    params: { ...operation.pathPattern.exec(url).groups },
    query: Object.fromEntries(
      Object.entries(params).filter(([, value]) => value !== null && value !== undefined),
    ),
    body: typeof data === "string" ? JSON.parse(data) : data,
    headers: { ...headers.toJSON() },
  };
}

/** Copies `data` as the network would, so that the store never freezes the fake's state. */
function serializeBody(data) {
  const isBinary = data instanceof ArrayBuffer || ArrayBuffer.isView(data);
  return data === undefined || isBinary ? data : JSON.parse(JSON.stringify(data));
}

/**
 * Creates an in-memory stand-in for the API, as an axios `adapter`. A request or a response that
 * violates the OpenAPI document, and a route without a handler, are collected in `failures`.
 */
export function createFakeApi({ state: stateOverrides, handlers: handlerOverrides }) {
  const defaultHandlers = Object.assign({}, ...AREAS.map((area) => area.handlers));
  const handlers = { ...defaultHandlers, ...handlerOverrides };
  const state = Object.assign(
    {},
    ...AREAS.map((area) => area.createInitialState?.()),
    stateOverrides,
  );
  const requestLog = [];
  const failures = [];
  let isReachable = true;

  async function handleRequest(config) {
    if (!isReachable) throwNetworkError();
    const operation = operations.find(
      ({ method, pathPattern }) => method === config.method && pathPattern.test(config.url),
    );
    const handler = handlers[operation?.route];
    if (!handler) {
      throw new Error(`The fake API has no handler for ${config.method} ${config.url}.`);
    }

    const request = toRequest(config, operation);
    operation.assertValidRequest(request);
    requestLog.push({ route: operation.route, request });
    const data = serializeBody(await handler({ state, ...request }));
    const response = { status: operation.successStatus, data };
    operation.assertValidResponse(response);
    return response;
  }

  async function adapter(config) {
    try {
      return await handleRequest(config);
    } catch (error) {
      if (!isAxiosError(error)) failures.push(error);
      throw error;
    }
  }

  return {
    adapter,
    state,
    failures,
    getRequests: (route) =>
      requestLog.filter((entry) => entry.route === route).map((entry) => entry.request),
    setHandler(route, handler) {
      handlers[route] = handler;
    },
    resetHandler(route) {
      handlers[route] = defaultHandlers[route];
    },
    setReachable(value) {
      isReachable = value;
    },
  };
}
