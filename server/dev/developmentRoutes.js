import express, { Router } from "express";
import sql from "sql-template-tag";
import { queryRows } from "../src/db/query.js";
import { getRequestLanguage } from "../src/http/authentication.js";
import { compileValidator } from "../src/http/schemaValidation.js";
import { insertSession } from "../src/modules/auth/sessionQueries.js";
import { normalizeEmail } from "../src/modules/auth/signInRules.js";
import { getOwnProfile, upsertUser } from "../src/modules/users/userQueries.js";
import { SWEEPS } from "../src/tasks/taskRegistry.js";
import { DEMO_USERS } from "./demo/demoUsers.js";

const validateClockInput = compileValidator({
  type: "object",
  required: ["now"],
  properties: { now: { type: "string", format: "date-time" } },
});

/** Returns the demo users that have a description and have not deleted their account. */
function listDemoUsers(pool) {
  const users = DEMO_USERS.filter(({ description }) => description);
  return queryRows(
    pool,
    sql`
      SELECT id, full_name AS "fullName", email, description
      FROM unnest(
        ${users.map(({ email }) => email)}::text[],
        ${users.map(({ description }) => description)}::text[]
      ) WITH ORDINALITY AS demo_users (email, description, ordinal)
      JOIN users USING (email)
      ORDER BY ordinal`,
  );
}

/** Routes for the developer panel and the browser tests. They need no session. */
export function createDevelopmentRouter(dependencies) {
  const { pool, clock, mailer, pushGateway } = dependencies;
  const router = Router();
  router.use("/dev", express.json());

  router.get("/dev/users", async (_request, response) => {
    response.json({ items: await listDemoUsers(pool) });
  });

  router.post("/dev/sessions", async (request, response) => {
    const email = normalizeEmail(String(request.body?.email));
    const now = clock.now();
    const { id } = await upsertUser(pool, { email, language: getRequestLanguage(request), now });
    const { token } = await insertSession(pool, { userId: id, now });
    response.json({ token, user: await getOwnProfile(pool, id) });
  });

  router.get("/dev/sign-in-code", (request, response) => {
    const signInCode = mailer.findSignInCode(request.query.email);
    if (signInCode) response.json(signInCode);
    else response.status(204).end();
  });

  router.get("/dev/mail", (_request, response) => {
    response.json({ items: mailer.messages });
  });

  router.get("/dev/pushes", (request, response) => {
    response.json({ items: pushGateway.getPushes(request.query.token) });
  });

  router.put("/dev/clock", async (request, response) => {
    validateClockInput(request.body);
    clock.set(request.body.now);
    for (const sweep of Object.values(SWEEPS)) await sweep(dependencies);
    response.status(204).end();
  });

  router.delete("/dev/clock", (_request, response) => {
    clock.reset();
    response.status(204).end();
  });

  return router;
}
