import { expect, test, vi } from "vitest";
import { createJobThread, createMessage } from "../support/messageFactories.js";
import { signIn } from "../support/signIn.js";
import { anonymous, logEntries, mailer, pool } from "../support/testServer.js";
import { buildEmail, createUser } from "../support/userFactories.js";

/** Returns the text of the log, without its numbers, once it has a request for `route`. */
async function readLogAfter(route) {
  await expect.poll(() => logEntries).toContainEqual(expect.objectContaining({ route }));
  return JSON.stringify(logEntries, (_key, value) => (typeof value === "number" ? 0 : value));
}

function failQueries(error) {
  vi.spyOn(pool, "query").mockRejectedValue(error);
  vi.spyOn(console, "error").mockReturnValue();
}

test("logs a request's route, status and user", async () => {
  const user = await createUser();

  await user.get(`/users/${user.id}`);

  const entry = { method: "GET", route: "/users/:id", status: 200, userId: user.id };
  await expect.poll(() => logEntries).toMatchObject([entry]);
});

test("logs no address, code or token", async () => {
  const email = buildEmail();

  const { token } = await signIn(email);

  const secrets = [email, token, `\\b${mailer.findSignInCode().code}\\b`];
  expect(await readLogAfter("/auth/verify")).not.toMatch(new RegExp(secrets.join("|")));
});

test("logs no message text", async () => {
  const { owner, thread } = await createJobThread();

  await createMessage(owner, thread, "Confidential");

  expect(await readLogAfter("/threads/:id/messages")).not.toContain("Confidential");
});

test("logs no query string", async () => {
  const user = await createUser();

  await user.get("/venues?near=32.8541,39.931");

  expect(await readLogAfter("/venues")).not.toContain("32.8541");
});

test("logs a database error without the row that it quotes", async () => {
  failQueries(Object.assign(new Error("Check violated"), { detail: "Row has Confidential" }));

  await anonymous.get("/health");

  const log = await readLogAfter("/health");
  expect(log).toContain("Check violated");
  expect(log).not.toContain("Confidential");
});

test("keeps an unexpected error's message out of the response", async () => {
  failQueries(new Error("Check violated"));

  const response = await anonymous.get("/health").expect(500);

  expect(response.text).not.toContain("Check violated");
});
