import { Router } from "express";
import { getJobTarget } from "../jobs/jobTarget.js";
import { getUserDetail } from "../users/userQueries.js";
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

  router.get("/users/:id/reviews", async ({ params, user, query }, response) => {
    const target = await getUserDetail(pool, { viewerId: user.id, userId: params.id });
    response.json(await listReceivedReviews(pool, { ...query, targetId: target.id }));
  });

  return router;
}
