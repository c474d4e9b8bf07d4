import sql from "sql-template-tag";
import { queryRows } from "../../db/query.js";

/** Returns every venue. A concurrent import waits until the transaction ends; readers do not. */
export async function lockAllVenues(client) {
  await queryRows(client, sql`LOCK TABLE venues IN SHARE ROW EXCLUSIVE MODE`);
  return queryRows(client, sql`SELECT id, osm_id AS "osmId", kind, name, lat, lng FROM venues`);
}

/** Updates the `venues` that have an `id` and inserts the others. */
export async function upsertVenues(client, { venues, now }) {
  const rowsJson = JSON.stringify(venues, ["id", "osmId", "kind", "name", "lat", "lng"]);
  await queryRows(
    client,
    sql`
      INSERT INTO venues (id, osm_id, kind, name, lat, lng, fetched_at)
      SELECT coalesce(id, gen_random_uuid()), "osmId", kind, name, lat, lng, ${now}
      FROM json_to_recordset(${rowsJson})
        AS (id uuid, "osmId" text, kind text, name text, lat float8, lng float8)
      ON CONFLICT (id) DO UPDATE SET
        osm_id = coalesce(excluded.osm_id, venues.osm_id), kind = excluded.kind,
        name = excluded.name, lat = excluded.lat, lng = excluded.lng,
        fetched_at = excluded.fetched_at`,
  );
}
