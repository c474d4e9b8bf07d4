import { sendPush } from "../push/pushService.js";
import { findUnreadThread } from "./messageQueries.js";

const PUSH_BODIES = { en: "Sent you a message", tr: "Size bir mesaj gönderdi" };

/** Pushes the sender's name, never the text, unless `recipientId` has already read the thread. */
export async function pushMessage(dependencies, { threadId, recipientId }) {
  const { pool, realtime } = dependencies;
  const thread = await findUnreadThread(pool, { threadId, recipientId });
  if (!thread) return;

  // `message:new` is lost if its process dies or loses the database after the commit. An app that
  // lacks `lastSequence` fetches the missing messages.
  const { lastSequence } = thread;
  realtime.emitToUsers([recipientId], "thread:changed", { threadId, lastSequence });

  await sendPush(dependencies, {
    userIds: [recipientId],
    collapseId: `message:${threadId}`,
    data: { type: "message", threadId, url: `yerime://threads/${threadId}` },
    buildText: (language) => ({ title: `Av. ${thread.senderName}`, body: PUSH_BODIES[language] }),
  });
}
