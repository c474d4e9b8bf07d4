import {
  draftChanged,
  messageDiscarded,
  messageRetried,
  queueMessage,
  selectDraft,
  selectNextWaitingMessage,
  selectOutboxMessages,
} from "@/store/outboxSlice";
import { sessionExpired } from "@/store/sessionSlice";
import { signOut, startSession } from "@/store/sessionThunks";

import { createId } from "../../fixtures/ids";
import { buildThread } from "../../fixtures/messages";
import { buildMe } from "../../fixtures/users";
import { flushPromises } from "../../support/flushPromises";
import { startTestStore, waitForState } from "../../support/startTestStore";

const thread = buildThread();

async function startOutbox() {
  const app = await startTestStore({ state: { threads: [thread] } });

  return {
    ...app,
    socketServer: app.services.socketServer,
    queueTexts: (...texts) =>
      texts.forEach((text) => app.store.dispatch(queueMessage({ threadId: thread.id, text }))),
    getStoredTexts: () => app.fakeApi.state.messages.map(({ text }) => text),
  };
}

function waitUntilFlushed(store) {
  return waitForState(store, (state) => !selectNextWaitingMessage(state));
}

afterEach(() => jest.useRealTimers());

test("sends offline messages once and in order after a restart and a lost acknowledgement", async () => {
  const { socketServer, queueTexts, getStoredTexts, restartStore, setOnline } = await startOutbox();
  await setOnline(false);
  queueTexts("First", "Second", "Third");
  const restartedStore = await restartStore();
  socketServer.handleMessageSend.mockImplementationOnce((payload) => {
    socketServer.storeMessage(payload);
    throw new Error("Acknowledgement timeout");
  });

  await setOnline(true);

  await waitUntilFlushed(restartedStore);
  expect(socketServer.handleMessageSend).toHaveBeenCalledTimes(4);
  expect(getStoredTexts()).toEqual(["First", "Second", "Third"]);
});

test.each([
  [{ status: 500, code: "internal_error" }, 1000],
  [{ status: 429, code: "rate_limited", retryAfterSeconds: 90 }, 90_000],
])("retries %j in order after %i ms", async (error, delayMs) => {
  const { socketServer, queueTexts, getStoredTexts } = await startOutbox();
  jest.useFakeTimers();
  socketServer.handleMessageSend.mockReturnValueOnce({ error });
  queueTexts("First", "Second");

  await jest.advanceTimersByTimeAsync(delayMs - 1);
  const textsBeforeRetry = getStoredTexts();
  await jest.advanceTimersByTimeAsync(1);

  expect(textsBeforeRetry).toEqual([]);
  expect(getStoredTexts()).toEqual(["First", "Second"]);
});

test("keeps a refused message without blocking the next one", async () => {
  const { store, socketServer, queueTexts, getStoredTexts } = await startOutbox();
  socketServer.handleMessageSend.mockReturnValueOnce({
    error: { status: 400, code: "validation_failed" },
  });

  queueTexts("Refused", "Accepted");

  await waitUntilFlushed(store);
  expect(selectOutboxMessages(store.getState())).toMatchObject([
    { text: "Refused", errorCode: "validation_failed" },
  ]);
  expect(getStoredTexts()).toEqual(["Accepted"]);
});

test("sends the next message after the refusal of one that was deleted in flight", async () => {
  const { store, socketServer, queueTexts, getStoredTexts, setOnline } = await startOutbox();
  await setOnline(false);
  queueTexts("Deleted", "Accepted");
  socketServer.handleMessageSend.mockImplementationOnce(({ clientMessageId }) => {
    store.dispatch(messageDiscarded({ clientMessageId }));
    return { error: { status: 403, code: "thread_read_only" } };
  });

  await setOnline(true);
  await flushPromises();

  expect(getStoredTexts()).toEqual(["Accepted"]);
});

test("ignores a retry of a message that has left the outbox", async () => {
  const { store } = await startOutbox();

  store.dispatch(messageRetried({ clientMessageId: createId() }));

  expect(selectOutboxMessages(store.getState())).toEqual([]);
});

test("keeps a draft across a restart", async () => {
  const { store, restartStore } = await startOutbox();
  store.dispatch(draftChanged({ threadId: thread.id, text: "Unfinished" }));

  const restartedStore = await restartStore();

  expect(selectDraft(restartedStore.getState(), thread.id)).toBe("Unfinished");
});

describe("with a message that awaits a retry", () => {
  async function queueRateLimitedMessage() {
    const app = await startOutbox();
    jest.useFakeTimers({ advanceTimers: true });
    const error = { status: 429, code: "rate_limited", retryAfterSeconds: 3600 };
    await new Promise((resolve) => {
      app.socketServer.handleMessageSend.mockImplementationOnce(() => {
        resolve();
        return { error };
      });
      app.queueTexts("Private text");
    });
    return app;
  }

  test("sends it when the same user signs in after the session expired", async () => {
    const { store, getStoredTexts } = await queueRateLimitedMessage();
    store.dispatch(sessionExpired());

    await store.dispatch(startSession({ token: "next-token", user: buildMe() }));

    await waitUntilFlushed(store);
    expect(getStoredTexts()).toEqual(["Private text"]);
  });

  test.each([
    ["a sign-out", signOut],
    ["an expired session", sessionExpired],
  ])("discards it when another user signs in after %s", async (_description, endSession) => {
    const { store, getStoredTexts, restartStore } = await queueRateLimitedMessage();
    await store.dispatch(endSession());

    await store.dispatch(startSession({ token: "next-token", user: buildMe({ id: createId() }) }));

    await waitUntilFlushed(await restartStore());
    expect(getStoredTexts()).toEqual([]);
  });
});
