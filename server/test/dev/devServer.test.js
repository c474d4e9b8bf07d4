import { afterAll, beforeAll, expect, test } from "vitest";
import { createUniqueDatabaseUrl, dropDatabase } from "../../dev/databaseAdministration.js";
import { seedDemoData } from "../../dev/demo/seedDemoData.js";
import { getDatabaseUrl } from "../../dev/developmentSettings.js";
import { startDevServer } from "../../dev/startDevServer.js";
import { createApiClient } from "../support/apiClient.js";
import { fetchAllPages } from "../support/paging.js";

const databaseUrl = createUniqueDatabaseUrl(getDatabaseUrl(), "yerime_test");
let server;
let anonymous;

beforeAll(async () => {
  const environment = { DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: "10", PORT: "0" };
  server = await startDevServer({ environment, shouldSeed: true });
  anonymous = createApiClient(server.url);
}, 180_000);

afterAll(async () => {
  await server?.close();
  await dropDatabase(databaseUrl);
});

async function signInFirstDemoUser() {
  const { body: users } = await anonymous.get("/dev/users");
  const { body: session } = await anonymous.post("/dev/sessions", { email: users.items[0].email });
  return createApiClient(server.url, session.token);
}

test.each(["/jobs", "/me/jobs", "/venues?q=adliye", "/me/calendar", "/threads"])(
  "has demo data for %s",
  async (path) => {
    const user = await signInFirstDemoUser();

    const response = await user.get(path).expect(200);

    expect(response.body.items).not.toEqual([]);
  },
);

test("does not seed a database twice", async () => {
  const user = await signInFirstDemoUser();
  const jobs = await fetchAllPages(user, "/me/jobs");

  await seedDemoData(server.dependencies);

  expect(await fetchAllPages(user, "/me/jobs")).toHaveLength(jobs.length);
});

test("shows the last sign-in code", async () => {
  await anonymous.post("/auth/code", { email: "new@example.com" });

  const { body } = await anonymous.get("/dev/sign-in-code");

  expect((await anonymous.post("/auth/verify", body)).status).toBe(200);
});

test.each([
  ["http://localhost:8081", "http://localhost:8081"],
  ["https://example.com", undefined],
])("answers the origin %s with the CORS origin %s", async (origin, allowedOrigin) => {
  const response = await anonymous.get("/dev/users").set("Origin", origin);

  expect(response.headers["access-control-allow-origin"]).toBe(allowedOrigin);
});
