import { Router } from "express";
import { listMessages } from "./messageQueries.js";
import { markThreadRead, sendMessage } from "./messageService.js";
import { getThread, getThreadAccess, listThreads } from "./threadQueries.js";
import { openThread } from "./threadService.js";

export function createMessageRouter(dependencies) {
  const { pool, clock } = dependencies;
  const router = Router();

  router.get("/threads", async ({ user, query }, response) => {
    response.json(await listThreads(pool, { ...query, userId: user.id, now: clock.now() }));
  });

  router.post("/threads", async ({ user, body }, response) => {
    const input = { userId: user.id, counterpartId: body.userId, jobId: body.jobId };
    response.json(await openThread(dependencies, input));
  });

  router.get("/threads/:id", async ({ user, params }, response) => {
    response.json(
      await getThread(pool, { threadId: params.id, userId: user.id, now: clock.now() }),
    );
  });

  router.get("/threads/:id/messages", async ({ user, params, query }, response) => {
    await getThreadAccess(pool, { threadId: params.id, userId: user.id });
    response.json(await listMessages(pool, { ...query, threadId: params.id }));
  });

  router.post("/threads/:id/messages", async ({ user, params, body }, response) => {
    const input = { ...body, threadId: params.id, senderId: user.id };
    response.status(201).json(await sendMessage(dependencies, input));
  });

  router.put("/threads/:id/read", async ({ user, params, body }, response) => {
    await markThreadRead(dependencies, { ...body, threadId: params.id, userId: user.id });
    response.status(204).end();
  });

  return router;
}
