import { getOutboxStatus } from "@/store/outboxSlice";
import { getDateKey } from "@/utils/turkeyTime";

function getStoredStatus(message, { thread, userId }) {
  if (message.senderId !== userId) return "received";
  return message.sequence <= thread.counterpartReadSequence ? "read" : "sent";
}

/**
 * Merges the outbox messages of `thread` with its stored `messages` into gifted-chat's format,
 * newest first. `_id` stays the same when an outbox message is stored, so its row is not remounted.
 */
export function buildChatMessages({ thread, messages, outboxMessages, userId }) {
  // After a lost acknowledgement, a message is both stored and in the outbox.
  const storedClientIds = new Set(messages.map(({ clientMessageId }) => clientMessageId));
  const unsentMessages = outboxMessages
    .filter(
      (message) => message.threadId === thread.id && !storedClientIds.has(message.clientMessageId),
    )
    .map((message) => ({
      ...message,
      senderId: userId,
      sentAt: message.queuedAt,
      status: getOutboxStatus(message),
    }))
    .reverse();
  const storedMessages = messages.map((message) => ({
    ...message,
    status: getStoredStatus(message, { thread, userId }),
  }));

  const allMessages = [...unsentMessages, ...storedMessages];
  const dateKeys = allMessages.map(({ sentAt }) => getDateKey(sentAt));
  return allMessages.map((message, index) => ({
    ...message,
    _id: `${message.senderId}:${message.clientMessageId}`,
    user: { _id: message.senderId },
    // gifted-chat would group a `createdAt` by the device's days rather than Turkey's.
    startsDay: dateKeys[index] !== dateKeys[index + 1],
  }));
}
