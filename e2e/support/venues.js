/** Creates a venue, by default the courthouse 121 m from the preview's default position. */
export async function createVenue(server, overrides = {}) {
  const { kind = "courthouse", name = "Ankara Adliyesi", lat = 39.931, lng = 32.8541 } = overrides;
  const { rows } = await server.dependencies.pool.query(
    `INSERT INTO venues (kind, name, lat, lng, fetched_at) VALUES ($1, $2, $3, $4, now())
     RETURNING id, kind, name, lat, lng`,
    [kind, name, lat, lng],
  );
  return rows[0];
}

export function startPresence(user, { id, lat, lng }, { durationHours = 4 } = {}) {
  return user.post("/presence", { venueId: id, lat, lng, durationHours });
}

/** Returns the `openApp` options that set the preview's location: `{ isGranted?, position? }`. */
export function buildLocationOptions(settings) {
  return { storage: { "yerime.dev.location": JSON.stringify(settings) } };
}

export function getPin(page, name) {
  return page.getByRole("button", { name: `Map pin: ${name}` });
}
