import { fileURLToPath } from "node:url";
import sql from "sql-template-tag";
import { queryRows } from "../../src/db/query.js";
import { importVenues } from "../../src/modules/venueImport/venueImportService.js";

// Approximate positions, compiled from OpenStreetMap (© OpenStreetMap contributors, ODbL) and
// public transport stop lists.
const VENUE_FILE_PATH = fileURLToPath(new URL("demoVenues.csv", import.meta.url));

const PRESENCES = [
  { email: "deniz@example.com", venueName: "Ankara Adliyesi (Sıhhiye)", hours: 8 },
  { email: "selin@example.com", venueName: "Ankara Adliyesi (Sıhhiye)", hours: 6 },
  { email: "burak@example.com", venueName: "Ankara Adliyesi (Sıhhiye)", hours: 3 },
  { email: "emre@example.com", venueName: "Balgat Adliyesi", hours: 5 },
  { email: "ipek@example.com", venueName: "İstanbul Adalet Sarayı (Çağlayan)", hours: 8 },
  { email: "ayse@example.com", venueName: "İstanbul Barosu", hours: 4 },
  { email: "mert@example.com", venueName: "İzmir Adliyesi (Bayraklı)", hours: 7 },
  { email: "cagri@example.com", venueName: "Kestel İlçe Emniyet Müdürlüğü", hours: 2 },
  { email: "zeynep@example.com", venueName: "Antalya Adliyesi", hours: 5 },
];

export async function seedVenues(dependencies) {
  await importVenues(dependencies, { filePath: VENUE_FILE_PATH });
}

/** Presences last at most 8 hours, so this runs at every start. It keeps those still active. */
export async function renewDemoPresences({ pool, clock }) {
  const now = clock.now();
  await queryRows(
    pool,
    sql`
      INSERT INTO presences (user_id, session_id, venue_id, lat, lng, expires_at)
      SELECT DISTINCT ON (users.id) users.id, sessions.id, venues.id, lat, lng,
        ${now}::timestamptz + make_interval(hours => hours)
      FROM json_to_recordset(${JSON.stringify(PRESENCES)})
        AS demo (email text, "venueName" text, hours integer)
      JOIN users USING (email)
      JOIN sessions ON sessions.user_id = users.id
      JOIN venues ON venues.name = "venueName"
      ORDER BY users.id, sessions.created_at
      ON CONFLICT (user_id) DO UPDATE SET
        session_id = excluded.session_id, venue_id = excluded.venue_id,
        lat = excluded.lat, lng = excluded.lng, expires_at = excluded.expires_at
      WHERE presences.expires_at <= ${now}`,
  );
}
