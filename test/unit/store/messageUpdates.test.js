import { waitFor } from "@testing-library/react-native";

import { messagesApi, selectListedThreads } from "@/store/messagesApi";
import { signOut } from "@/store/sessionThunks";

import { buildMessage, buildMessages, buildThread } from "../../fixtures/messages";
import { CURRENT_USER_ID } from "../../fixtures/users";
import { flushPromises } from "../../support/flushPromises";
import { startTestStore, waitForState } from "../../support/startTestStore";

const { listMessages } = messagesApi.endpoints;

/** Starts a store that has cached one thread with one unread message. */
async function startWithCachedThread() {
  const thread = buildThread({ unreadCount: 1 });
  const messages = buildMessages(thread, 1);
  const app = await startTestStore({ state: { threads: [thread], messages } });
  const selectMessages = listMessages.select(thread.id);
  await waitForState(app.store, (state) => selectMessages(state).isSuccess);

  return {
    ...app,
    thread,
    socketServer: app.services.socketServer,
    storeNextMessage() {
      messages.push(buildMessage(thread, { sequence: messages.length + 1 }));
      return messages.at(-1);
    },
    getCachedSequences: () =>
      selectMessages(app.store.getState()).data?.pages[0].items.map(({ sequence }) => sequence),
    getCachedThreads: () => selectListedThreads(app.store.getState()),
  };
}

test("applies a message that is reported twice once", async () => {
  const { socketServer, storeNextMessage, getCachedSequences, getCachedThreads } =
    await startWithCachedThread();
  const message = storeNextMessage();

  socketServer.emit("message:new", message);
  socketServer.emit("message:new", message);

  expect(getCachedSequences()).toEqual([2, 1]);
  expect(getCachedThreads()).toMatchObject([{ unreadCount: 2, lastMessage: message }]);
});

test("fetches the message that a gap in the sequence reveals", async () => {
  const { socketServer, storeNextMessage, getCachedSequences } = await startWithCachedThread();
  storeNextMessage();

  socketServer.emit("message:new", storeNextMessage());

  await waitFor(() => expect(getCachedSequences()).toEqual([3, 2, 1]));
});

test("fetches missed messages when the socket reconnects", async () => {
  const { socketServer, storeNextMessage, getCachedSequences } = await startWithCachedThread();
  socketServer.getSocket().disconnect("transport close");
  storeNextMessage();

  socketServer.getSocket().connect();

  await waitFor(() => expect(getCachedSequences()).toEqual([2, 1]));
});

test("keeps a message that arrives before an older response", async () => {
  const { fakeApi, store, thread, socketServer, storeNextMessage, getCachedSequences } =
    await startWithCachedThread();
  const stalePage = { items: [...fakeApi.state.messages], nextCursor: null };
  fakeApi.setHandler("GET /threads/{id}/messages", () => {
    socketServer.emit("message:new", storeNextMessage());
    return stalePage;
  });

  await store.dispatch(listMessages.initiate(thread.id, { forceRefetch: true }));

  await waitFor(() => expect(getCachedSequences()).toEqual([2, 1]));
});

test("lists a thread that was created after connecting", async () => {
  const { fakeApi, socketServer, getCachedThreads } = await startWithCachedThread();
  const newThread = buildThread();
  const message = buildMessage(newThread);
  fakeApi.state.threads.push(newThread);
  fakeApi.state.messages.push(message);

  socketServer.emit("message:new", message);

  await waitFor(() => expect(getCachedThreads()).toHaveLength(2));
});

test("clears the unread count of a thread that was read on another device", async () => {
  const { thread, socketServer, getCachedThreads } = await startWithCachedThread();

  socketServer.emit("thread:read", { threadId: thread.id, userId: CURRENT_USER_ID, sequence: 1 });

  expect(getCachedThreads()).toMatchObject([{ unreadCount: 0 }]);
});

test("keeps no thread or message after sign-out", async () => {
  const { store, getCachedSequences, getCachedThreads } = await startWithCachedThread();

  await store.dispatch(signOut());

  expect(getCachedThreads()).toEqual([]);
  expect(getCachedSequences()).toBeUndefined();
});

test("updates the job summary in the thread list after a job event", async () => {
  const { fakeApi, socketServer, thread, getCachedThreads } = await startWithCachedThread();
  fakeApi.state.threads = [{ ...thread, job: { ...thread.job, title: "Changed" } }];

  socketServer.emit("job:changed", { jobId: thread.jobId });

  await waitFor(() => expect(getCachedThreads()[0].job.title).toBe("Changed"));
});

describe("thread:changed", () => {
  test("fetches a message whose own event was lost", async () => {
    const { socketServer, thread, storeNextMessage, getCachedSequences, getCachedThreads } =
      await startWithCachedThread();
    const message = storeNextMessage();

    socketServer.emit("thread:changed", { threadId: thread.id, lastSequence: message.sequence });

    await waitFor(() => expect(getCachedSequences()).toEqual([2, 1]));
    expect(getCachedThreads()).toMatchObject([{ lastMessage: message }]);
  });

  test("fetches nothing for a message that has arrived", async () => {
    const { fakeApi, socketServer, thread, storeNextMessage } = await startWithCachedThread();
    const message = storeNextMessage();
    socketServer.emit("message:new", message);

    socketServer.emit("thread:changed", { threadId: thread.id, lastSequence: message.sequence });
    await flushPromises();

    expect(fakeApi.getRequests("GET /threads")).toHaveLength(1);
    expect(fakeApi.getRequests("GET /threads/{id}/messages")).toHaveLength(1);
  });
});
