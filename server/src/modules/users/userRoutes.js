import { Router } from "express";
import { normalizeProfile } from "./profileRules.js";
import { getOwnProfile, getUserDetail, updateProfile } from "./userQueries.js";

export function createUserRouter({ pool }) {
  const router = Router();

  router.get("/me", async ({ user }, response) => {
    response.json(await getOwnProfile(pool, user.id));
  });

  router.put("/me", async ({ user, body }, response) => {
    await updateProfile(pool, user.id, normalizeProfile(body));
    response.json(await getOwnProfile(pool, user.id));
  });

  router.get("/users/:id", async ({ user, params }, response) => {
    response.json(await getUserDetail(pool, { viewerId: user.id, userId: params.id }));
  });

  return router;
}
