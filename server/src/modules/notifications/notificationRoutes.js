import { Router } from "express";
import {
  getUnreadCounts,
  listNotifications,
  markNotificationsRead,
} from "./notificationQueries.js";

export function createNotificationRouter({ pool, clock, realtime }) {
  const router = Router();

  router.get("/me/notifications", async (request, response) => {
    const { cursor, limit } = request.query;
    const userId = request.user.id;
    response.json(await listNotifications(pool, { userId, cursor, limit, now: clock.now() }));
  });

  router.post("/me/notifications/read", async (request, response) => {
    const { jobId } = request.body;
    const userId = request.user.id;
    const hasChanged = await markNotificationsRead(pool, { userId, jobId, now: clock.now() });
    if (hasChanged) realtime.emitToUsers([userId], "notification:read", { jobId });
    response.status(204).end();
  });

  router.get("/me/unread-counts", async (request, response) => {
    response.json(await getUnreadCounts(pool, request.user.id));
  });

  return router;
}
