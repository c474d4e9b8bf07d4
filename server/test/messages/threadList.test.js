import { describe, expect, test } from "vitest";
import { createJobThread, createMessage, fetchThread } from "../support/messageFactories.js";
import { clock } from "../support/testServer.js";

async function fetchThreadIds(user) {
  const response = await user.get("/threads").expect(200);
  return response.body.items.map((thread) => thread.id);
}

function markRead(user, thread, sequence) {
  return user.put(`/threads/${thread.id}/read`, { sequence }).expect(204);
}

describe("the thread list", () => {
  test("shows an empty thread only to the member who opened it", async () => {
    const { owner, applicant, thread } = await createJobThread();

    expect(await fetchThreadIds(owner)).toEqual([thread.id]);
    expect(await fetchThreadIds(applicant)).toEqual([]);
  });

  test("shows the last message and the unread count", async () => {
    const { owner, applicant, thread } = await createJobThread();
    await createMessage(owner, thread, "First");
    await createMessage(owner, thread, "Second");

    const response = await applicant.get("/threads");

    expect(response.body.items).toMatchObject([
      { lastMessage: { text: "Second" }, unreadCount: 2 },
    ]);
  });

  test("puts the thread with the latest message first", async () => {
    const { owner, applicant, thread: olderThread } = await createJobThread();
    clock.advance({ minutes: 1 });
    const { thread: newerThread } = await createJobThread({ owner });
    clock.advance({ minutes: 1 });

    await createMessage(applicant, olderThread);

    expect(await fetchThreadIds(owner)).toEqual([olderThread.id, newerThread.id]);
  });

  test("pages through threads that have the same time", async () => {
    const { owner } = await createJobThread();
    await createJobThread({ owner });
    await createJobThread({ owner });

    const { body: firstPage } = await owner.get("/threads").query({ limit: 2 });
    const { body: lastPage } = await owner.get("/threads").query({ cursor: firstPage.nextCursor });

    const pagedIds = [...firstPage.items, ...lastPage.items].map((thread) => thread.id);
    expect(pagedIds).toEqual(await fetchThreadIds(owner));
  });
});

describe("read state", () => {
  test("counts the other member's messages after the read position as unread", async () => {
    const { owner, applicant, thread } = await createJobThread();
    await createMessage(owner, thread);
    await createMessage(applicant, thread);
    await createMessage(owner, thread);

    await markRead(applicant, thread, 1);

    expect(await fetchThread(applicant, thread)).toMatchObject({ unreadCount: 1 });
  });

  test("is not advanced by sending, which an outbox does unattended", async () => {
    const { owner, applicant, thread } = await createJobThread();
    await createMessage(owner, thread);

    await createMessage(applicant, thread);

    expect(await fetchThread(applicant, thread)).toMatchObject({ unreadCount: 1 });
  });

  test("never moves backwards", async () => {
    const { owner, applicant, thread } = await createJobThread();
    await createMessage(owner, thread);
    await createMessage(owner, thread);
    await markRead(applicant, thread, 2);

    await markRead(applicant, thread, 1);

    expect(await fetchThread(owner, thread)).toMatchObject({ counterpartReadSequence: 2 });
  });

  test("never passes the last message", async () => {
    const { owner, applicant, thread } = await createJobThread();
    await createMessage(owner, thread);

    await markRead(applicant, thread, 50);

    expect(await fetchThread(owner, thread)).toMatchObject({ counterpartReadSequence: 1 });
  });

  test("is summed over threads for the badge", async () => {
    const first = await createJobThread();
    const second = await createJobThread({ owner: first.owner });
    await createMessage(first.applicant, first.thread);
    await createMessage(second.applicant, second.thread);
    await createMessage(second.applicant, second.thread);

    const response = await first.owner.get("/me/unread-counts");

    expect(response.body.messages).toBe(3);
  });
});
