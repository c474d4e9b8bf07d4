import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { API_DOCUMENT } from "../../src/http/openapi.js";
import { SOCKET_HANDLERS } from "../../src/realtime/socketHandlers.js";
import { buildMessageInput, createJobThread } from "../support/messageFactories.js";
import { buildNearlyValidArbitrary, PROPERTY_SEED } from "../support/schemaArbitraries.js";
import { connectSocket, recordEvents, waitForEvent } from "../support/sockets.js";
import { dependencies, pool } from "../support/testServer.js";
import { createUser, suspendUser } from "../support/userFactories.js";

function emitValidEvent(socket) {
  return socket.emitWithAck("job:unwatch", { jobId: randomUUID() });
}

describe("handshake", () => {
  test.each([undefined, "unknown", 7, { length: 1 }])("refuses the token %j", async (token) => {
    const connection = connectSocket({ token });

    await expect(connection).rejects.toMatchObject({ data: { code: "unauthorized" } });
  });

  test("refuses a suspended user", async () => {
    const user = await createUser();
    await suspendUser(user);

    const connection = connectSocket(user);

    await expect(connection).rejects.toMatchObject({ data: { code: "account_suspended" } });
  });
});

describe("events", () => {
  test("refuses an event once the session has been deleted", async () => {
    const user = await createUser();
    const socket = await connectSocket(user);
    await pool.query("DELETE FROM sessions WHERE id = $1", [user.sessionId]);

    const { error } = await emitValidEvent(socket);

    expect(error.code).toBe("unauthorized");
  });

  test("handles one socket's events in the order sent", async () => {
    const { owner, thread } = await createJobThread();
    const socket = await connectSocket(owner);
    const sequences = Array.from({ length: 20 }, (_, index) => index + 1);

    const results = await Promise.all(
      sequences.map(() =>
        socket.emitWithAck("message:send", { ...buildMessageInput(), threadId: thread.id }),
      ),
    );

    expect(results.map(({ data }) => data.sequence)).toEqual(sequences);
  });

  test("emits to nobody for an empty list of users", async () => {
    const user = await createUser();
    const payloads = recordEvents(await connectSocket(user), "probe");

    dependencies.realtime.emitToUsers([], "probe", "to nobody");
    dependencies.realtime.emitToUsers([user.id], "probe", "to the user");

    await expect.poll(() => payloads).toEqual(["to the user"]);
  });
});

describe("malformed events", () => {
  test.each(["unknown", "constructor", 7])("answers the event name %j with 404", async (name) => {
    const socket = await connectSocket(await createUser());

    const { error } = await socket.emitWithAck(name, {});

    expect(error.code).toBe("not_found");
  });

  test("keeps serving after an event without a payload or an acknowledgement", async () => {
    const socket = await connectSocket(await createUser());

    socket.emit("message:send");

    expect(await emitValidEvent(socket)).toEqual({ data: null });
  });

  test("closes the connection for a packet over 100 kB", async () => {
    const socket = await connectSocket(await createUser());
    const disconnection = waitForEvent(socket, "disconnect");

    socket.emit("message:send", { text: "a".repeat(102_400) });

    expect(await disconnection).toMatch(/^transport/);
  });

  test.each(Object.entries(SOCKET_HANDLERS))(
    "%s never fails with 5xx",
    async (name, { schemaName }) => {
      const { owner, job, thread } = await createJobThread();
      const socket = await connectSocket(owner);
      const schema = API_DOCUMENT.components.schemas[schemaName];
      const payloads = buildNearlyValidArbitrary(schema, [job.id, thread.id]);

      const property = fc.asyncProperty(payloads, async (payload) => {
        const { error } = await socket.emitWithAck(name, payload);
        expect(error?.status ?? 200).toBeLessThan(500);
      });

      await fc.assert(property, { seed: PROPERTY_SEED, endOnFailure: true });
    },
  );
});
