import { isAnyOf } from "@reduxjs/toolkit";

import { i18n } from "@/locales/i18n";
import { api } from "@/store/api";
import {
  messageQueued,
  messageRefused,
  messageRetried,
  selectNextWaitingMessage,
} from "@/store/outboxSlice";
import { catchUpRequested, messageReceived } from "@/store/realtimeActions";
import { showInfoToast } from "@/utils/toasts";

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** After these errors the socket is closed, so sending resumes with the next connection. */
const DISCONNECTION_CODES = ["needs_connection", "timeout", "unauthorized", "account_suspended"];

function getRetryDelayMs({ retryAfterSeconds }, retryCount) {
  if (retryAfterSeconds) return retryAfterSeconds * 1000;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}

function recordRefusal(dispatch, { threadId, clientMessageId }, error) {
  dispatch(messageRefused({ clientMessageId, errorCode: error.code }));
  // The thread may have become read-only.
  dispatch(api.util.invalidateTags([{ type: "Thread", id: threadId }]));
}

/**
 * Sends the waiting messages one at a time, oldest first. The outbox is read again before every
 * attempt, because a sign-out can empty it during a retry delay.
 */
async function sendWaitingMessages({ dispatch, getState, condition, extra: { realtime } }) {
  let retryCount = 0;

  while (selectNextWaitingMessage(getState())) {
    const { threadId, clientMessageId, text } = selectNextWaitingMessage(getState());
    const payload = { threadId, clientMessageId, text };
    const { data, error } = await realtime.sendRequest("message:send", payload);

    if (!error) {
      retryCount = 0;
      dispatch(messageReceived(data));
    } else if (DISCONNECTION_CODES.includes(error.code)) {
      return;
    } else if (error.code === "rate_limited" || error.status >= 500) {
      if (error.code === "rate_limited") showInfoToast(i18n.t("messages.thread.rateLimited"));
      await condition(catchUpRequested.match, getRetryDelayMs(error, retryCount));
      retryCount += 1;
    } else {
      recordRefusal(dispatch, payload, error);
    }
  }
}

export function addOutboxListeners(startListening) {
  let lastFlush = Promise.resolve();

  startListening({
    matcher: isAnyOf(messageQueued, messageRetried, catchUpRequested),
    // Each flush starts when the previous one has ended, which keeps the messages in order.
    effect(action, listenerApi) {
      lastFlush = Promise.allSettled([lastFlush]).then(() => sendWaitingMessages(listenerApi));
      return lastFlush;
    },
  });
}
