import { Router } from "express";
import { consumeUserLimit } from "../safety/userLimits.js";
import { getEntitlements } from "./entitlementQueries.js";
import { findProduct } from "./productCatalog.js";
import { getReceiptValidator, savePurchase } from "./purchaseService.js";

export function createMembershipRouter(dependencies) {
  const { pool, clock } = dependencies;
  const router = Router();

  router.get("/me/entitlements", async ({ user }, response) => {
    response.json(await getEntitlements(pool, { userId: user.id, now: clock.now() }));
  });

  router.post("/purchases", async ({ user, body: { platform, receipt } }, response) => {
    // Validation spends the Google Play quota, which all users and the rechecks share.
    await consumeUserLimit(dependencies, { userId: user.id, action: "submitPurchase" });

    const purchase = await getReceiptValidator(dependencies, platform).validateReceipt(receipt);
    await savePurchase(pool, purchase, user.id);
    response.json(await getEntitlements(pool, { userId: user.id, now: clock.now() }));
  });

  // Every notification type is handled alike, because its transaction holds the resulting state.
  router.post("/webhooks/app-store", async (request, response) => {
    const validator = getReceiptValidator(dependencies, "ios");
    const purchase = await validator.validateNotification(request.body.signedPayload);
    if (purchase && findProduct(purchase.productId)) await savePurchase(pool, purchase);
    response.status(200).end();
  });

  return router;
}
