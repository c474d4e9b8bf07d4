import { Router } from "express";
import { createAbuseReport } from "./abuseReportService.js";
import { deleteBlock, listBlockedUsers } from "./blockQueries.js";
import { blockUser } from "./blockService.js";

export function createSafetyRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();

  router.get("/me/blocks", async ({ user, query }, response) => {
    response.json(await listBlockedUsers(pool, { ...query, blockerId: user.id }));
  });

  router.put("/me/blocks/:id", async ({ user, params }, response) => {
    await blockUser(dependencies, { blockerId: user.id, blockedId: params.id });
    response.status(204).end();
  });

  router.delete("/me/blocks/:id", async ({ user, params }, response) => {
    await deleteBlock(pool, { blockerId: user.id, blockedId: params.id });
    response.status(204).end();
  });

  router.post("/abuse-reports", async ({ user, body }, response) => {
    await createAbuseReport(dependencies, { ...body, reporterId: user.id });
    response.status(204).end();
  });

  return router;
}
