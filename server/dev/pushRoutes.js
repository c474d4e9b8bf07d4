import { Router } from "express";

/** Serves the pushes that the fake gateway has recorded for `token`. */
export function createPushRouter({ pushGateway }) {
  return Router().get("/dev/pushes", (request, response) => {
    response.json({ items: pushGateway.getPushes(request.query.token) });
  });
}
