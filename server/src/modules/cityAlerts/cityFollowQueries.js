import sql from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";

/**
 * True if the row `city_follows` asks for the row `jobs`, which another user posted. An empty
 * filter is tested with coalesce because, with OR, the planner expects almost no row to match.
 */
export const FOLLOW_MATCHES_JOB_SQL = sql`(
  city_follows.city = jobs.city
  AND city_follows.user_id <> jobs.owner_id
  AND coalesce(jobs.district = ANY(nullif(city_follows.districts, '{}')), true)
  AND coalesce(jobs.type = ANY(nullif(city_follows.types, '{}')), true)
)`;

export function getCityFollows(database, userId) {
  return queryRow(
    database,
    sql`
      SELECT
        ARRAY(
          SELECT json_build_object('city', city, 'districts', districts, 'types', types)
          FROM city_follows
          WHERE user_id = users.id
          ORDER BY created_at, normalize_search_text(city)
        ) AS cities,
        city_alerts_enabled AS "alertsEnabled"
      FROM users
      WHERE id = ${userId}`,
  );
}

export async function updateCityAlertsEnabled(client, { userId, alertsEnabled }) {
  await queryRows(
    client,
    sql`UPDATE users SET city_alerts_enabled = ${alertsEnabled} WHERE id = ${userId}`,
  );
}

/** A city that stays followed keeps its `created_at`. */
export async function replaceCityFollows(client, { userId, follows, now }) {
  const cities = follows.map((follow) => follow.city);
  await queryRows(
    client,
    sql`DELETE FROM city_follows WHERE user_id = ${userId} AND city <> ALL(${cities})`,
  );
  await queryRows(
    client,
    sql`
      INSERT INTO city_follows (user_id, city, districts, types, created_at)
      SELECT ${userId}, city, districts, types, ${now}
      FROM json_to_recordset(${JSON.stringify(follows)})
        AS follow (city text, districts text[], types text[])
      ON CONFLICT (user_id, city)
        DO UPDATE SET districts = excluded.districts, types = excluded.types`,
  );
}
