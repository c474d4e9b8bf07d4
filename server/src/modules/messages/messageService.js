import { runInTransaction } from "../../db/transaction.js";
import { ApiError } from "../../http/apiError.js";
import { getUserRoom } from "../../realtime/rooms.js";
import { enqueueTask } from "../../tasks/enqueueTask.js";
import { consumeUserLimit } from "../safety/userLimits.js";
import { findMessageByClientId, insertMessage } from "./messageQueries.js";
import { advanceReadSequence, advanceThread, getThreadAccess } from "./threadQueries.js";

export function getThreadRoom(threadId) {
  return `thread:${threadId}`;
}

async function storeMessage(client, input) {
  const { threadId, senderId } = input;
  const access = await getThreadAccess(client, { threadId, userId: senderId, locksThread: true });
  const existingMessage = await findMessageByClientId(client, input);
  if (existingMessage) return { message: existingMessage, isNew: false };
  if (access.isReadOnly) throw new ApiError("thread_read_only");

  const recipientId = access.counterpartId;
  const message = await insertMessage(client, { ...input, sequence: access.lastSequence + 1 });
  await advanceThread(client, message);
  const jobKey = `pushMessage:${threadId}:${recipientId}`;
  await enqueueTask(client, "pushMessage", { threadId, recipientId }, { jobKey });
  return { message, isNew: true, recipientId };
}

/**
 * Stores a message and emits it to every socket of both members, whether or not it has joined the
 * thread's room. A repeated `clientMessageId` returns the first message and has no other effect.
 *
 * @param {{ threadId: string, senderId: string, clientMessageId: string, text: string }} input
 */
export async function sendMessage(dependencies, input) {
  const { pool, clock, realtime } = dependencies;
  await consumeUserLimit(dependencies, { userId: input.senderId, action: "sendMessage" });

  const { message, isNew, recipientId } = await runInTransaction(pool, (client) =>
    storeMessage(client, { ...input, now: clock.now() }),
  );
  if (isNew) realtime.emitToUsers([input.senderId, recipientId], "message:new", message);
  return message;
}

/** Marks the messages up to `sequence` as read, and emits the receipt. */
export async function markThreadRead({ pool, realtime }, { threadId, userId, sequence }) {
  const { receipt, hasChanged } = await runInTransaction(pool, async (client) => {
    const { lastSequence } = await getThreadAccess(client, { threadId, userId, locksThread: true });
    const position = { threadId, userId, sequence: Math.min(sequence, lastSequence) };
    return { receipt: position, hasChanged: await advanceReadSequence(client, position) };
  });
  if (!hasChanged) return;

  // The user room updates the unread counts on the reader's other devices.
  realtime.emitToRooms([getThreadRoom(threadId), getUserRoom(userId)], "thread:read", receipt);
}
