import { AxiosError } from "axios";

import { i18n } from "@/locales/i18n";
import { connectionCheckRequested, selectIsOnline } from "@/store/connectivitySlice";
import { accountSuspended, selectToken, sessionExpired } from "@/store/sessionSlice";
import { isConnectionError } from "@/utils/errorMessages";

/** What a reverse proxy answers when the API is down, and the API when its database is. */
const UNAVAILABLE_STATUSES = [502, 503, 504];

/** axios passes a body that is not JSON on as a string, such as the maintenance page of a proxy. */
function toQueryResult({ status, data }) {
  if (status === 204) return { data: null };
  return typeof data === "string" ? { error: { status, code: "unexpected_response" } } : { data };
}

/** @returns {import("@/utils/errorMessages").RequestError} */
function toRequestError({ code, response }) {
  if (!response) return { code: code === AxiosError.ETIMEDOUT ? "timeout" : "needs_connection" };
  if (response.data?.code) return response.data;
  return { status: response.status, code: "unexpected_response" };
}

/** Updates the connectivity and the session from the `error` of a request sent with `token`. */
function reportFailure(error, token, { dispatch, getState }) {
  if (isConnectionError(error) || UNAVAILABLE_STATUSES.includes(error.status)) {
    dispatch(connectionCheckRequested());
  }
  // A late response to an earlier session says nothing about the current one.
  if (!token || token !== selectToken(getState())) return;
  if (error.code === "unauthorized") dispatch(sessionExpired());
  if (error.code === "account_suspended") dispatch(accountSuspended());
}

/**
 * The base query of every endpoint. While offline it fails without sending anything.
 *
 * @param {import("axios").AxiosRequestConfig} request
 */
export async function sendApiRequest(request, queryApi) {
  const { getState, signal, extra: services } = queryApi;
  if (!selectIsOnline(getState())) return { error: { code: "needs_connection" } };

  const token = selectToken(getState());
  const headers = {
    "Accept-Language": i18n.language,
    Authorization: token ? `Bearer ${token}` : undefined,
    ...request.headers,
  };
  try {
    const response = await services.httpClient.request({ signal, ...request, headers });
    const result = toQueryResult(response);
    if (result.error) queryApi.dispatch(connectionCheckRequested());
    return result;
  } catch (axiosError) {
    const error = toRequestError(axiosError);
    if (!signal.aborted) reportFailure(error, token, queryApi);
    return { error };
  }
}
