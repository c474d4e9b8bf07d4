import { act, screen } from "@testing-library/react-native";

import ThreadListScreen from "@/app/messages/ThreadListScreen";
import ThreadScreen from "@/app/messages/ThreadScreen";
import { messagesApi } from "@/store/messagesApi";
import { queueMessage } from "@/store/outboxSlice";

import { throwProblem } from "../../fakeApi/responses";
import {
  buildMapThread,
  buildMessage,
  buildOwnMessage,
  buildThread,
} from "../../fixtures/messages";
import { renderScreen } from "../../support/renderScreen";
import { waitForState } from "../../support/startTestStore";
import { layOutChat } from "./renderThread";

test("shows a thread with its job, last message and unread count", async () => {
  const thread = buildThread({ unreadCount: 2 });

  await renderScreen(ThreadListScreen, {
    state: { threads: [thread], messages: [buildMessage(thread)] },
  });

  const name =
    "Av. Deniz Şahin, Witness hearing, 12th Labour Court · 12 Jan, Message 1, 08:47, 2 unread messages";
  expect(await screen.findByRole("button", { name })).toBeVisible();
});

test("shows the venue of a map thread", async () => {
  await renderScreen(ThreadListScreen, { state: { threads: [buildMapThread()] } });

  expect(await screen.findByText("From the map · Ankara Adliyesi")).toBeVisible();
});

test("shows the user's own last message literally, after a prefix", async () => {
  const thread = buildThread();
  const messages = [buildOwnMessage(thread, { text: "<b>{{text}}</b> $t(messages.title) & $&" })];

  await renderScreen(ThreadListScreen, { state: { threads: [thread], messages } });

  expect(await screen.findByText(`You: ${messages[0].text}`)).toBeVisible();
});

test("previews a waiting message", async () => {
  const thread = buildThread();
  const { store, setOnline } = await renderScreen(ThreadListScreen, {
    state: { threads: [thread] },
  });
  await screen.findByText("Av. Deniz Şahin");
  await setOnline(false);

  await act(async () => store.dispatch(queueMessage({ threadId: thread.id, text: "Hello" })));

  expect(screen.getByText("Waiting: Hello")).toBeVisible();
});

test("leads from the empty state to the open jobs", async () => {
  const { user, getCurrentRoute } = await renderScreen(ThreadListScreen);

  await user.press(await screen.findByRole("button", { name: "Browse jobs" }));

  expect(getCurrentRoute()).toEqual({ name: "Jobs", params: { segment: "open" } });
});

test("shows a failure as an error, not as an empty list", async () => {
  await renderScreen(ThreadListScreen, {
    handlers: { "GET /threads": () => throwProblem("internal_error") },
  });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeVisible();
});

test("opens an unread thread offline although it was never opened", async () => {
  const thread = buildThread({ unreadCount: 1 });
  const { store, user, setOnline } = await renderScreen(ThreadListScreen, {
    state: { threads: [thread], messages: [buildMessage(thread)] },
    screens: { Thread: ThreadScreen },
  });
  await act(() =>
    waitForState(
      store,
      (state) => messagesApi.endpoints.listMessages.select(thread.id)(state).isSuccess,
    ),
  );
  await setOnline(false);

  await user.press(await screen.findByRole("button", { name: /^Av. Deniz Şahin/ }));
  await layOutChat();

  expect(screen.getByRole("button", { name: "Av. Deniz Şahin: Message 1, 08:47" })).toBeVisible();
});
