import { Router } from "express";
import { PROVINCES } from "./provinces.js";

export function createProvinceRouter() {
  const router = Router();

  router.get("/provinces", (_request, response) => {
    response.json({ items: PROVINCES, nextCursor: null });
  });

  return router;
}
