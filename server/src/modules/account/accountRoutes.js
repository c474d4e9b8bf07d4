import { Router } from "express";
import { deleteAccount } from "./accountDeletion.js";
import { exportAccount } from "./accountExport.js";

export function createAccountRouter(dependencies) {
  const router = Router();

  router.delete("/me", async ({ user }, response) => {
    await deleteAccount(dependencies, user.id);
    response.status(204).end();
  });

  router.get("/me/export", async ({ user }, response) => {
    response.json(await exportAccount(dependencies, { userId: user.id, language: user.language }));
  });

  return router;
}
