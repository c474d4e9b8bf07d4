import { Router } from "express";
import { applyToJob } from "./applicationService.js";
import { performJobAction } from "./jobActionService.js";
import { getJobTarget } from "./jobTarget.js";

export function createJobActionRouter(dependencies) {
  const { pool, clock } = dependencies;
  const router = Router();

  function createActionHandler(action) {
    return async (request, response) => {
      const target = getJobTarget(request, clock);
      response.json(await performJobAction(pool, { ...target, action, input: request.body }));
    };
  }

  router.put("/jobs/:id", createActionHandler("edit"));
  router.post("/jobs/:id/withdraw", createActionHandler("withdraw"));
  router.post("/jobs/:id/assign", createActionHandler("assign"));
  router.post("/jobs/:id/cancel", createActionHandler("cancel"));
  router.post("/jobs/:id/acknowledge", createActionHandler("acknowledge"));
  router.post("/jobs/:id/check-in", createActionHandler("check-in"));
  router.post("/jobs/:id/unassign", createActionHandler("unassign"));
  router.post("/jobs/:id/mark-done", createActionHandler("mark-done"));
  router.post("/jobs/:id/reject-completion", createActionHandler("reject-completion"));
  router.post("/jobs/:id/confirm-done", createActionHandler("confirm-done"));

  router.post("/jobs/:id/apply", async (request, response) => {
    const application = await applyToJob(dependencies, getJobTarget(request, clock), request.body);
    response.status(201).json(application);
  });

  return router;
}
