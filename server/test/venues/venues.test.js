import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { createAssignedJob, createOpenJob } from "../support/jobFactories.js";
import { logEntries, pool } from "../support/testServer.js";
import { createUser, createUsers } from "../support/userFactories.js";
import { createVenue, startPresence } from "../support/venueFactories.js";

const ANKARA_BBOX = "32.7,39.8,33,40";
const TURKEY_BBOX = "25,35,45,43";

let viewer;

beforeEach(async () => {
  await pool.query("DELETE FROM venues");
  viewer = await createUser();
});

async function listVenues(query) {
  const response = await viewer.get("/venues").query(query).expect(200);
  return response.body.items;
}

describe("GET /venues by viewport", () => {
  test("returns only the venues inside bbox", async () => {
    const venue = await createVenue();
    await createVenue({ lat: 40.01 });
    await createVenue({ lng: 33.01 });

    expect(await listVenues({ bbox: ANKARA_BBOX })).toEqual([{ ...venue, presenceCount: 0 }]);
  });

  test("filters by kind", async () => {
    await createVenue();
    const bar = await createVenue({ kind: "bar" });

    expect(await listVenues({ bbox: ANKARA_BBOX, kind: "bar" })).toMatchObject([bar]);
  });

  test("sorts venues with users present first and courthouses next", async () => {
    const emptyStation = await createVenue({ kind: "police", lat: 37 });
    const courthouse = await createVenue();
    const occupiedStation = await createVenue({ kind: "police" });
    await startPresence(await createUser(), occupiedStation);

    const venues = await listVenues({ bbox: TURKEY_BBOX });

    expect(venues).toMatchObject([occupiedStation, courthouse, emptyStation]);
  });

  test("spreads a limited result over the viewport", async () => {
    await Promise.all(Array.from({ length: 30 }, () => createVenue()));
    await createVenue({ name: "Van Adliyesi", lat: 38.5, lng: 43.38 });

    const venues = await listVenues({ bbox: TURKEY_BBOX, limit: 2 });

    expect(venues.map((venue) => venue.name).sort()).toEqual(["Ankara Adliyesi", "Van Adliyesi"]);
  });

  test("adds at most six present users with includeUsers", async () => {
    const venue = await createVenue();
    const [firstToLeave, ...users] = await createUsers(7);
    await startPresence(firstToLeave, venue, { durationHours: 1 });
    await Promise.all(users.map((user) => startPresence(user, venue)));

    const [{ presentUsers }] = await listVenues({ bbox: ANKARA_BBOX, includeUsers: true });

    expect(presentUsers.map((user) => user.id).sort()).toEqual(users.map((user) => user.id).sort());
  });

  test("logs neither bbox nor near", async () => {
    await listVenues({ bbox: "32.71234,39.8,33,40", near: "32.85678,39.9" });

    await expect.poll(() => JSON.stringify(logEntries)).toContain("/venues");
    expect(JSON.stringify(logEntries)).not.toMatch(/32\.71234|32\.85678/);
  });

  test.each([
    ["bbox", "32.7,39.8,33"],
    ["bbox", "west,south,east,north"],
    ["bbox", ",39.8,33,40"],
    ["bbox", "33,39.8,32.7,40"],
    ["bbox", "32.7,39.8,33,91"],
    ["near", "32.85"],
    ["near", "181,39.9"],
    ["limit", "201"],
  ])("refuses %s=%s", async (field, value) => {
    const response = await viewer.get("/venues").query({ [field]: value });

    expect(response.body).toMatchObject({ code: "validation_failed", errors: [{ field }] });
  });
});

describe("GET /venues by distance", () => {
  test("sorts by metres rather than by degrees", async () => {
    const northVenue = await createVenue({ lat: 40.09, lng: 33 });
    const eastVenue = await createVenue({ lat: 40, lng: 33.1 });

    expect(await listVenues({ near: "33,40" })).toMatchObject([eastVenue, northVenue]);
  });

  test("counts the users present", async () => {
    await startPresence(await createUser(), await createVenue());

    expect(await listVenues({ near: "33,40" })).toMatchObject([{ presenceCount: 1 }]);
  });
});

describe("GET /venues by name", () => {
  beforeEach(async () => {
    await createVenue({ name: "İstanbul Adalet Sarayı (Çağlayan)" });
    await createVenue({ name: "Ankara Adliyesi" });
  });

  test.each(["caglayan", "ISTANBUL", "İSTANBUL", "saray ist"])("finds a venue by %s", async (q) => {
    expect(await listVenues({ q })).toMatchObject([{ name: "İstanbul Adalet Sarayı (Çağlayan)" }]);
  });

  test.each(["izmir", "%", "' & !"])("finds nothing by %s", async (q) => {
    expect(await listVenues({ q })).toEqual([]);
  });
});

describe("GET /venues/:id", () => {
  test("counts only the open jobs that are linked to the venue", async () => {
    const venue = await createVenue();
    await createOpenJob({ venueId: venue.id });
    await createAssignedJob({ venueId: venue.id });
    await createOpenJob();

    const response = await viewer.get(`/venues/${venue.id}`);

    expect(response.body).toEqual({ ...venue, presenceCount: 0, openJobCount: 1 });
  });

  test("returns 404 for an unknown venue", async () => {
    const response = await viewer.get(`/venues/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});
