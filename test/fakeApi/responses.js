import { STATUS_CODES } from "node:http";

import { AxiosError } from "axios";

import { ERROR_CATALOG } from "../../server/src/http/errorCatalog";

const DEFAULT_PAGE_SIZE = 20;

/** Fails the request with any `status` and body, as a proxy in front of the API might. */
export function throwHttpError(status, data) {
  throw new AxiosError(`HTTP ${status}`, AxiosError.ERR_BAD_RESPONSE, null, null, { status, data });
}

export function throwProblem(code, extensions) {
  const { status, detail } = ERROR_CATALOG[code];
  throwHttpError(status, { title: STATUS_CODES[status], status, code, detail, ...extensions });
}

export function throwFieldError(field, code = "invalid") {
  throwProblem("validation_failed", { errors: [{ field, code, message: `${field}: ${code}` }] });
}

export function throwTimeout() {
  throw new AxiosError("Timeout exceeded", AxiosError.ETIMEDOUT);
}

export function throwNetworkError() {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

/** Returns the page of `items` that the `cursor` and `limit` of a query select. */
export function createPage(items, { cursor = "0", limit = DEFAULT_PAGE_SIZE } = {}) {
  const endIndex = Number(cursor) + Number(limit);
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
