import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { clock, pool } from "../support/testServer.js";
import { createUser, createUsers, suspendUser } from "../support/userFactories.js";
import { createVenue, startPresence } from "../support/venueFactories.js";

let user;
let viewer;
let venue;

beforeEach(async () => {
  await pool.query("DELETE FROM venues");
  [user, viewer, venue] = await Promise.all([createUser(), createUser(), createVenue()]);
});

describe("GET /venues/:id/presence", () => {
  test("shows a viewer without mapContact who is present and until when", async () => {
    const { expiresAt } = await startPresence(user, venue);

    const response = await viewer.get(`/venues/${venue.id}/presence`);

    expect(response.body.items).toMatchObject([
      { expiresAt, user: { id: user.id, fullName: user.fullName, ratingCount: 0 } },
    ]);
  });

  test("sorts the users who stay longest first", async () => {
    await startPresence(viewer, venue, { durationHours: 1 });
    await startPresence(user, venue, { durationHours: 5 });

    const response = await viewer.get(`/venues/${venue.id}/presence`);

    expect(response.body.items).toMatchObject([{ userId: user.id }, { userId: viewer.id }]);
  });

  test("pages through users with equal expiresAt without a gap or a repeat", async () => {
    const users = await createUsers(3);
    await Promise.all(users.map((presentUser) => startPresence(presentUser, venue)));
    const path = `/venues/${venue.id}/presence?limit=2`;

    const { body: firstPage } = await viewer.get(path);
    const { body: lastPage } = await viewer.get(path).query({ cursor: firstPage.nextCursor });

    const userIds = [...firstPage.items, ...lastPage.items].map(({ userId }) => userId);
    expect(userIds.sort()).toEqual(users.map(({ id }) => id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  test("returns 404 for an unknown venue", async () => {
    const response = await viewer.get(`/venues/${randomUUID()}/presence`);

    expect(response.status).toBe(404);
  });
});

describe.each([
  ["whom the viewer has blocked", () => viewer.put(`/me/blocks/${user.id}`)],
  ["who has blocked the viewer", () => user.put(`/me/blocks/${viewer.id}`)],
  ["who is suspended", () => suspendUser(user)],
  ["whose presence has expired", () => clock.advance({ hours: 8 })],
])("a user %s", (_description, hideUser) => {
  beforeEach(async () => {
    await startPresence(user, venue);
    await hideUser();
  });

  test("is not listed at the venue", async () => {
    const response = await viewer.get(`/venues/${venue.id}/presence`);

    expect(response.body.items).toEqual([]);
  });

  test("is not counted in the venue's detail", async () => {
    const response = await viewer.get(`/venues/${venue.id}`);

    expect(response.body.presenceCount).toBe(0);
  });

  test.each(["bbox=32,39,33,40", "near=33,40"])(
    "is not in the venue list for %s",
    async (query) => {
      const response = await viewer.get(`/venues?${query}&includeUsers=true`);

      expect(response.body.items).toMatchObject([{ presenceCount: 0, presentUsers: [] }]);
    },
  );
});
