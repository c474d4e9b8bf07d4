import { buildChatMessages } from "@/app/messages/chatMessages";

import { buildOwnMessage, buildThread } from "../fixtures/messages";
import { CURRENT_USER_ID } from "../fixtures/users";

const thread = buildThread();
const storedMessage = buildOwnMessage(thread, { text: "Stored" });

function buildOutboxMessage(text, overrides) {
  return {
    threadId: thread.id,
    clientMessageId: text,
    text,
    queuedAt: storedMessage.sentAt,
    ...overrides,
  };
}

function mergeTexts(outboxMessages) {
  const chatMessages = buildChatMessages({
    thread,
    messages: [storedMessage],
    outboxMessages,
    userId: CURRENT_USER_ID,
  });
  return chatMessages.map(({ text }) => text);
}

test("puts unsent messages before stored ones, newest first", () => {
  expect(mergeTexts([buildOutboxMessage("First"), buildOutboxMessage("Second")])).toEqual([
    "Second",
    "First",
    "Stored",
  ]);
});

test("shows a message whose acknowledgement was lost once", () => {
  const { clientMessageId } = storedMessage;

  expect(mergeTexts([buildOutboxMessage("Stored", { clientMessageId })])).toEqual(["Stored"]);
});

test("omits the unsent messages of other threads", () => {
  expect(mergeTexts([buildOutboxMessage("Other", { threadId: "other-thread" })])).toEqual([
    "Stored",
  ]);
});
