import { sendPush } from "../push/pushService.js";
import { findUnreadThread, listLastMessages } from "./messageQueries.js";

const PUSH_BODIES = { en: "Sent you a message", tr: "Size bir mesaj gönderdi" };

/** Pushes the sender's name, never the text, unless `recipientId` has already read the thread. */
export async function pushMessage(dependencies, { threadId, recipientId }) {
  const { pool, realtime } = dependencies;
  const thread = await findUnreadThread(pool, { threadId, recipientId });
  if (!thread) return;

  // The first broadcast is lost if its process dies or loses the database after the commit. The app
  // ignores a repeated `sequence`, and fetches any earlier message that it lacks.
  const [lastMessage] = await listLastMessages(pool, [thread]);
  realtime.emitToUsers([recipientId], "message:new", lastMessage);

  await sendPush(dependencies, {
    userIds: [recipientId],
    collapseId: `message:${threadId}`,
    data: { type: "message", threadId, url: `yerime://threads/${threadId}` },
    buildText: (language) => ({ title: `Av. ${thread.senderName}`, body: PUSH_BODIES[language] }),
  });
}
