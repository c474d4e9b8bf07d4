import { Router } from "express";
import { ApiError } from "../../http/apiError.js";
import { assertJobRole, getJobState } from "../jobs/jobDetail.js";
import { getJobTarget } from "../jobs/jobTarget.js";
import { consumeUserLimit } from "../safety/userLimits.js";
import { findAttachmentContent, listAttachments } from "./attachmentQueries.js";
import {
  addAttachment,
  assertCanUpload,
  deleteAttachment,
  getAttachment,
} from "./attachmentService.js";
import { readUploadedFile } from "./attachmentUpload.js";

export function createAttachmentRouter(dependencies) {
  const { pool, clock } = dependencies;
  const router = Router();

  router.get("/jobs/:id/attachments", async (request, response) => {
    const job = await getJobState(pool, getJobTarget(request, clock));
    assertJobRole(job, ["owner", "assignee"]);
    const viewerId = request.user.id;
    response.json(await listAttachments(pool, { ...request.query, jobId: job.id, viewerId }));
  });

  router.post("/jobs/:id/attachments", async (request, response) => {
    // Refuses before buffering the body. `addAttachment` checks again under the job's lock.
    const target = getJobTarget(request, clock);
    assertCanUpload(await getJobState(pool, target));
    await consumeUserLimit(dependencies, { userId: target.userId, action: "upload" });

    const file = await readUploadedFile(request, response);
    const { kind = "document" } = request.query;
    response.status(201).json(await addAttachment(pool, target, { kind, file }));
  });

  router.get("/attachments/:id/content", async ({ params, user }, response) => {
    const attachment = await getAttachment(pool, { attachmentId: params.id, viewerId: user.id });
    const content = await findAttachmentContent(pool, attachment.id);
    if (!content) throw new ApiError("not_found");
    response.attachment(attachment.fileName).type(attachment.contentType).send(content);
  });

  router.delete("/attachments/:id", async ({ params, user }, response) => {
    await deleteAttachment(pool, { attachmentId: params.id, viewerId: user.id });
    response.status(204).end();
  });

  return router;
}
