import { act, screen } from "@testing-library/react-native";

import ThreadListScreen from "@/app/messages/ThreadListScreen";
import InitialsAvatar from "@/components/common/InitialsAvatar";
import MessageBubble from "@/components/messages/MessageBubble";

import { buildMessage, buildMessages, buildThread } from "../../fixtures/messages";
import { renderScreen } from "../../support/renderScreen";
import { getComposer, renderThread } from "./renderThread";

// Each row renders one of these components, so their calls record which rows rendered.
jest.mock("@/components/messages/MessageBubble", () =>
  jest.fn(jest.requireActual("@/components/messages/MessageBubble").default),
);
jest.mock("@/components/common/InitialsAvatar", () =>
  jest.fn(jest.requireActual("@/components/common/InitialsAvatar").default),
);

function getRenderedValues(component, getValue) {
  return [...new Set(component.mock.calls.map(([props]) => getValue(props)))];
}

async function renderThreeMessages() {
  const thread = buildThread();
  const app = await renderThread(thread, { messages: buildMessages(thread, 3) });
  await screen.findByText("Message 3");
  MessageBubble.mockClear();
  return { ...app, thread };
}

test("a keystroke renders no message row", async () => {
  const { user } = await renderThreeMessages();

  await user.type(getComposer(), "Hi");

  expect(getComposer()).toHaveDisplayValue("Hi");
  expect(MessageBubble).not.toHaveBeenCalled();
});

test("a received message renders only its own row", async () => {
  const { thread, receiveMessage } = await renderThreeMessages();

  await receiveMessage(buildMessage(thread, { sequence: 4 }));

  await screen.findByText("Message 4");
  expect(getRenderedValues(MessageBubble, ({ text }) => text)).toEqual(["Message 4"]);
});

test("a sent message renders only its own row", async () => {
  const { sendText } = await renderThreeMessages();

  await sendText("Hello");

  await screen.findByRole("button", { name: "You: Hello, 08:47, Sent" });
  expect(getRenderedValues(MessageBubble, ({ text }) => text)).toEqual(["Hello"]);
});

test("a received message renders only its thread's row in the list", async () => {
  const threads = [buildThread(), buildThread(), buildThread()];
  const { services } = await renderScreen(ThreadListScreen, { state: { threads } });
  await screen.findAllByText("No messages yet");
  InitialsAvatar.mockClear();

  await act(async () => services.socketServer.emit("message:new", buildMessage(threads[2])));

  await screen.findByText("Message 1");
  expect(getRenderedValues(InitialsAvatar, ({ user }) => user.id)).toEqual([
    threads[2].counterpart.id,
  ]);
});
