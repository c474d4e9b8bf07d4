import { connectionCheckRequested } from "@/store/connectivitySlice";
import { hasOnlineTokenChanged, selectOnlineToken } from "@/store/onlineToken";
import {
  catchUpRequested,
  jobChanged,
  messageReceived,
  notificationReceived,
  notificationsRead,
  readReceiptReceived,
  threadChanged,
} from "@/store/realtimeActions";
import { accountSuspended, sessionExpired } from "@/store/sessionSlice";

const REFUSAL_ACTIONS = { unauthorized: sessionExpired, account_suspended: accountSuspended };

function updateSocketConnection(action, { dispatch, getState, extra: { realtime } }) {
  const token = selectOnlineToken(getState());
  if (!token) {
    realtime.disconnect();
    return;
  }

  realtime.connect({
    token,
    eventHandlers: {
      "message:new": (message) => dispatch(messageReceived(message)),
      "thread:changed": (payload) => dispatch(threadChanged(payload)),
      "thread:read": (receipt) => dispatch(readReceiptReceived(receipt)),
      "job:changed": (payload) => dispatch(jobChanged(payload)),
      "notification:new": (payload) => dispatch(notificationReceived(payload)),
      "notification:read": (payload) => dispatch(notificationsRead(payload)),
    },
    onConnect: () => dispatch(catchUpRequested()),
    onInterrupt(problem) {
      const createAction = REFUSAL_ACTIONS[problem?.code] ?? connectionCheckRequested;
      dispatch(createAction());
    },
  });
}

/** Keeps the socket connected for the current session and turns its events into actions. */
export function addRealtimeListeners(startListening) {
  startListening({ predicate: hasOnlineTokenChanged, effect: updateSocketConnection });
}
