import sql from "sql-template-tag";
import { queryRows } from "../db/query.js";

// With exponential backoff, the last attempt runs about 3.5 hours after the first.
export const DEFAULT_MAX_ATTEMPTS = 10;

/**
 * Queues the task `name`. If `database` is a transaction's client, the task commits with it.
 * A task runs at least once. `payload` holds ids, never personal data.
 *
 * @param {import("graphile-worker").TaskSpec} [options] `jobKey` replaces the pending task that has
 *   the same key. A lower `priority` runs first. Tasks with the same `queueName` run one at a time.
 */
export async function enqueueTask(database, name, payload = {}, options = {}) {
  const { maxAttempts = DEFAULT_MAX_ATTEMPTS, runAt, jobKey, priority, queueName } = options;
  await queryRows(
    database,
    sql`
      SELECT FROM graphile_worker.add_job(
        identifier => ${name},
        payload => ${JSON.stringify(payload)}::json,
        max_attempts => ${maxAttempts},
        run_at => ${runAt},
        job_key => ${jobKey},
        priority => ${priority},
        queue_name => ${queueName}
      )`,
  );
}
