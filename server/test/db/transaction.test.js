import { expect, test } from "vitest";
import { runInTransaction } from "../../src/db/transaction.js";
import { pool } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";

test("rolls back when the callback throws", async () => {
  const user = await createUser();

  const transaction = runInTransaction(pool, async (client) => {
    await client.query("DELETE FROM sessions WHERE user_id = $1", [user.id]);
    throw new Error("Aborted");
  });

  await expect(transaction).rejects.toThrow("Aborted");
  expect((await user.get("/me")).status).toBe(200);
});

test("reruns the transaction that PostgreSQL aborts to break a deadlock", async () => {
  let attemptCount = 0;
  const takeLocks = (firstKey, secondKey) =>
    runInTransaction(pool, async (client) => {
      await client.query("SELECT pg_advisory_xact_lock($1)", [firstKey]);
      attemptCount += 1;
      await expect.poll(() => attemptCount).toBeGreaterThan(1);
      await client.query("SELECT pg_advisory_xact_lock($1)", [secondKey]);
    });

  await Promise.all([takeLocks(1, 2), takeLocks(2, 1)]);

  expect(attemptCount).toBe(3);
});
