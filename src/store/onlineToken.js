import { selectIsOnline } from "@/store/connectivitySlice";
import { selectIsSessionActive, selectToken } from "@/store/sessionSlice";

/** Returns the session token while the session is active and the API is reachable, or else null. */
export function selectOnlineToken(state) {
  return selectIsSessionActive(state) && selectIsOnline(state) ? selectToken(state) : null;
}

export function hasOnlineTokenChanged(action, state, previousState) {
  return selectOnlineToken(state) !== selectOnlineToken(previousState);
}
