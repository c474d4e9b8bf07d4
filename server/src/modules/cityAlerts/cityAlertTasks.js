import { enqueueTask } from "../../tasks/enqueueTask.js";
import { buildJobUrl, describeJob } from "../notifications/notificationTexts.js";
import { sendPush } from "../push/pushService.js";
import { enqueueCityAlertBatches, findAlertJob } from "./cityAlertQueries.js";

const TITLE_PREFIXES = { en: "New job", tr: "Yeni ilan" };

/** Queues the fan-out of `jobId` in the caller's transaction, at a cost independent of followers. */
export function enqueueCityAlerts(client, jobId) {
  return enqueueTask(client, "fanOutCityAlerts", { jobId });
}

export async function fanOutCityAlerts({ pool, clock }, { jobId }) {
  const now = clock.now();
  const job = await findAlertJob(pool, { jobId, now });
  if (job) await enqueueCityAlertBatches(pool, { jobId, city: job.city, now });
}

/** Sends one batch. After a retry, `collapseId` makes a phone show the alert once. */
export async function pushCityAlert(dependencies, { jobId, userIds }) {
  const job = await findAlertJob(dependencies.pool, { jobId, now: dependencies.clock.now() });
  if (!job) return;

  await sendPush(dependencies, {
    userIds,
    collapseId: `city:${jobId}`,
    data: { type: "city_alert", jobId, url: buildJobUrl(jobId) },
    buildText: (language) => ({
      title: `${TITLE_PREFIXES[language]}: ${job.district}, ${job.city}`,
      body: describeJob(job, language),
    }),
    retryTask: { name: "pushCityAlert", payload: { jobId } },
  });
}
