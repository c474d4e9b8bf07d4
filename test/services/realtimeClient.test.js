import { createRealtimeClient } from "@/services/realtimeClient";

import { createFakeSocketServer } from "../fakeApi/createFakeSocketServer";

const ROOM = { joinEvent: "job:watch", leaveEvent: "job:unwatch", payload: { jobId: "job" } };

jest.useFakeTimers();

async function connectClient() {
  const server = createFakeSocketServer({ state: {} });
  const client = createRealtimeClient({ createSocket: server.createSocket });
  await new Promise((onConnect) =>
    client.connect({ token: "token", eventHandlers: {}, onConnect, onInterrupt: jest.fn() }),
  );
  return { server, client, socket: server.getSocket() };
}

test("joins its rooms again after a reconnection", async () => {
  const { server, client, socket } = await connectClient();
  client.joinRoom(ROOM);

  socket.disconnect("transport close").connect();
  await jest.runAllTimersAsync();

  expect(server.getPayloads("job:watch")).toEqual([ROOM.payload, ROOM.payload]);
});

test("leaves a room only when its last user has left", async () => {
  const { server, client } = await connectClient();
  const leaveFunctions = [client.joinRoom(ROOM), client.joinRoom(ROOM)];

  const leaveCounts = leaveFunctions.map((leaveRoom) => {
    leaveRoom();
    return server.getPayloads("job:unwatch").length;
  });

  expect(leaveCounts).toEqual([0, 1]);
});

test("fails a request at once while disconnected", async () => {
  const { client, socket } = await connectClient();
  socket.disconnect("transport close");

  const result = await client.sendRequest("message:send", {});

  expect(result).toEqual({ error: { code: "needs_connection" } });
});

test("reconnects after the server has closed the socket", async () => {
  const { socket } = await connectClient();

  socket.disconnect("io server disconnect");
  await jest.runAllTimersAsync();

  expect(socket.connected).toBe(true);
});

test("cancels a pending reconnection on disconnect", async () => {
  const { client, socket } = await connectClient();
  socket.disconnect("io server disconnect");

  client.disconnect();
  await jest.runAllTimersAsync();

  expect(socket.connected).toBe(false);
});
