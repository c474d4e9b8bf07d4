import { io } from "socket.io-client";
import { onTestFinished } from "vitest";
import { serverUrl } from "./testServer.js";

/** Resolves with the payload of the next `event`. Call it before the action that emits it. */
export function waitForEvent(socket, event) {
  return new Promise((resolve) => socket.once(event, resolve));
}

/** Returns an array that collects the payload of each `event` from now on. */
export function recordEvents(socket, event) {
  const payloads = [];
  socket.on(event, (payload) => payloads.push(payload));
  return payloads;
}

/** Connects a client for the rest of the test. A refusal rejects with the problem in `data`. */
export function connectSocket({ token }, { url = serverUrl, ...options } = {}) {
  const socket = io(url, {
    auth: { token },
    transports: ["websocket"],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  onTestFinished(() => socket.close());

  return new Promise((resolve, reject) => {
    socket.once("connect", () => resolve(socket));
    socket.once("connect_error", reject);
  });
}
