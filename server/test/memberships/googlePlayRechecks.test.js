import { beforeEach, describe, expect, test } from "vitest";
import { fetchEntitlements } from "../support/membershipFactories.js";
import { runPendingTasks, runSweeps } from "../support/tasks.js";
import { clock, resetDatabase } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";
import { buildLineItem, createPurchase, googlePlay } from "./googlePlayFixture.js";

const UNACKNOWLEDGED = { acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING" };

let user;

beforeEach(async () => {
  await resetDatabase();
  user = await createUser();
});

/** Advances the clock by `duration` and returns the number of subscriptions read since. */
async function runRechecksAfter(duration) {
  googlePlay.requestPaths.length = 0;
  clock.advance(duration);
  await runSweeps();
  await runPendingTasks();
  return googlePlay.requestPaths.filter((path) => path.includes("subscriptionsv2")).length;
}

describe("acknowledgement", () => {
  test("follows a new purchase", async () => {
    const { subscription } = await createPurchase(user, UNACKNOWLEDGED);

    await runPendingTasks();

    expect(subscription.acknowledgementState).toBe("ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED");
  });

  test("is retried after a failure", async () => {
    const { subscription } = await createPurchase(user, UNACKNOWLEDGED);
    googlePlay.failingPathPattern = /:acknowledge$/;
    await expect(runPendingTasks()).rejects.toThrow("acknowledge returned status 503");
    googlePlay.failingPathPattern = undefined;

    await runPendingTasks();

    expect(subscription.acknowledgementState).toBe("ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED");
  });
});

describe("the sweep", () => {
  test("reads a renewal at the expiry time", async () => {
    const lineItems = [{ productId: "no_ads_1m", expiryTime: "2030-03-04T08:00:00Z" }];
    const { subscription } = await createPurchase(user, { lineItems });
    subscription.lineItems = [buildLineItem()];

    await runRechecksAfter({ hours: 2 });

    expect((await fetchEntitlements(user)).noAds.expiresAt).toBe("2030-04-03T06:00:00.000Z");
  });

  test("reads a refund within a day", async () => {
    const { subscription } = await createPurchase(user);
    subscription.subscriptionState = "SUBSCRIPTION_STATE_EXPIRED";

    await runRechecksAfter({ hours: 24 });

    expect((await fetchEntitlements(user)).noAds.active).toBe(false);
  });

  test("grants a pending purchase once it is paid", async () => {
    const { subscription } = await createPurchase(user, {
      subscriptionState: "SUBSCRIPTION_STATE_PENDING",
    });
    subscription.subscriptionState = "SUBSCRIPTION_STATE_ACTIVE";

    await runRechecksAfter({ minutes: 15 });

    expect((await fetchEntitlements(user)).noAds.active).toBe(true);
  });

  test("keeps the entitlement while the store is down", async () => {
    await createPurchase(user);
    googlePlay.failingPathPattern = /./;

    await expect(runRechecksAfter({ hours: 24 })).rejects.toThrow("unreachable");

    expect((await fetchEntitlements(user)).noAds.active).toBe(true);
  });

  test("keeps the paid period of a token that the store no longer knows", async () => {
    const { token } = await createPurchase(user);
    googlePlay.subscriptions.delete(token);

    await runRechecksAfter({ hours: 24 });

    expect((await fetchEntitlements(user)).noAds.active).toBe(true);
  });

  test("skips a subscription that is not due", async () => {
    await createPurchase(user);

    expect(await runRechecksAfter({ hours: 23 })).toBe(0);
  });

  test("stops reading an expired subscription", async () => {
    await createPurchase(user, { subscriptionState: "SUBSCRIPTION_STATE_EXPIRED" });

    expect(await runRechecksAfter({ days: 2 })).toBe(0);
  });

  test("stops reading an unknown token after its paid period", async () => {
    const { token } = await createPurchase(user);
    googlePlay.subscriptions.delete(token);
    await runRechecksAfter({ days: 31 });

    expect(await runRechecksAfter({ days: 2 })).toBe(0);
  });
});
