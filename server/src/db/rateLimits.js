import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import sql from "sql-template-tag";
import { ApiError } from "../http/apiError.js";
import { queryRows } from "./query.js";

// rate-limiter-flexible measures its windows with Date.now(), not with the injected clock.

function createRateLimitError({ msBeforeNext }) {
  return new ApiError("rate_limited", {
    retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)),
  });
}

/**
 * Returns the counter `key`, shared by all processes, which allows `maxCount` uses in a window that
 * starts at the first use. If `database` is a transaction's client, the count commits with it.
 */
export function createRateLimit(database, { key, maxCount, windowSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: "client",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: "",
    points: maxCount,
    duration: windowSeconds,
  });

  return {
    /** Counts one use atomically. Throws `rate_limited` if it exceeds `maxCount`. */
    async consume() {
      await limiter.consume(key).catch((rejection) => {
        throw rejection instanceof RateLimiterRes ? createRateLimitError(rejection) : rejection;
      });
    },

    /** Throws `rate_limited` if no use remains, without counting one. */
    async assertAvailable() {
      const state = await limiter.get(key);
      if (state?.remainingPoints === 0) throw createRateLimitError(state);
    },

    /** Takes back one use. */
    async refund() {
      await limiter.reward(key);
    },
  };
}

export async function deleteExpiredRateLimits({ pool }) {
  await queryRows(pool, sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`);
}
