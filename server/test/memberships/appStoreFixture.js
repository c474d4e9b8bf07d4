// Importing this module gives the test server a real App Store validator with a generated root.
import { randomUUID } from "node:crypto";
import { addHours } from "date-fns/addHours";
import { beforeEach } from "vitest";
import { createAppStoreValidator } from "../../src/adapters/stores/appStoreValidator.js";
import { createAppStoreSigner } from "../support/appStoreSigner.js";
import { anonymous, clock, receiptValidators } from "../support/testServer.js";

const BUNDLE_ID = "com.yerime.app";

const signer = await createAppStoreSigner();

export function configureAppStore({ allowSandbox }) {
  const { rootCertificate } = signer;
  receiptValidators.ios = createAppStoreValidator({
    bundleId: BUNDLE_ID,
    rootCertificate,
    allowSandbox,
  });
}

beforeEach(() => configureAppStore({ allowSandbox: false }));

/** A 30-day No ads transaction that `user` has just made. */
export function buildTransaction(user, overrides = {}) {
  return {
    originalTransactionId: randomUUID(),
    bundleId: BUNDLE_ID,
    environment: "Production",
    productId: "no_ads_1m",
    appAccountToken: user.id,
    purchaseDate: clock.now().getTime(),
    expiresDate: addHours(clock.now(), 30 * 24).getTime(),
    ...overrides,
  };
}

/** Signs `payload` at the test clock's time. */
export function signPayload(payload) {
  return signer.signPayload({ signedDate: clock.now().getTime(), ...payload });
}

export function submitReceipt(user, receipt) {
  return user.post("/purchases", { platform: "ios", receipt });
}

export async function submitTransaction(user, transaction) {
  return submitReceipt(user, await signPayload(transaction));
}

/** Buys No ads as `user` and returns the transaction with its receipt. */
export async function createPurchase(user, overrides) {
  const transaction = buildTransaction(user, overrides);
  const receipt = await signPayload(transaction);
  await submitReceipt(user, receipt).expect(200);
  return { transaction, receipt };
}

export async function signNotification(notificationType, transaction, renewal = {}) {
  const data = {
    signedTransactionInfo: await signPayload(transaction),
    signedRenewalInfo: await signPayload(renewal),
  };
  return signPayload({ notificationType, data });
}

export function postNotification(signedPayload) {
  return anonymous.post("/webhooks/app-store", { signedPayload });
}

export async function sendNotification(notificationType, transaction, renewal) {
  return postNotification(await signNotification(notificationType, transaction, renewal));
}

export function sendRefund(transaction) {
  return sendNotification("REFUND", { ...transaction, revocationDate: clock.now().getTime() });
}
