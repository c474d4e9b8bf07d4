import { describe, expect, test } from "vitest";
import {
  buildMessageInput,
  createJobThread,
  createMessage,
  fetchMessages,
  fetchThread,
} from "../support/messageFactories.js";
import { logEntries } from "../support/testServer.js";
import { createUser, suspendUser } from "../support/userFactories.js";

describe("sending", () => {
  test("stores the text unchanged", async () => {
    const { owner, applicant, thread } = await createJobThread();
    const text = "Duruşma <b>İzmir</b>'de;\n'); DROP TABLE messages; -- ⚖️";

    await createMessage(owner, thread, text);

    expect(await fetchMessages(applicant, thread)).toMatchObject([{ text, senderId: owner.id }]);
  });

  test("keeps the text out of the log", async () => {
    const { owner, thread } = await createJobThread();

    await createMessage(owner, thread, "Confidential instructions");

    expect(JSON.stringify(logEntries)).not.toContain("Confidential");
  });

  test("numbers concurrent messages without gaps", async () => {
    const { owner, applicant, thread } = await createJobThread();

    await Promise.all(
      [owner, applicant, owner, applicant, owner].map((sender) => createMessage(sender, thread)),
    );

    const messages = await fetchMessages(owner, thread);
    expect(messages.map((message) => message.sequence)).toEqual([5, 4, 3, 2, 1]);
  });

  test("stores 20 concurrent sends of one clientMessageId once", async () => {
    const { owner, thread } = await createJobThread();
    const input = buildMessageInput();

    await Promise.all(
      Array.from({ length: 20 }, () =>
        owner.post(`/threads/${thread.id}/messages`, input).expect(201),
      ),
    );

    expect(await fetchMessages(owner, thread)).toHaveLength(1);
  });

  test("acknowledges a resend after the thread has become read-only", async () => {
    const { owner, applicant, thread } = await createJobThread();
    const { id, clientMessageId, text } = await createMessage(owner, thread);
    await suspendUser(applicant);

    const response = await owner.post(`/threads/${thread.id}/messages`, { clientMessageId, text });

    expect(response.body.id).toBe(id);
  });
});

test("an earlier page is not shifted by new messages", async () => {
  const { owner, thread } = await createJobThread();
  const path = `/threads/${thread.id}/messages`;
  for (const text of ["First", "Second", "Third"]) await createMessage(owner, thread, text);
  const { body: firstPage } = await owner.get(path).query({ limit: 2 });
  await createMessage(owner, thread, "Fourth");

  const response = await owner.get(path).query({ cursor: firstPage.nextCursor });

  expect(response.body).toMatchObject({ items: [{ text: "First" }], nextCursor: null });
});

test.each([
  { action: "read the thread", method: "get", subpath: "" },
  { action: "read the messages", method: "get", subpath: "/messages" },
  { action: "send a message", method: "post", subpath: "/messages", body: buildMessageInput() },
  { action: "mark the thread as read", method: "put", subpath: "/read", body: { sequence: 1 } },
])("a third user cannot $action", async ({ method, subpath, body }) => {
  const { thread } = await createJobThread();
  const thirdUser = await createUser();

  const response = await thirdUser[method](`/threads/${thread.id}${subpath}`, body);

  expect(response.body.code).toBe("not_found");
});

describe.each([
  ["is blocked by the user", ({ owner, applicant }) => owner.put(`/me/blocks/${applicant.id}`)],
  ["has blocked the user", ({ owner, applicant }) => applicant.put(`/me/blocks/${owner.id}`)],
  ["is suspended", ({ applicant }) => suspendUser(applicant)],
  ["is deleted", ({ applicant }) => applicant.delete("/me")],
])("when the other member %s", (_description, endContact) => {
  async function createReadOnlyThread() {
    const { owner, applicant, thread } = await createJobThread();
    await createMessage(applicant, thread, "Earlier message");
    await endContact({ owner, applicant });
    return { owner, thread };
  }

  test("the thread stays readable", async () => {
    const { owner, thread } = await createReadOnlyThread();

    expect(await fetchThread(owner, thread)).toMatchObject({
      isReadOnly: true,
      lastMessage: { text: "Earlier message" },
    });
  });

  test("a new message is refused", async () => {
    const { owner, thread } = await createReadOnlyThread();

    const response = await owner.post(`/threads/${thread.id}/messages`, buildMessageInput());

    expect(response.body.code).toBe("thread_read_only");
  });
});
