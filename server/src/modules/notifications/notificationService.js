import { enqueueTask } from "../../tasks/enqueueTask.js";
import { insertNotifications } from "./notificationQueries.js";

/**
 * Stores a notification for each of `userIds` and queues its delivery, in the transaction of `client`.
 *
 * @param {object} notification
 * @param {string} notification.type A NotificationType.
 * @param {string} [notification.actorId] Omitted when the server acted.
 * @param {boolean} [notification.sendsMail] Adds mail to the socket event and the push.
 */
export async function notifyUsers(client, { data = {}, sendsMail = false, ...notification }) {
  const { type, jobId } = notification;
  const userIds = await insertNotifications(client, { ...notification, data });
  if (userIds.length === 0) return;

  await enqueueTask(client, "emitNotification", { userIds, type, jobId });
  await enqueueTask(client, "pushNotification", { userIds, type, jobId });
  if (!sendsMail) return;

  // One task for each user, so that a retry sends no duplicate to the others.
  for (const userId of userIds) {
    await enqueueTask(client, "mailNotification", { userId, type, jobId });
  }
}
