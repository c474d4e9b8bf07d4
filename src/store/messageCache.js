// Functions over the `pages` of the `listMessages` and `listThreads` queries. Updates mutate an
// Immer draft and are idempotent.

/** Inserts `message` into the newest page in sequence order, unless it is cached or is older. */
export function insertMessage(pages, message) {
  const { items, nextCursor } = pages[0];
  const index = items.findIndex(({ sequence }) => sequence <= message.sequence);

  if (index === -1) {
    if (!nextCursor) items.push(message);
  } else if (items[index].sequence !== message.sequence) {
    items.splice(index, 0, message);
  }
}

/** Returns whether the newest page lacks a message between its oldest one and `lastSequence`. */
export function hasMissingMessages(pages, lastSequence) {
  const { items, nextCursor } = pages[0];
  const newestSequence = Math.max(lastSequence, items[0]?.sequence ?? 0);
  const oldestSequence = nextCursor ? items.at(-1).sequence : 1;
  return items.length < newestSequence - oldestSequence + 1;
}

export function getLastSequence(thread) {
  return thread.lastMessage?.sequence ?? 0;
}

/** Moves the thread of `message` to the top, if `message` directly follows its last message. */
export function applyLastMessage(pages, message, { isUnread }) {
  const isPrecedingThread = (thread) =>
    thread.id === message.threadId && getLastSequence(thread) === message.sequence - 1;
  const page = pages.find(({ items }) => items.some(isPrecedingThread));
  if (!page) return;

  const [thread] = page.items.splice(page.items.findIndex(isPrecedingThread), 1);
  thread.lastMessage = message;
  thread.lastAt = message.sentAt;
  if (isUnread) thread.unreadCount += 1;
  pages[0].items.unshift(thread);
}

/** Lowers the unread count of `threadId` to at most the number of messages after `sequence`. */
export function applyReadSequence(pages, { threadId, sequence }) {
  const thread = pages.flatMap((page) => page.items).find(({ id }) => id === threadId);
  if (!thread) return;

  const laterMessageCount = Math.max(getLastSequence(thread) - sequence, 0);
  thread.unreadCount = Math.min(thread.unreadCount, laterMessageCount);
}
