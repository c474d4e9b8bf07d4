import { Router } from "express";
import { ApiError } from "../../http/apiError.js";
import { assertCity, assertDistrict } from "../provinces/provinces.js";
import { listApplicants } from "./applicationQueries.js";
import { assertJobRole, getJobDetail, getJobState } from "./jobDetail.js";
import { listJobEvents } from "./jobEventQueries.js";
import { createJob } from "./jobCreationService.js";
import { getJobTarget } from "./jobTarget.js";
import { listMyJobs } from "./myJobQueries.js";
import { listOpenJobs } from "./openJobQueries.js";

export function createJobRouter(dependencies) {
  const { pool, clock } = dependencies;
  const router = Router();

  router.get("/jobs", async ({ user, query }, response) => {
    const { city, district } = query;
    if (city) assertCity("city", city);
    if (city && district) assertDistrict("district", city, district);
    response.json(
      await listOpenJobs(pool, { viewerId: user.id, now: clock.now(), filters: query }),
    );
  });

  router.post("/jobs", async (request, response) => {
    const job = await createJob(dependencies, {
      ownerId: request.user.id,
      input: request.body,
      idempotencyKey: request.get("Idempotency-Key"),
    });
    response.status(201).json(job);
  });

  router.get("/me/jobs", async ({ user, query }, response) => {
    response.json(await listMyJobs(pool, { ...query, userId: user.id, now: clock.now() }));
  });

  router.get("/jobs/:id", async (request, response) => {
    response.json(await getJobDetail(pool, getJobTarget(request, clock)));
  });

  router.get("/jobs/:id/applications", async (request, response) => {
    const target = getJobTarget(request, clock);
    const job = await getJobState(pool, target);
    assertJobRole(job, ["owner"]);
    response.json(await listApplicants(pool, { ...request.query, job, now: target.now }));
  });

  router.get("/jobs/:id/history", async (request, response) => {
    const job = await getJobState(pool, getJobTarget(request, clock));
    if (job.role !== "owner" && !job.assignment) throw new ApiError("forbidden");
    const viewerId = request.user.id;
    response.json(await listJobEvents(pool, { ...request.query, jobId: job.id, viewerId }));
  });

  return router;
}
