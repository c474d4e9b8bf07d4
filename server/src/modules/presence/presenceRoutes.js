import { Router } from "express";
import { getVenue } from "../venues/venueQueries.js";
import { deletePresence, findActivePresence, listVenuePresences } from "./presenceQueries.js";
import { startPresence } from "./presenceService.js";

export function createPresenceRouter(dependencies) {
  const { pool, clock } = dependencies;
  const router = Router();

  router.get("/venues/:id/presence", async ({ user, params, query }, response) => {
    const venue = await getVenue(pool, params.id);
    const input = { ...query, venueId: venue.id, viewerId: user.id, now: clock.now() };
    response.json(await listVenuePresences(pool, input));
  });

  router.get("/presence", async ({ user }, response) => {
    const presence = await findActivePresence(pool, { userId: user.id, now: clock.now() });
    response.json({ presence });
  });

  router.post("/presence", async ({ user, body }, response) => {
    response.status(201).json(await startPresence(dependencies, { ...body, user }));
  });

  router.delete("/presence", async ({ user }, response) => {
    await deletePresence(pool, user.id);
    response.status(204).end();
  });

  return router;
}
