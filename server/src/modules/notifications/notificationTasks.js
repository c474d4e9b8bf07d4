import { sendPush } from "../push/pushService.js";
import { findMailRecipient, getJobForNotification } from "./notificationQueries.js";
import {
  buildJobUrl,
  buildNotificationMail,
  describeJob,
  NOTIFICATION_TITLES,
} from "./notificationTexts.js";

export async function emitNotification({ realtime }, { userIds, type, jobId }) {
  realtime.emitToUsers(userIds, "notification:new", { type, jobId });
}

export async function pushNotification(dependencies, { userIds, type, jobId }) {
  const job = await getJobForNotification(dependencies.pool, jobId);
  // A received review is shown on the profile, not on its job.
  const url = type === "review_received" ? "yerime://profile" : buildJobUrl(jobId);
  await sendPush(dependencies, {
    userIds,
    collapseId: `${type}:${jobId}`,
    data: { type, jobId, url },
    buildText: (language) => ({
      title: NOTIFICATION_TITLES[type][language],
      body: describeJob(job, language),
    }),
    retryTask: { name: "pushNotification", payload: { type, jobId } },
  });
}

export async function mailNotification({ pool, mailer }, { userId, type, jobId }) {
  const recipient = await findMailRecipient(pool, userId);
  if (!recipient) return;

  const job = await getJobForNotification(pool, jobId);
  const mail = buildNotificationMail({ type, job, language: recipient.language });
  await mailer.sendMail({ to: recipient.email, ...mail });
}
