import { isAnyOf } from "@reduxjs/toolkit";

import { api } from "@/store/api";
import {
  accountSuspended,
  profileReceived,
  selectHasRevocationSucceeded,
  selectIsSessionActive,
  selectToken,
  selectUserId,
  sessionActivated,
  sessionExpired,
  sessionRestored,
  signedOut,
  userChanged,
} from "@/store/sessionSlice";
import { usersApi } from "@/store/usersApi";

const { getMe, updateMe } = usersApi.endpoints;

function hasUserChanged(action, state, previousState) {
  const userId = selectUserId(state);
  const previousUserId = selectUserId(previousState);
  return userId !== null && previousUserId !== null && userId !== previousUserId;
}

function hasBecomeActive(action, state, previousState) {
  return selectIsSessionActive(state) && !selectIsSessionActive(previousState);
}

function isRestoreWithoutToken(action) {
  return sessionRestored.match(action) && !action.payload;
}

/** Copies the profile to the session, which keeps it apart from the evictable cache. */
function copyProfileToSession({ payload: user }, { dispatch }) {
  dispatch(profileReceived(user));
  if (user.isSuspended) dispatch(accountSuspended());
}

/**
 * A reset aborts running mutations, so it waits for them: deleting the account revokes the session
 * before its own response arrives.
 */
async function clearCacheOfExpiredSession(action, { dispatch, getState, pause }) {
  await pause(Promise.all(dispatch(api.util.getRunningMutationsThunk())));
  if (!selectToken(getState())) dispatch(api.util.resetApiState());
}

export function addSessionListeners(startListening) {
  startListening({
    predicate: hasUserChanged,
    effect: (action, { dispatch }) => dispatch(userChanged()),
  });
  startListening({
    predicate: hasBecomeActive,
    effect: (action, { dispatch }) => dispatch(sessionActivated()),
  });
  startListening({
    matcher: isAnyOf(getMe.matchFulfilled, updateMe.matchFulfilled),
    effect: copyProfileToSession,
  });
  startListening({
    matcher: isAnyOf(signedOut, userChanged, isRestoreWithoutToken),
    effect: (action, { dispatch }) => dispatch(api.util.resetApiState()),
  });
  startListening({
    predicate: (action, state) => selectHasRevocationSucceeded(state),
    effect: (action, { dispatch }) => dispatch(signedOut()),
  });
  startListening({ actionCreator: sessionExpired, effect: clearCacheOfExpiredSession });
  startListening({
    matcher: isAnyOf(signedOut, sessionExpired),
    effect: (action, { extra }) => extra.tokenStorage.deleteToken(),
  });
}
