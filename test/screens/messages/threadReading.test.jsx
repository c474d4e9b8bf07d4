import { act, screen, waitFor } from "@testing-library/react-native";

import ThreadScreen from "@/app/messages/ThreadScreen";
import { appBackgrounded } from "@/store/lifecycleActions";

import { throwProblem } from "../../fakeApi/responses";
import {
  buildMapThread,
  buildMessage,
  buildMessages,
  buildOwnMessage,
  buildThread,
} from "../../fixtures/messages";
import { buildUserSummary } from "../../fixtures/users";
import { renderScreen } from "../../support/renderScreen";
import { layOutChat, renderThread } from "./renderThread";

const READ_ROUTE = "PUT /threads/{id}/read";
const MESSAGES_ROUTE = "GET /threads/{id}/messages";

test("shows a message with its sender and its time in Turkey", async () => {
  const thread = buildThread();

  await renderThread(thread, { messages: [buildMessage(thread, { text: "Günaydın" })] });

  expect(
    await screen.findByRole("button", { name: "Av. Deniz Şahin: Günaydın, 08:47" }),
  ).toBeVisible();
});

test("starts a new day at midnight in Turkey", async () => {
  const thread = buildThread();
  const messages = [
    buildMessage(thread, { sequence: 1, sentAt: "2027-01-10T20:59:00.000Z" }),
    buildMessage(thread, { sequence: 2, sentAt: "2027-01-10T21:01:00.000Z" }),
  ];

  await renderThread(thread, { messages });

  expect(await screen.findAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
});

test("shows a skeleton while the messages load", async () => {
  await renderThread(buildThread(), {
    handlers: { [MESSAGES_ROUTE]: () => new Promise(() => {}) },
  });

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeVisible();
});

test("invites the first message in an empty thread", async () => {
  await renderThread(buildThread());

  expect(await screen.findByText("Write the first one below.")).toBeVisible();
});

test("invites no message in an empty read-only thread", async () => {
  await renderThread(buildThread({ isReadOnly: true }));

  await screen.findByRole("heading", { name: "No messages yet" });

  expect(screen.queryByText("Write the first one below.")).toBeNull();
});

test("loads the conversation on Retry after a failure", async () => {
  const thread = buildThread();
  const routes = ["GET /threads", "GET /threads/{id}", MESSAGES_ROUTE];
  const { fakeApi, user } = await renderScreen(ThreadScreen, {
    params: { threadId: thread.id },
    state: { threads: [thread], messages: buildMessages(thread, 1) },
    handlers: Object.fromEntries(
      routes.map((route) => [route, () => throwProblem("internal_error")]),
    ),
  });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  routes.forEach(fakeApi.resetHandler);

  await user.press(retryButton);
  await layOutChat();

  expect(await screen.findByText("Message 1")).toBeVisible();
});

test("loads an earlier page", async () => {
  const thread = buildThread();
  const [earlierMessage, laterMessage] = buildMessages(thread, 2);
  const getPage = ({ query }) =>
    query.cursor
      ? { items: [earlierMessage], nextCursor: null }
      : { items: [laterMessage], nextCursor: "1" };
  const { user } = await renderThread(thread, { handlers: { [MESSAGES_ROUTE]: getPage } });

  await user.press(await screen.findByRole("button", { name: "Load earlier messages" }));

  expect(await screen.findByText("Message 1")).toBeVisible();
});

test("opens the thread's job", async () => {
  const thread = buildThread();
  const { user, getCurrentRoute } = await renderThread(thread);

  await user.press(screen.getByRole("button", { name: /^Witness hearing/ }));

  expect(getCurrentRoute()).toEqual({ name: "JobDetail", params: { jobId: thread.jobId } });
});

test("names the venue of a map thread", async () => {
  await renderThread(buildMapThread());

  expect(screen.getByText("Ankara Adliyesi")).toBeVisible();
});

test("marks a message that arrives in the open thread as read", async () => {
  const thread = buildThread();
  const { fakeApi, receiveMessage } = await renderThread(thread);

  await receiveMessage(buildMessage(thread));

  await waitFor(() =>
    expect(fakeApi.getRequests(READ_ROUTE)).toMatchObject([{ body: { sequence: 1 } }]),
  );
});

test("leaves a message unread while the app is in the background", async () => {
  const thread = buildThread();
  const { fakeApi, store, receiveMessage } = await renderThread(thread);
  await act(async () => store.dispatch(appBackgrounded()));

  await receiveMessage(buildMessage(thread));

  await screen.findByText("Message 1");
  expect(fakeApi.getRequests(READ_ROUTE)).toEqual([]);
});

test("shows a sent message as read when the receipt arrives", async () => {
  const thread = buildThread();
  const { services } = await renderThread(thread, { messages: [buildOwnMessage(thread)] });
  await screen.findByRole("button", { name: "You: Message 1, 08:47, Sent" });

  const receipt = { threadId: thread.id, userId: thread.counterpart.id, sequence: 1 };
  await act(async () => services.socketServer.emit("thread:read", receipt));

  expect(await screen.findByRole("button", { name: "You: Message 1, 08:47, Read" })).toBeVisible();
});

test("replaces the composer with a notice in a former member's thread", async () => {
  const counterpart = buildUserSummary({ deleted: true, fullName: null, barCity: null });

  await renderThread(buildThread({ counterpart, isReadOnly: true }));

  expect(screen.getByText(/can no longer send messages/)).toBeVisible();
  expect(screen.queryByLabelText("Message")).toBeNull();
});
