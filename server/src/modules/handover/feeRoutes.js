import { Router } from "express";
import { getFeeSummary, listFees } from "./feeQueries.js";
import { markPayment } from "./feeService.js";

export function createFeeRouter({ pool, clock }) {
  const router = Router();

  router.get("/me/fees", async ({ user, query }, response) => {
    response.json(await listFees(pool, { ...query, userId: user.id, now: clock.now() }));
  });

  router.get("/me/fees/summary", async ({ user }, response) => {
    response.json(await getFeeSummary(pool, user.id));
  });

  router.put("/assignments/:id/payment", async ({ params, user, body }, response) => {
    const target = { assignmentId: params.id, userId: user.id, now: clock.now() };
    response.json(await markPayment(pool, target, body));
  });

  return router;
}
