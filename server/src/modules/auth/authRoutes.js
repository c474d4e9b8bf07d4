import { Router } from "express";
import { getRequestLanguage } from "../../http/authentication.js";
import { deleteOtherSessions, deleteSession } from "./sessionQueries.js";
import { normalizeCode, normalizeEmail } from "./signInRules.js";
import { requestSignInCode, verifySignInCode } from "./signInService.js";

function readSignInRequest(request) {
  return {
    email: normalizeEmail(request.body.email),
    language: getRequestLanguage(request),
    ipAddress: request.ip,
  };
}

export function createAuthRouter(dependencies) {
  const { pool, realtime } = dependencies;
  const router = Router();

  router.post("/auth/code", async (request, response) => {
    await requestSignInCode(dependencies, readSignInRequest(request));
    response.status(204).end();
  });

  router.post("/auth/verify", async (request, response) => {
    const code = normalizeCode(request.body.code);
    response.json(await verifySignInCode(dependencies, { ...readSignInRequest(request), code }));
  });

  router.delete("/auth/session", async ({ user }, response) => {
    realtime.disconnectSessions(await deleteSession(pool, user.sessionId));
    response.status(204).end();
  });

  router.delete("/auth/other-sessions", async ({ user }, response) => {
    const { id: userId, sessionId } = user;
    realtime.disconnectSessions(await deleteOtherSessions(pool, { userId, sessionId }));
    response.status(204).end();
  });

  return router;
}
