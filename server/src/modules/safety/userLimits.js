import { secondsInDay, secondsInHour } from "date-fns/constants";
import { createRateLimit } from "../../db/rateLimits.js";

const USER_LIMITS = {
  postJob: { configKey: "limitJobs", windowSeconds: secondsInDay },
  apply: { configKey: "limitApplications", windowSeconds: secondsInDay },
  createThread: { configKey: "limitThreads", windowSeconds: secondsInDay },
  sendMessage: { configKey: "limitMessages", windowSeconds: secondsInHour },
  upload: { configKey: "limitUploads", windowSeconds: secondsInDay },
  submitPurchase: { configKey: "limitPurchases", windowSeconds: secondsInHour },
  report: { configKey: "limitReports", windowSeconds: secondsInDay },
  export: { configKey: "limitExports", windowSeconds: secondsInDay },
};

/**
 * Counts one `action` of `userId`. Call it outside a transaction: waiting inside one for a second
 * connection can deadlock the pool.
 *
 * @throws {import("../../http/apiError.js").ApiError} `rate_limited` if the limit is exhausted.
 */
export async function consumeUserLimit({ pool, config }, { userId, action }) {
  const { configKey, windowSeconds } = USER_LIMITS[action];
  const limit = { key: `${action}:${userId}`, maxCount: config[configKey], windowSeconds };
  await createRateLimit(pool, limit).consume();
}
