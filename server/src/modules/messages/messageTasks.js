import { sendPush } from "../push/pushService.js";
import { findUnreadSenderName } from "./messageQueries.js";

const PUSH_BODIES = { en: "Sent you a message", tr: "Size bir mesaj gönderdi" };

/** Pushes the sender's name, never the text, unless `recipientId` has already read the thread. */
export async function pushMessage(dependencies, { threadId, recipientId }) {
  const senderName = await findUnreadSenderName(dependencies.pool, { threadId, recipientId });
  if (!senderName) return;

  await sendPush(dependencies, {
    userIds: [recipientId],
    collapseId: `message:${threadId}`,
    data: { type: "message", threadId, url: `yerime://threads/${threadId}` },
    buildText: (language) => ({ title: `Av. ${senderName}`, body: PUSH_BODIES[language] }),
  });
}
