import { authApi } from "@/store/authApi";
import { selectIsOnline } from "@/store/connectivitySlice";
import { revocationResponseLost, sessionRestored, signedIn, signedOut } from "@/store/sessionSlice";
import { usersApi } from "@/store/usersApi";
import { isConnectionError } from "@/utils/errorMessages";
import { logger } from "@/utils/logger";

/** Reads the stored token. An unreadable keystore leads to Sign-in, not to an endless splash. */
export function restoreSession() {
  return async (dispatch, getState, { tokenStorage }) => {
    const token = await tokenStorage.getToken().catch((error) => {
      logger.error("Reading the session token failed:", error);
      return null;
    });
    dispatch(sessionRestored(token));
  };
}

/** Stores the `token` and `user` that the API issued. */
export function startSession({ token, user }) {
  return async (dispatch, getState, { tokenStorage }) => {
    await tokenStorage.setToken(token);
    dispatch(signedIn({ token, user }));
  };
}

// Like a mutation, each of the following thunks resolves to `{ data }` or `{ error }`.

export function signIn({ email, code }) {
  return async (dispatch) => {
    const { verifySignInCode } = authApi.endpoints;
    const result = await dispatch(verifySignInCode.initiate({ email, code }, { track: false }));
    if (!result.error) await dispatch(startSession(result.data));
    return result;
  };
}

/** Runs a mutation `endpoint` that revokes the session, and records a lost response. */
function revokeSession(endpoint) {
  return async (dispatch, getState) => {
    const isSent = selectIsOnline(getState());
    const result = await dispatch(endpoint.initiate());
    if (isSent && isConnectionError(result.error)) dispatch(revocationResponseLost());
    return result;
  };
}

export function signOut() {
  return async (dispatch) => {
    const result = await dispatch(revokeSession(authApi.endpoints.deleteSession));
    // After a 401 there is nothing left to revoke.
    if (result.error && result.error.code !== "unauthorized") return result;
    dispatch(signedOut());
    return { data: null };
  };
}

export function deleteAccount() {
  return async (dispatch) => {
    const result = await dispatch(revokeSession(usersApi.endpoints.deleteMe));
    if (!result.error) dispatch(signedOut());
    return result;
  };
}
