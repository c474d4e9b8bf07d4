import { createSlice } from "@reduxjs/toolkit";

import { messageReceived } from "@/store/realtimeActions";

/**
 * @typedef {object} OutboxMessage
 * @property {string} clientMessageId
 * @property {string} threadId
 * @property {string} text
 * @property {string} queuedAt
 * @property {string} [errorCode] Set if the server refused the message, which is then skipped.
 */

function findMessage(state, clientMessageId) {
  return state.messages.find((message) => message.clientMessageId === clientMessageId);
}

function removeMessage(state, { payload: { clientMessageId } }) {
  if (!findMessage(state, clientMessageId)) return;
  state.messages = state.messages.filter((message) => message.clientMessageId !== clientMessageId);
}

/** Text that the server does not have yet: drafts by thread id, and messages in sending order. */
export const outboxSlice = createSlice({
  name: "outbox",
  initialState: { drafts: {}, /** @type {OutboxMessage[]} */ messages: [] },
  reducers: {
    draftChanged(state, { payload: { threadId, text } }) {
      if (text) state.drafts[threadId] = text;
      else delete state.drafts[threadId];
    },
    messageQueued(state, { payload: message }) {
      state.messages.push(message);
      delete state.drafts[message.threadId];
    },
    messageRefused(state, { payload: { clientMessageId, errorCode } }) {
      const message = findMessage(state, clientMessageId);
      if (message) message.errorCode = errorCode;
    },
    messageRetried(state, { payload: { clientMessageId } }) {
      const message = findMessage(state, clientMessageId);
      if (message) delete message.errorCode;
    },
    messageDiscarded: removeMessage,
  },
  extraReducers(builder) {
    builder.addCase(messageReceived, removeMessage);
  },
  selectors: {
    selectDraft: (state, threadId) => state.drafts[threadId] ?? "",
    selectOutboxMessages: (state) => state.messages,
    selectNextWaitingMessage: (state) => state.messages.find((message) => !message.errorCode),
    selectUnsentMessageCount: (state) => state.messages.length,
  },
});

export const { draftChanged, messageQueued, messageRefused, messageRetried, messageDiscarded } =
  outboxSlice.actions;
export const {
  selectDraft,
  selectOutboxMessages,
  selectNextWaitingMessage,
  selectUnsentMessageCount,
} = outboxSlice.selectors;

/** Adds a message to the outbox under a new `clientMessageId`. */
export function queueMessage({ threadId, text }) {
  return (dispatch, getState, { clock, createUuid }) => {
    const queuedAt = clock.now().toISOString();
    dispatch(messageQueued({ clientMessageId: createUuid(), threadId, text, queuedAt }));
  };
}

/** @param {OutboxMessage} message */
export function getOutboxStatus({ errorCode }) {
  return errorCode ? "failed" : "waiting";
}
