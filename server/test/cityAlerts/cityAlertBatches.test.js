import { beforeEach, expect, test, vi } from "vitest";
import { createOpenJob } from "../support/jobFactories.js";
import { runPendingTasks } from "../support/tasks.js";
import { clock, pool, pushGateway, resetDatabase } from "../support/testServer.js";

const FOLLOWER_COUNT = 1200;

let pushTokens;

/** Inserts entitled followers of Ankara and returns their push tokens. */
async function insertFollowers(count) {
  const { rows } = await pool.query(
    `WITH followers AS (
      INSERT INTO users (email, created_at)
      SELECT number || '@example.com', $2 FROM generate_series(1, $1) AS number
      RETURNING id
    ), follows AS (
      INSERT INTO city_follows (user_id, city, created_at) SELECT id, 'Ankara', $2 FROM followers
    ), grants AS (
      INSERT INTO entitlement_grants SELECT id, 'cityAlerts', '2100-01-01' FROM followers
    )
    INSERT INTO sessions (user_id, token_hash, push_token, push_platform, created_at, last_used_at)
    SELECT id, uuid_send(id), id, 'android', $2, $2 FROM followers
    RETURNING push_token AS token`,
    [count, clock.now()],
  );
  return rows.map((row) => row.token);
}

function getDistinctPushCounts() {
  return [...new Set(pushTokens.map((token) => pushGateway.getPushes(token).length))];
}

beforeEach(async () => {
  await resetDatabase();
  pushTokens = await insertFollowers(FOLLOWER_COUNT);
});

test("POST /jobs queues one task for all followers", async () => {
  await createOpenJob();

  const { rows } = await pool.query("SELECT task_identifier AS name FROM graphile_worker.jobs");

  expect(rows).toEqual([{ name: "fanOutCityAlerts" }]);
});

test("sends batches of 500 tokens", async () => {
  const send = vi.spyOn(pushGateway, "send");
  await createOpenJob();

  await runPendingTasks();

  expect(send.mock.calls.map(([[push]]) => push.tokens.length).sort()).toEqual([200, 500, 500]);
});

test("sends each token once", async () => {
  await createOpenJob();

  await runPendingTasks();

  expect(getDistinctPushCounts()).toEqual([1]);
});

test("retries a failed batch without repeating the others", async () => {
  vi.spyOn(pushGateway, "send").mockRejectedValueOnce(new Error("Gateway timeout"));
  await createOpenJob();
  await expect(runPendingTasks()).rejects.toThrow("Gateway timeout");

  await runPendingTasks();

  expect(getDistinctPushCounts()).toEqual([1]);
});
