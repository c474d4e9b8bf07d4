import { describe, expect, test, vi } from "vitest";
import { createJobWithApplications } from "../support/jobFactories.js";
import { buildMessageInput, createJobThread, createMessage } from "../support/messageFactories.js";
import { connectSocket, recordEvents, waitForEvent } from "../support/sockets.js";
import { runPendingTasks } from "../support/tasks.js";
import { config, dependencies } from "../support/testServer.js";
import { createSession, createUser } from "../support/userFactories.js";

function emitMessage(socket, thread, input = buildMessageInput()) {
  return socket.emitWithAck("message:send", { threadId: thread.id, ...input });
}

/** Resolves when every event emitted to `user` so far has reached `socket`. */
function flushEvents(socket, user) {
  const marker = waitForEvent(socket, "test:marker");
  dependencies.realtime.emitToUsers([user.id], "test:marker");
  return marker;
}

describe("message:send", () => {
  test("delivers the acknowledged message to the other member", async () => {
    const { owner, applicant, thread } = await createJobThread();
    const delivery = waitForEvent(await connectSocket(applicant), "message:new");

    const { data: message } = await emitMessage(await connectSocket(owner), thread);

    expect(await delivery).toEqual(message);
  });

  test("delivers the message to the sender's other device", async () => {
    const { owner, thread } = await createJobThread();
    const delivery = waitForEvent(await connectSocket(await createSession(owner)), "message:new");

    const { data: message } = await emitMessage(await connectSocket(owner), thread);

    expect(await delivery).toEqual(message);
  });

  test("is live in a thread created after connecting", async () => {
    const {
      owner,
      job,
      applicants: [applicant],
    } = await createJobWithApplications();
    const ownerSocket = await connectSocket(owner);
    const delivery = waitForEvent(await connectSocket(applicant), "message:new");
    const { body: thread } = await owner.post("/threads", { userId: applicant.id, jobId: job.id });

    await emitMessage(ownerSocket, thread);

    expect(await delivery).toMatchObject({ threadId: thread.id });
  });

  test("does not deliver a resend again", async () => {
    const { owner, applicant, thread } = await createJobThread();
    const ownerSocket = await connectSocket(owner);
    const applicantSocket = await connectSocket(applicant);
    const deliveries = recordEvents(applicantSocket, "message:new");
    const input = buildMessageInput();

    await emitMessage(ownerSocket, thread, input);
    await emitMessage(ownerSocket, thread, input);

    await flushEvents(applicantSocket, applicant);
    expect(deliveries).toHaveLength(1);
  });

  test.each([
    ["empty", ""],
    ["blank", " \n "],
    ["over 1,000 characters", "a".repeat(1001)],
    ["with a NUL character", "a\u0000b"],
    ["of the wrong type", { value: "a" }],
  ])("refuses text that is %s with the same error as HTTP", async (_description, text) => {
    const { owner, thread } = await createJobThread();
    const input = buildMessageInput(text);
    const response = await owner.post(`/threads/${thread.id}/messages`, input).expect(400);

    const { error } = await emitMessage(await connectSocket(owner), thread, input);

    expect(error).toEqual(response.body);
  });

  test("shares the per-user limit with HTTP", async () => {
    config.limitMessages = 1;
    const { owner, thread } = await createJobThread();
    await createMessage(owner, thread);

    const { error } = await emitMessage(await connectSocket(owner), thread);

    expect(error).toMatchObject({ code: "rate_limited", retryAfterSeconds: expect.any(Number) });
  });
});

test("thread:changed announces a message whose broadcast was lost", async () => {
  const { owner, applicant, thread } = await createJobThread();
  const change = waitForEvent(await connectSocket(applicant), "thread:changed");
  vi.spyOn(dependencies.realtime, "emitToUsers").mockImplementationOnce(() => {});
  await createMessage(owner, thread);

  await runPendingTasks();

  expect(await change).toEqual({ threadId: thread.id, lastSequence: 1 });
});

describe("thread:read", () => {
  async function readMessage({ owner, applicant, thread }) {
    await createMessage(owner, thread);
    await applicant.put(`/threads/${thread.id}/read`, { sequence: 1 }).expect(204);
  }

  test("reaches a member who has joined the room", async () => {
    const { owner, applicant, thread } = await createJobThread();
    const socket = await connectSocket(owner);
    await socket.emitWithAck("thread:join", { threadId: thread.id });
    const receipt = waitForEvent(socket, "thread:read");

    await readMessage({ owner, applicant, thread });

    expect(await receipt).toEqual({ threadId: thread.id, userId: applicant.id, sequence: 1 });
  });

  test("reaches the reader's other device", async () => {
    const { owner, applicant, thread } = await createJobThread();
    const receipt = waitForEvent(
      await connectSocket(await createSession(applicant)),
      "thread:read",
    );

    await readMessage({ owner, applicant, thread });

    expect(await receipt).toMatchObject({ userId: applicant.id });
  });

  test("does not reach a member who has left the room", async () => {
    const { owner, applicant, thread } = await createJobThread();
    const socket = await connectSocket(owner);
    await socket.emitWithAck("thread:join", { threadId: thread.id });
    await socket.emitWithAck("thread:leave", { threadId: thread.id });
    const receipts = recordEvents(socket, "thread:read");

    await readMessage({ owner, applicant, thread });

    await flushEvents(socket, owner);
    expect(receipts).toEqual([]);
  });
});

describe("a third user", () => {
  test("cannot join the room", async () => {
    const { thread } = await createJobThread();
    const socket = await connectSocket(await createUser());

    const { error } = await socket.emitWithAck("thread:join", { threadId: thread.id });

    expect(error.code).toBe("not_found");
  });

  test("cannot send", async () => {
    const { thread } = await createJobThread();

    const { error } = await emitMessage(await connectSocket(await createUser()), thread);

    expect(error.code).toBe("not_found");
  });

  test.each(["message:new", "thread:read"])(
    "receives no %s after trying to join",
    async (event) => {
      const { owner, applicant, thread } = await createJobThread();
      const thirdUser = await createUser();
      const socket = await connectSocket(thirdUser);
      await socket.emitWithAck("thread:join", { threadId: thread.id });
      const payloads = recordEvents(socket, event);

      await createMessage(owner, thread);
      await applicant.put(`/threads/${thread.id}/read`, { sequence: 1 });

      await flushEvents(socket, thirdUser);
      expect(payloads).toEqual([]);
    },
  );
});
