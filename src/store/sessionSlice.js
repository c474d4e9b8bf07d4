import { createAction, createSlice, isAnyOf } from "@reduxjs/toolkit";

const initialState = {
  isRestored: false,
  token: null,
  /** @type {import("@/generated/api").components["schemas"]["Me"] | null} */
  user: null,
  /** The owner of the data on this device. Unlike `user`, it outlives an expired session. */
  userId: null,
  isSuspended: false,
  /** A sign-out or an account deletion got no response, so the server may have carried it out. */
  isRevocationUnconfirmed: false,
};

function storeProfile(state, user) {
  state.user = user;
  state.userId = user.id;
  state.isSuspended = user.isSuspended;
  state.isRevocationUnconfirmed = false;
}

function clearCredentials(state) {
  state.token = null;
  state.user = null;
  state.isSuspended = false;
}

/** @returns {"restoring" | "signedOut" | "loadingProfile" | "suspended" | "needsProfile" | "active"} */
function getStatus({ isRestored, token, user, isSuspended }) {
  if (!isRestored) return "restoring";
  if (!token) return "signedOut";
  if (!user) return "loadingProfile";
  if (isSuspended) return "suspended";
  return user.hasProfile ? "active" : "needsProfile";
}

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionRestored(state, { payload: token }) {
      state.isRestored = true;
      state.token = token;
      if (!token) clearCredentials(state);
    },
    signedIn(state, { payload: { token, user } }) {
      state.token = token;
      storeProfile(state, user);
    },
    profileReceived(state, { payload: user }) {
      storeProfile(state, user);
    },
    accountSuspended(state) {
      state.isSuspended = true;
    },
    revocationResponseLost(state) {
      state.isRevocationUnconfirmed = true;
    },
    sessionExpired: clearCredentials,
    signedOut(state) {
      clearCredentials(state);
      state.userId = null;
      state.isRevocationUnconfirmed = false;
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectCurrentUser: (state) => state.user,
    selectUserId: (state) => state.userId,
    selectSessionStatus: getStatus,
    selectIsSessionActive: (state) => getStatus(state) === "active",
    selectHasSessionExpired: (state) => !state.token && state.userId !== null,
    selectHasRevocationSucceeded: (state) =>
      state.isRevocationUnconfirmed && getStatus(state) === "signedOut",
  },
});

export const {
  sessionRestored,
  signedIn,
  profileReceived,
  accountSuspended,
  revocationResponseLost,
  sessionExpired,
  signedOut,
} = sessionSlice.actions;
export const {
  selectToken,
  selectCurrentUser,
  selectUserId,
  selectSessionStatus,
  selectIsSessionActive,
  selectHasSessionExpired,
  selectHasRevocationSucceeded,
} = sessionSlice.selectors;

/** The status became "active": at launch, after sign-in or after Profile Setup. */
export const sessionActivated = createAction("session/sessionActivated");

/** The session belongs to another user than the data on this device. Precedes `sessionActivated`. */
export const userChanged = createAction("session/userChanged");

/** Matches the actions after which the device must keep nothing of the previous user. */
export const isUserResetAction = isAnyOf(signedOut, userChanged);
