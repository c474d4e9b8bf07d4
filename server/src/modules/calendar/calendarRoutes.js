import { Router } from "express";
import { ApiError } from "../../http/apiError.js";
import { getJobTarget } from "../jobs/jobTarget.js";
import { deleteAlarm } from "./alarmQueries.js";
import { listCalendarItems } from "./calendarQueries.js";
import { createAlarm, createNote, getCalendarItem } from "./calendarService.js";
import { deleteNote, updateNote } from "./noteQueries.js";

export function createCalendarRouter({ pool, clock }) {
  const router = Router();

  router.get("/me/calendar", async ({ user, query }, response) => {
    response.json(await listCalendarItems(pool, { ...query, userId: user.id, now: clock.now() }));
  });

  router.get("/me/calendar/:id", async (request, response) => {
    response.json(await getCalendarItem(pool, getJobTarget(request, clock)));
  });

  router.post("/jobs/:id/notes", async (request, response) => {
    const note = await createNote(pool, getJobTarget(request, clock), {
      text: request.body.text.trim(),
      idempotencyKey: request.get("Idempotency-Key"),
    });
    response.status(201).json(note);
  });

  router.put("/notes/:id", async ({ params, user, body }, response) => {
    const note = await updateNote(pool, {
      noteId: params.id,
      userId: user.id,
      text: body.text.trim(),
      now: clock.now(),
    });
    if (!note) throw new ApiError("not_found");
    response.json(note);
  });

  router.delete("/notes/:id", async ({ params, user }, response) => {
    const note = await deleteNote(pool, { noteId: params.id, userId: user.id });
    if (!note) throw new ApiError("not_found");
    response.status(204).end();
  });

  router.post("/jobs/:id/alarms", async (request, response) => {
    response.status(201).json(await createAlarm(pool, getJobTarget(request, clock), request.body));
  });

  router.delete("/alarms/:id", async ({ params, user }, response) => {
    const alarm = await deleteAlarm(pool, { alarmId: params.id, userId: user.id });
    if (!alarm) throw new ApiError("not_found");
    response.status(204).end();
  });

  return router;
}
