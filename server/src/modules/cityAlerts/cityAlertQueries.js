import sql from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { DEFAULT_MAX_ATTEMPTS } from "../../tasks/enqueueTask.js";
import { buildEntitlementSql } from "../memberships/entitlementQueries.js";
import { buildVisibilitySql } from "../safety/visibility.js";
import { FOLLOW_MATCHES_JOB_SQL } from "./cityFollowQueries.js";

const BATCH_SIZE = 500;
// Pushes about a user's own jobs and messages have priority 0, so they overtake waiting batches.
const BATCH_PRIORITY = 10;

/**
 * Queues one `pushCityAlert` task for each `BATCH_SIZE` recipients of `jobId`. It is a single
 * statement, so either every batch is queued or none is. `city` is the job's city; as a parameter
 * it lets the planner estimate the number of followers.
 */
export async function enqueueCityAlertBatches(database, { jobId, city, now }) {
  await queryRows(
    database,
    sql`
      WITH recipients AS (
        SELECT users.id, (row_number() OVER () - 1) / ${BATCH_SIZE} AS batch_index
        FROM jobs
        JOIN city_follows ON ${FOLLOW_MATCHES_JOB_SQL}
        JOIN users ON users.id = city_follows.user_id
        WHERE jobs.id = ${jobId}
          AND city_follows.city = ${city}
          AND users.city_alerts_enabled
          AND ${buildEntitlementSql({ userId: sql`users.id`, entitlement: "cityAlerts", now })}
          AND ${buildVisibilitySql(sql`jobs.owner_id`, "users")}
      ),
      batches AS (SELECT json_agg(id) AS user_ids FROM recipients GROUP BY batch_index)
      SELECT FROM batches, graphile_worker.add_job(
        identifier => 'pushCityAlert',
        payload => json_build_object('jobId', ${jobId}::uuid, 'userIds', user_ids),
        max_attempts => ${DEFAULT_MAX_ATTEMPTS},
        priority => ${BATCH_PRIORITY}
      )`,
  );
}

/** Returns the fields of an alert, or undefined if `jobId` no longer accepts applications. */
export function findAlertJob(database, { jobId, now }) {
  return queryRow(
    database,
    sql`
      SELECT type, city, district, venue_name AS "venueName", start_at AS "startAt"
      FROM jobs
      WHERE id = ${jobId} AND status = 'open' AND expires_at > ${now}`,
  );
}
