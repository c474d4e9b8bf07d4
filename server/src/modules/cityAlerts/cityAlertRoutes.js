import { Router } from "express";
import { ApiError } from "../../http/apiError.js";
import { hasEntitlement } from "../memberships/entitlementQueries.js";
import { listCityFeed } from "./cityFeedQueries.js";
import { getCityFollows } from "./cityFollowQueries.js";
import { saveCityFollows } from "./cityFollowService.js";

export function createCityAlertRouter(dependencies) {
  const { pool, clock } = dependencies;
  const router = Router();

  router.get("/me/city-follows", async (request, response) => {
    response.json(await getCityFollows(pool, request.user.id));
  });

  router.put("/me/city-follows", async (request, response) => {
    response.json(
      await saveCityFollows(dependencies, { ...request.body, userId: request.user.id }),
    );
  });

  router.get("/me/city-feed", async (request, response) => {
    const userId = request.user.id;
    const now = clock.now();
    if (!(await hasEntitlement(pool, { userId, entitlement: "cityAlerts", now }))) {
      throw new ApiError("entitlement_required", { entitlement: "cityAlerts" });
    }
    response.json(await listCityFeed(pool, { ...request.query, viewerId: userId, now }));
  });

  return router;
}
