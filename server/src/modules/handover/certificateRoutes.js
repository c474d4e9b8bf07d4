import { Router } from "express";
import { getJobTarget } from "../jobs/jobTarget.js";
import { saveCertificateFiling } from "./certificateService.js";

export function createCertificateRouter({ pool, clock }) {
  const router = Router();

  router.put("/jobs/:id/certificate", async (request, response) => {
    response.json(await saveCertificateFiling(pool, getJobTarget(request, clock), request.body));
  });

  return router;
}
