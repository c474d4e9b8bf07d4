import { Router } from "express";
import { assertJobRole, getJobState } from "../jobs/jobDetail.js";
import { getJobTarget } from "../jobs/jobTarget.js";
import { getCaseDetails } from "./caseDetailsQueries.js";
import { saveCaseDetails } from "./caseDetailsService.js";

export function createCaseDetailsRouter({ pool, clock }) {
  const router = Router();

  router.get("/jobs/:id/case-details", async (request, response) => {
    const job = await getJobState(pool, getJobTarget(request, clock));
    assertJobRole(job, ["owner", "assignee"]);
    response.json(await getCaseDetails(pool, job.id));
  });

  router.put("/jobs/:id/case-details", async (request, response) => {
    response.json(await saveCaseDetails(pool, getJobTarget(request, clock), request.body));
  });

  return router;
}
