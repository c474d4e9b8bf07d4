import { Router } from "express";
import { ApiError } from "../../http/apiError.js";
import { normalizeProfile } from "./profileRules.js";
import { findOwnProfile, findUserDetail, updateProfile } from "./userQueries.js";

export function createUserRouter({ pool }) {
  const router = Router();

  router.get("/me", async ({ user }, response) => {
    response.json(await findOwnProfile(pool, user.id));
  });

  router.put("/me", async ({ user, body }, response) => {
    await updateProfile(pool, user.id, normalizeProfile(body));
    response.json(await findOwnProfile(pool, user.id));
  });

  router.get("/users/:id", async ({ user, params }, response) => {
    const detail = await findUserDetail(pool, { viewerId: user.id, userId: params.id });
    if (!detail) throw new ApiError("not_found");
    response.json(detail);
  });

  return router;
}
