import { act, fireEvent, screen } from "@testing-library/react-native";

import { queueMessage } from "@/store/outboxSlice";

import { buildThread } from "../../fixtures/messages";
import { getComposer, renderThread } from "./renderThread";

async function renderRefusedMessage(thread = buildThread()) {
  const app = await renderThread(thread);
  app.services.socketServer.handleMessageSend.mockReturnValueOnce({
    error: { status: 403, code: "thread_read_only" },
  });
  await act(async () => app.store.dispatch(queueMessage({ threadId: thread.id, text: "Hello" })));
  await screen.findByRole("button", { name: "You: Hello, Not sent" });
  return app;
}

test("sends the trimmed text", async () => {
  const { sendText } = await renderThread(buildThread());

  await sendText("  Hello\n");

  expect(await screen.findByRole("button", { name: "You: Hello, 08:47, Sent" })).toBeVisible();
});

test("clears the composer after sending", async () => {
  const { sendText } = await renderThread(buildThread());

  await sendText("Hello");

  expect(getComposer()).toHaveDisplayValue("");
});

test.each([
  ["blank", " \n "],
  ["over the limit", "a".repeat(1001)],
])("disables Send for text that is %s", async (_description, text) => {
  await renderThread(buildThread());

  fireEvent.changeText(getComposer(), text);

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("counts text over the limit in code points, as the server does", async () => {
  await renderThread(buildThread());

  fireEvent.changeText(getComposer(), "👍".repeat(1001));

  expect(screen.getByRole("alert")).toHaveTextContent(/1001\/1000 characters/);
});

test("shows a message written offline as waiting", async () => {
  const { sendText, setOnline } = await renderThread(buildThread());
  await setOnline(false);

  await sendText("Hello");

  expect(screen.getByRole("button", { name: "You: Hello, Waiting" })).toBeVisible();
});

test("sends a waiting message on reconnect", async () => {
  const { sendText, setOnline } = await renderThread(buildThread());
  await setOnline(false);
  await sendText("Hello");

  await setOnline(true);

  expect(await screen.findByRole("button", { name: "You: Hello, 08:47, Sent" })).toBeVisible();
});

test("sends a refused message again on Retry", async () => {
  const { user } = await renderRefusedMessage();

  await user.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByRole("button", { name: "You: Hello, 08:47, Sent" })).toBeVisible();
});

test("offers no Retry in a read-only thread", async () => {
  await renderRefusedMessage(buildThread({ isReadOnly: true }));

  expect(screen.getByRole("button", { name: "Delete" })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

test("removes a refused message on Delete", async () => {
  const { user } = await renderRefusedMessage();

  await user.press(screen.getByRole("button", { name: "Delete" }));

  expect(screen.queryByText("Hello")).toBeNull();
});
