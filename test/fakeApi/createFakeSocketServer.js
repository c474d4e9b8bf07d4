import { EventEmitter } from "node:events";

import { buildOwnMessage } from "../fixtures/messages";
import { findThread, listMessages } from "./messagesHandlers";

/** The part of a socket.io client that the app uses. */
function createFakeSocket({ token, onEmit }) {
  const listeners = new EventEmitter();

  const socket = {
    token,
    connected: false,
    on: (event, listener) => listeners.on(event, listener),
    off: () => listeners.removeAllListeners(),
    emit: onEmit,
    timeout: () => ({ emitWithAck: async (event, payload) => onEmit(event, payload) }),
    connect() {
      Promise.resolve().then(() => {
        socket.connected = true;
        listeners.emit("connect");
      });
      return socket;
    },
    disconnect(reason = "io client disconnect") {
      socket.connected = false;
      listeners.emit("disconnect", reason);
      return socket;
    },
    receiveEvent: (event, payload) => listeners.emit(event, payload),
  };
  return socket.connect();
}

/** Creates a stand-in for the API's socket server, over the `state` of the fake API. */
export function createFakeSocketServer({ state }) {
  const receivedEvents = [];
  let socket;

  function storeMessage({ threadId, clientMessageId, text }) {
    const messages = listMessages(state, threadId);
    const existingMessage = messages.find((message) => message.clientMessageId === clientMessageId);
    if (existingMessage) return { data: existingMessage };

    const sequence = messages.length + 1;
    const message = buildOwnMessage(findThread(state, threadId), {
      sequence,
      clientMessageId,
      text,
    });
    state.messages.push(message);
    return { data: message };
  }

  const handleMessageSend = jest.fn(storeMessage);

  function handleEvent(event, payload) {
    receivedEvents.push({ event, payload });
    return event === "message:send" ? handleMessageSend(payload) : { data: null };
  }

  return {
    createSocket(url, { auth }) {
      socket = createFakeSocket({ token: auth.token, onEmit: handleEvent });
      return socket;
    },
    getSocket: () => socket,
    /** Sends an event to the app. */
    emit: (event, payload) => socket.receiveEvent(event, payload),
    getPayloads: (event) =>
      receivedEvents.filter((entry) => entry.event === event).map((entry) => entry.payload),
    /** A mock that returns the acknowledgement of `message:send`. Throwing simulates a timeout. */
    handleMessageSend,
    storeMessage,
  };
}
