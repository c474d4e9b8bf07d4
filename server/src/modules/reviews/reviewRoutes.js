import { Router } from "express";
import { getJobTarget } from "../jobs/jobTarget.js";
import { listReceivedReviews } from "./reviewQueries.js";
import { editReview, rateJob } from "./reviewService.js";

export function createReviewRouter({ pool, clock }) {
  const router = Router();

  router.post("/jobs/:id/rate", async (request, response) => {
    response.status(201).json(await rateJob(pool, getJobTarget(request, clock), request.body));
  });

  router.put("/reviews/:id", async ({ params, user, body }, response) => {
    const target = { reviewId: params.id, userId: user.id, now: clock.now() };
    response.json(await editReview(pool, target, body));
  });

  router.get("/users/:id/reviews", async ({ params, query }, response) => {
    response.json(await listReceivedReviews(pool, { ...query, targetId: params.id }));
  });

  return router;
}
