import { Router } from "express";

export function createHealthRouter({ pool }) {
  const router = Router();

  router.get("/health", async (_request, response) => {
    await pool.query("SELECT 1");
    response.json({ status: "ok" });
  });

  return router;
}
