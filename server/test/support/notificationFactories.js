import { notifyUsers } from "../../src/modules/notifications/notificationService.js";
import { createOpenJob } from "./jobFactories.js";
import { clock, pool } from "./testServer.js";

/** Notifies `users` about `job`, by default a new one, which it returns. Other options are those of `notifyUsers`. */
export async function createNotifications(users, { job, ...options } = {}) {
  const notifiedJob = job ?? (await createOpenJob()).job;
  await notifyUsers(pool, {
    userIds: users.map((user) => user.id),
    type: "job_assigned",
    jobId: notifiedJob.id,
    now: clock.now(),
    ...options,
  });
  return notifiedJob;
}
