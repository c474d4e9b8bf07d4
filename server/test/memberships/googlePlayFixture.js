// Importing this module gives the test server a real Google Play validator over a mock API.
import { randomUUID } from "node:crypto";
import { addHours } from "date-fns/addHours";
import { afterAll, beforeEach } from "vitest";
import { createGooglePlayValidator } from "../../src/adapters/stores/googlePlayValidator.js";
import { startMockGooglePlay } from "../support/mockGooglePlay.js";
import { clock, receiptValidators } from "../support/testServer.js";

const PACKAGE_NAME = "com.yerime.app";

export const googlePlay = await startMockGooglePlay({ packageName: PACKAGE_NAME, clock });

export function configureGooglePlay(overrides = {}) {
  receiptValidators.android = createGooglePlayValidator({
    apiUrl: googlePlay.url,
    packageName: PACKAGE_NAME,
    serviceAccount: googlePlay.serviceAccount,
    allowSandbox: false,
    clock,
    ...overrides,
  });
}

beforeEach(() => {
  configureGooglePlay();
  Object.assign(googlePlay, { requestPaths: [], failingPathPattern: undefined });
});

afterAll(() => googlePlay.close());

/** A No ads line item that expires 30 days from the test clock's time. */
export function buildLineItem() {
  return { productId: "no_ads_1m", expiryTime: addHours(clock.now(), 30 * 24).toISOString() };
}

/** Adds an active subscription of `user` to the mock. Changes to it reach later requests. */
export function createSubscription(user, overrides = {}) {
  const token = `token.${randomUUID()}`;
  const subscription = {
    subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
    acknowledgementState: "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
    externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
    lineItems: [buildLineItem()],
    ...overrides,
  };
  googlePlay.subscriptions.set(token, subscription);
  return { token, subscription };
}

export function submitToken(user, token) {
  return user.post("/purchases", { platform: "android", receipt: token });
}

/** Creates a subscription and submits it as `user`. */
export async function createPurchase(user, overrides) {
  const purchase = createSubscription(user, overrides);
  await submitToken(user, purchase.token).expect(200);
  return purchase;
}
