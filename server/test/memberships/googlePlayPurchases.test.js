import { beforeEach, describe, expect, test } from "vitest";
import { clock, logEntries } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";
import {
  buildLineItem,
  configureGooglePlay,
  createPurchase,
  createSubscription,
  googlePlay,
  submitToken,
} from "./googlePlayFixture.js";

let user;

beforeEach(async () => {
  user = await createUser();
});

describe("validation", () => {
  test("grants the entitlement until expiryTime", async () => {
    const { token } = createSubscription(user);

    const response = await submitToken(user, token);

    expect(response.body.noAds).toEqual({
      active: true,
      expiresAt: "2030-04-03T06:00:00.000Z",
      source: "android",
    });
  });

  test.each([
    ["IN_GRACE_PERIOD", true],
    ["CANCELED", true],
    ["ON_HOLD", false],
    ["PAUSED", false],
    ["EXPIRED", false],
    ["PENDING", false],
  ])("in state %s, sets active to %s", async (state, expectedActive) => {
    const { token } = createSubscription(user, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    const response = await submitToken(user, token);

    expect(response.body.noAds.active).toBe(expectedActive);
  });

  test("grants nothing once expiryTime has passed", async () => {
    const { token } = createSubscription(user, {
      subscriptionState: "SUBSCRIPTION_STATE_CANCELED",
    });
    clock.advance({ days: 31 });

    const response = await submitToken(user, token);

    expect(response.body.noAds.active).toBe(false);
  });

  test("reads the current plan of a deferred plan change", async () => {
    const { token } = createSubscription(user, {
      lineItems: [{ productId: "no_ads_12m" }, buildLineItem()],
    });

    const response = await submitToken(user, token);

    expect(response.body.noAds.expiresAt).toBe("2030-04-03T06:00:00.000Z");
  });

  test("grants nothing for a token that is replayed after a refund", async () => {
    const { token, subscription } = await createPurchase(user);
    subscription.subscriptionState = "SUBSCRIPTION_STATE_EXPIRED";

    const response = await submitToken(user, token);

    expect(response.body.noAds.active).toBe(false);
  });

  test.each([
    ["a changed character", (token) => `${token}x`],
    ["a query string", (token) => `${token}?copy=2`],
    ["a relative path", (token) => `copy/../${token}`],
  ])("refuses a token altered with %s", async (_description, alterToken) => {
    const { token } = createSubscription(user);

    const response = await submitToken(user, alterToken(token));

    expect(response.body).toMatchObject({ status: 422, code: "receipt_invalid" });
  });

  test("refuses the token of another app", async () => {
    configureGooglePlay({ packageName: "com.example.other" });
    const { token } = createSubscription(user);

    const response = await submitToken(user, token);

    expect(response.body.code).toBe("receipt_invalid");
  });

  test.each([
    [false, 422],
    [true, 200],
  ])(
    "with allowSandbox %s, answers a test purchase with %i",
    async (allowSandbox, expectedStatus) => {
      configureGooglePlay({ allowSandbox });
      const { token } = createSubscription(user, { testPurchase: {} });

      const response = await submitToken(user, token);

      expect(response.status).toBe(expectedStatus);
    },
  );

  test("refuses another user's purchase", async () => {
    const { token } = createSubscription(await createUser());

    const response = await submitToken(user, token);

    expect(response.body).toMatchObject({ status: 409, code: "purchase_owned_by_other_user" });
  });
});

describe("linked purchases", () => {
  const MAP_CONTACT_ITEM = { productId: "map_contact_1m", expiryTime: "2030-06-01T00:00:00Z" };

  test("revokes the purchase that a new one replaces", async () => {
    const { token: linkedPurchaseToken } = await createPurchase(user, {
      lineItems: [MAP_CONTACT_ITEM],
    });
    const { token } = createSubscription(user, { linkedPurchaseToken });

    const response = await submitToken(user, token);

    expect(response.body).toMatchObject({ mapContact: { active: false }, noAds: { active: true } });
  });

  test("grants nothing for a replaced token that is submitted afterwards", async () => {
    const { token } = createSubscription(user, { lineItems: [MAP_CONTACT_ITEM] });
    await createPurchase(user, { linkedPurchaseToken: token });

    const response = await submitToken(user, token);

    expect(response.body.mapContact.active).toBe(false);
  });

  test("keeps a purchase while its replacement is unpaid", async () => {
    const { token: linkedPurchaseToken } = await createPurchase(user);
    const { token } = createSubscription(user, {
      linkedPurchaseToken,
      subscriptionState: "SUBSCRIPTION_STATE_PENDING",
      lineItems: [{ productId: "no_ads_12m" }],
    });

    const response = await submitToken(user, token);

    expect(response.body.noAds.active).toBe(true);
  });
});

describe("the Google Play API", () => {
  const countTokenExchanges = () =>
    googlePlay.requestPaths.filter((path) => path === "/token").length;

  test.each([
    ["token endpoint", /^\/token$/],
    ["subscription endpoint", /subscriptionsv2/],
  ])("answers store_unavailable while the %s is down", async (_description, pathPattern) => {
    const { token } = createSubscription(user);
    googlePlay.failingPathPattern = pathPattern;

    const response = await submitToken(user, token);

    expect(response.body).toMatchObject({ status: 503, code: "store_unavailable" });
  });

  test("logs the cause of an outage without the purchase token", async () => {
    const { token } = createSubscription(user);
    googlePlay.failingPathPattern = /subscriptionsv2/;

    await submitToken(user, token);

    const logText = JSON.stringify(logEntries);
    expect(logText).toContain("subscriptionsv2.get returned status 503");
    expect(logText).not.toContain(token);
  });

  test.each([
    [30, 1],
    [61, 2],
  ])(
    "for two purchases %i minutes apart, makes %i token exchanges",
    async (minutes, expectedCount) => {
      await createPurchase(user);
      clock.advance({ minutes });

      await createPurchase(user);

      expect(countTokenExchanges()).toBe(expectedCount);
    },
  );

  test("replaces an access token that was revoked", async () => {
    const { token } = await createPurchase(user);
    googlePlay.expiryByAccessToken.clear();
    await submitToken(user, token).expect(503);

    const response = await submitToken(user, token);

    expect(response.status).toBe(200);
  });
});
