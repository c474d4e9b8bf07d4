import { enqueueTask } from "../../tasks/enqueueTask.js";

/** Enqueues the fan-out for `jobId` in the caller's transaction, at a cost independent of followers. */
export function enqueueCityAlerts(client, jobId) {
  return enqueueTask(client, "fanOutCityAlerts", { jobId });
}
