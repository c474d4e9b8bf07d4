import { Server } from "socket.io";
import { createProblem } from "../http/problems.js";
import { authenticateSession } from "../modules/auth/sessionService.js";
import { createClusterAdapter } from "./clusterAdapter.js";
import { getSessionRoom, getUserRoom } from "./rooms.js";
import { listenForEvents } from "./socketEvents.js";

const MAX_PACKET_BYTES = 100 * 1024;

function createHandshakeAuthentication(dependencies) {
  return async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      socket.data.user = await authenticateSession(dependencies, token, {
        allowWithoutProfile: true,
      });
      next();
    } catch (error) {
      const problem = createProblem(error, dependencies.logger);
      // A client retries after a closed transport, but not after a refused handshake.
      if (problem.status >= 500) socket.conn.close();
      else next(Object.assign(new Error(problem.code), { data: problem }));
    }
  };
}

function createEmitter(io) {
  // socket.io reads an empty room list as "every socket".
  const selectRooms = (rooms) => (rooms.length > 0 ? io.in(rooms) : undefined);

  return {
    emitToRooms(rooms, event, payload) {
      selectRooms(rooms)?.emit(event, payload);
    },
    emitToUsers(userIds, event, payload) {
      selectRooms(userIds.map(getUserRoom))?.emit(event, payload);
    },
    disconnectSessions(sessionIds) {
      selectRooms(sessionIds.map(getSessionRoom))?.disconnectSockets(true);
    },
    disconnectUsers(userIds) {
      selectRooms(userIds.map(getUserRoom))?.disconnectSockets(true);
    },
  };
}

/** Creates the socket.io server, and `realtime`, through which modules reach every process's sockets. */
export function createRealtime(baseDependencies) {
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: createClusterAdapter(baseDependencies, { onReconnect: closeTransports }),
  });
  const realtime = createEmitter(io);
  const dependencies = { ...baseDependencies, realtime };

  // Each client reconnects and fetches what it missed.
  function closeTransports() {
    for (const socket of io.of("/").sockets.values()) socket.conn.close();
  }

  io.use(createHandshakeAuthentication(dependencies));
  io.on("connection", (socket) => {
    const { id, sessionId } = socket.data.user;
    socket.join([getUserRoom(id), getSessionRoom(sessionId)]);
    listenForEvents(dependencies, socket);
  });

  return { io, realtime };
}
