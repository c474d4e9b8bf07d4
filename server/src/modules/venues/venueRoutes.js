import { Router } from "express";
import { parseBounds, parseOrigin } from "./coordinateParameters.js";
import { getVenueDetail, listVenues } from "./venueQueries.js";

export function createVenueRouter({ pool, clock }) {
  const router = Router();

  router.get("/venues", async ({ user, query }, response) => {
    const { bbox, near, kind, q, limit, includeUsers } = query;
    const items = await listVenues(pool, {
      filter: { bounds: bbox && parseBounds(bbox), kind, searchText: q },
      origin: near && parseOrigin(near),
      limit,
      includeUsers,
      viewer: { viewerId: user.id, now: clock.now() },
    });
    response.json({ items, nextCursor: null });
  });

  router.get("/venues/:id", async ({ user, params }, response) => {
    const input = { venueId: params.id, viewerId: user.id, now: clock.now() };
    response.json(await getVenueDetail(pool, input));
  });

  return router;
}
