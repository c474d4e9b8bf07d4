import sql from "sql-template-tag";
import { queryRows } from "../db/query.js";

// graphile-worker timestamps its rows with the database's time, so these statements use now().

/**
 * Makes the tasks of a killed process available again; graphile-worker alone would wait 4 hours.
 * A worker counts as dead when it has held a task for `config.taskLockTimeoutSeconds`.
 */
export async function unlockAbandonedTasks({ pool, config }) {
  await queryRows(
    pool,
    sql`
      SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
      FROM graphile_worker.jobs
      WHERE locked_at < now() - make_interval(secs => ${config.taskLockTimeoutSeconds})
      HAVING count(*) > 0`,
  );
}

/** Deletes tasks whose last attempt failed more than 7 days ago. */
export async function deleteFailedTasks({ pool }) {
  await queryRows(
    pool,
    sql`
      SELECT FROM graphile_worker.complete_jobs(ARRAY(
        SELECT id FROM graphile_worker.jobs
        WHERE attempts >= max_attempts AND updated_at < now() - interval '7 days'
        LIMIT 1000
      ))`,
  );
}
