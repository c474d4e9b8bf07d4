import { io } from "socket.io-client";

import { REQUEST_TIMEOUT_MS } from "@/services/httpClient";

/** Lets the response to a sign-out arrive before the refused handshake reports an expired session. */
const SERVER_DISCONNECT_RETRY_MS = 2000;

/**
 * Creates the client of the API's socket. Each `connect` creates a new socket, so that nothing
 * buffered for one session is sent with the token of the next.
 */
export function createRealtimeClient({ url, createSocket = io }) {
  const joinedRooms = new Set();
  let socket;
  let retryTimer;

  function emitIfConnected(event, payload) {
    if (socket?.connected) socket.emit(event, payload);
  }

  function disconnect() {
    clearTimeout(retryTimer);
    socket?.off();
    socket?.disconnect();
    socket = undefined;
  }

  /**
   * Connects, and reconnects after every interruption until `disconnect`.
   *
   * @param {object} options
   * @param {Record<string, (payload: any) => void>} options.eventHandlers By server event name.
   * @param {(problem?: object) => void} options.onInterrupt Gets the Problem of a refused handshake.
   */
  function connect({ token, eventHandlers, onConnect, onInterrupt }) {
    disconnect();
    // HTTP long-polling would need sticky sessions in front of several server processes.
    socket = createSocket(url, { auth: { token }, transports: ["websocket"], forceNew: true });

    for (const [event, handler] of Object.entries(eventHandlers)) socket.on(event, handler);
    socket.on("connect", () => {
      for (const room of joinedRooms) socket.emit(room.joinEvent, room.payload);
      onConnect();
    });
    socket.on("connect_error", (error) => onInterrupt(error.data));
    socket.on("disconnect", (reason) => {
      // socket.io reconnects by itself unless the server has closed the socket.
      if (reason === "io server disconnect") {
        retryTimer = setTimeout(() => socket.connect(), SERVER_DISCONNECT_RETRY_MS);
      }
      onInterrupt();
    });
  }

  /** Emits `event` and resolves to its acknowledgement, `{ data }` or `{ error }`. Never rejects. */
  async function sendRequest(event, payload) {
    const requestSocket = socket;
    if (!requestSocket?.connected) return { error: { code: "needs_connection" } };

    try {
      return await requestSocket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(event, payload);
    } catch {
      if (!requestSocket.connected) return { error: { code: "needs_connection" } };

      // A connection that died silently counts as open until its heartbeat expires.
      requestSocket.disconnect().connect();
      return { error: { code: "timeout" } };
    }
  }

  /** Stays in a room, across reconnections, until the returned function is called. */
  function joinRoom({ joinEvent, leaveEvent, payload }) {
    const room = { key: JSON.stringify([joinEvent, payload]), joinEvent, payload };
    joinedRooms.add(room);
    emitIfConnected(joinEvent, payload);

    return () => {
      joinedRooms.delete(room);
      const isStillJoined = [...joinedRooms].some(({ key }) => key === room.key);
      if (!isStillJoined) emitIfConnected(leaveEvent, payload);
    };
  }

  return { connect, disconnect, sendRequest, joinRoom };
}
