import { getThreadRoom, sendMessage } from "./messageService.js";
import { getThreadAccess } from "./threadQueries.js";

export const MESSAGE_SOCKET_HANDLERS = {
  "message:send": {
    schemaName: "MessageSendPayload",
    handle: (dependencies, { user, payload }) =>
      sendMessage(dependencies, { ...payload, senderId: user.id }),
  },
  "thread:join": {
    schemaName: "ThreadRoomPayload",
    async handle({ pool }, { socket, user, payload: { threadId } }) {
      await getThreadAccess(pool, { threadId, userId: user.id });
      await socket.join(getThreadRoom(threadId));
    },
  },
  "thread:leave": {
    schemaName: "ThreadRoomPayload",
    async handle(dependencies, { socket, payload: { threadId } }) {
      await socket.leave(getThreadRoom(threadId));
    },
  },
};
