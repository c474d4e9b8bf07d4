import { Router } from "express";
import { registerPushToken } from "./pushTokenService.js";

export function createPushTokenRouter({ pool }) {
  const router = Router();

  router.put("/me/push-token", async (request, response) => {
    await registerPushToken(pool, { ...request.body, sessionId: request.user.sessionId });
    response.status(204).end();
  });

  return router;
}
