import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { runSweeps } from "../support/tasks.js";
import { clock, logEntries, pool } from "../support/testServer.js";
import { createSession, createUser } from "../support/userFactories.js";
import { buildPresenceInput, createVenue, startPresence } from "../support/venueFactories.js";

let user;
let viewer;
let venue;

beforeEach(async () => {
  [user, viewer, venue] = await Promise.all([createUser(), createUser(), createVenue()]);
});

async function listPresentUserIds({ id }) {
  const response = await viewer.get(`/venues/${id}/presence`).expect(200);
  return response.body.items.map((presence) => presence.userId);
}

describe("POST /presence", () => {
  test.each([0, 499, 500])("accepts a position %i m from the venue", async (distanceMeters) => {
    await user.post("/presence", buildPresenceInput(venue, { distanceMeters })).expect(201);

    expect(await listPresentUserIds(venue)).toEqual([user.id]);
  });

  test.each([501, 2000])(
    "refuses a position %i m away and states the distance",
    async (distanceMeters) => {
      const response = await user.post("/presence", buildPresenceInput(venue, { distanceMeters }));

      expect(response.body).toMatchObject({
        status: 422,
        code: "too_far_from_venue",
        distanceMeters,
      });
      expect(await listPresentUserIds(venue)).toEqual([]);
    },
  );

  test.each([
    [1, "2030-03-04T07:00:00.000Z"],
    [8, "2030-03-04T14:00:00.000Z"],
  ])("sets expiresAt %i hours ahead", async (durationHours, expiresAt) => {
    expect(await startPresence(user, venue, { durationHours })).toMatchObject({ expiresAt });
  });

  test.each([0, 1.5, 9])("refuses durationHours %d", async (durationHours) => {
    const response = await user.post("/presence", buildPresenceInput(venue, { durationHours }));

    expect(response.body.errors).toMatchObject([{ field: "durationHours" }]);
  });

  test("returns 404 for an unknown venue", async () => {
    const response = await user.post(
      "/presence",
      buildPresenceInput({ ...venue, id: randomUUID() }),
    );

    expect(response.status).toBe(404);
  });

  test("replaces a presence at another venue", async () => {
    const nextVenue = await createVenue({ lat: 40 });
    await startPresence(user, venue);

    await startPresence(user, nextVenue);

    expect(await listPresentUserIds(venue)).toEqual([]);
    expect(await listPresentUserIds(nextVenue)).toEqual([user.id]);
  });

  test("keeps the current presence when a new one is refused", async () => {
    const input = buildPresenceInput(await createVenue(), { distanceMeters: 2000 });
    await startPresence(user, venue);

    await user.post("/presence", input).expect(422);

    expect(await listPresentUserIds(venue)).toEqual([user.id]);
  });
});

describe("the user's position", () => {
  const position = { lat: 39.932345, lng: 32.855678 };

  function postPosition(overrides) {
    return user.post("/presence", { ...buildPresenceInput(venue), ...position, ...overrides });
  }

  test("is replaced by the venue's point in the response", async () => {
    const response = await postPosition();

    expect(response.body).toMatchObject({ lat: venue.lat, lng: venue.lng });
  });

  test("is replaced by the venue's point in the database", async () => {
    await postPosition();

    const { rows } = await pool.query("SELECT lat, lng FROM presences WHERE user_id = $1", [
      user.id,
    ]);
    expect(rows).toEqual([{ lat: venue.lat, lng: venue.lng }]);
  });

  test.each([
    ["accepted", {}],
    ["too distant", { lat: 40.932345 }],
    ["invalid", { durationHours: 0 }],
  ])("is not logged for a request that is %s", async (_description, overrides) => {
    await postPosition(overrides);

    await expect.poll(() => JSON.stringify(logEntries)).toContain("/presence");
    expect(JSON.stringify(logEntries)).not.toMatch(/\.932345|\.855678/);
  });
});

describe("GET /presence", () => {
  test("returns the active presence with the venue's name", async () => {
    const presence = await startPresence(user, venue);

    const response = await user.get("/presence");

    expect(response.body).toEqual({ presence: { ...presence, venueName: "Ankara Adliyesi" } });
  });

  test("returns no presence after expiry", async () => {
    await startPresence(user, venue, { durationHours: 1 });
    clock.advance({ hours: 1 });

    const response = await user.get("/presence");

    expect(response.body).toEqual({});
  });
});

describe("the end of a presence", () => {
  beforeEach(async () => {
    await startPresence(user, venue, { durationHours: 2 });
  });

  test("does not come one second before expiresAt", async () => {
    clock.advance({ hours: 2, seconds: -1 });

    await runSweeps();

    expect(await listPresentUserIds(venue)).toEqual([user.id]);
  });

  test("comes at expiresAt, before any sweep", async () => {
    clock.advance({ hours: 2 });

    expect(await listPresentUserIds(venue)).toEqual([]);
  });

  test("leaves no row after the next sweep", async () => {
    clock.advance({ hours: 2 });

    await runSweeps();

    const { rowCount } = await pool.query("SELECT FROM presences WHERE user_id = $1", [user.id]);
    expect(rowCount).toBe(0);
  });

  test.each(["/presence", "/auth/session", "/me"])("comes with DELETE %s", async (path) => {
    await user.delete(path).expect(204);

    expect(await listPresentUserIds(venue)).toEqual([]);
  });

  test("does not come when another device signs out", async () => {
    const otherDevice = await createSession(user);

    await otherDevice.delete("/auth/session").expect(204);

    expect(await listPresentUserIds(venue)).toEqual([user.id]);
  });
});
