import { addHours } from "date-fns/addHours";
import { beforeEach, expect, test } from "vitest";
import { createAppStoreSigner } from "../support/appStoreSigner.js";
import { fetchEntitlements } from "../support/membershipFactories.js";
import { clock } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";
import {
  buildTransaction,
  createPurchase,
  postNotification,
  sendNotification,
  sendRefund,
  signNotification,
  signPayload,
  submitReceipt,
  submitTransaction,
} from "./appStoreFixture.js";

let user;

beforeEach(async () => {
  user = await createUser();
});

async function fetchNoAds() {
  return (await fetchEntitlements(user)).noAds;
}

function buildRenewal({ originalTransactionId }) {
  return buildTransaction(user, { originalTransactionId });
}

test("a renewal extends the entitlement", async () => {
  const { transaction } = await createPurchase(user);
  clock.advance({ days: 30 });

  await sendNotification("DID_RENEW", buildRenewal(transaction));

  expect(await fetchNoAds()).toMatchObject({ active: true, expiresAt: "2030-05-03T06:00:00.000Z" });
});

test("a refund ends the entitlement", async () => {
  const { transaction } = await createPurchase(user);
  clock.advance({ days: 1 });

  await sendRefund(transaction);

  expect((await fetchNoAds()).active).toBe(false);
});

test("a reversed refund restores the entitlement", async () => {
  const { transaction } = await createPurchase(user);
  await sendRefund(transaction);
  clock.advance({ days: 1 });

  await sendNotification("REFUND_REVERSED", transaction);

  expect((await fetchNoAds()).active).toBe(true);
});

test("the refund of an earlier period leaves the current one", async () => {
  const { transaction } = await createPurchase(user);
  clock.advance({ days: 30 });
  await sendNotification("DID_RENEW", buildRenewal(transaction));
  clock.advance({ days: 1 });

  await sendRefund(transaction);

  expect((await fetchNoAds()).active).toBe(true);
});

test("a notification that arrives after a newer one changes nothing", async () => {
  const transaction = buildTransaction(user);
  const delayedPayload = await signNotification("SUBSCRIBED", transaction);
  clock.advance({ days: 1 });
  await sendRefund(transaction);

  await postNotification(delayedPayload).expect(200);

  expect((await fetchNoAds()).active).toBe(false);
});

test("a refund of an unclaimed purchase applies when its receipt is submitted", async () => {
  const transaction = buildTransaction(user, { appAccountToken: undefined });
  const receipt = await signPayload(transaction);
  clock.advance({ days: 1 });
  await sendRefund(transaction);

  const response = await submitReceipt(user, receipt);

  expect(response.body.noAds.active).toBe(false);
});

test("a purchase that the app never submitted goes to the user of its appAccountToken", async () => {
  await sendNotification("SUBSCRIBED", buildTransaction(user));

  expect((await fetchNoAds()).active).toBe(true);
});

test("a billing grace period outlasts a later submission of the expired transaction", async () => {
  const { transaction } = await createPurchase(user);
  clock.advance({ days: 30 });
  const gracePeriodExpiresDate = addHours(clock.now(), 16 * 24).getTime();
  await sendNotification("DID_FAIL_TO_RENEW", transaction, { gracePeriodExpiresDate });
  clock.advance({ days: 1 });

  const response = await submitTransaction(user, transaction);

  expect(response.body.noAds).toMatchObject({
    active: true,
    expiresAt: "2030-04-19T06:00:00.000Z",
  });
});

test.each(["TEST", "FUTURE_TYPE"])(
  "answers 200 to %s without a transaction",
  async (notificationType) => {
    const response = await postNotification(await signPayload({ notificationType }));

    expect(response.status).toBe(200);
  },
);

test("answers 200 for a product that is not a membership", async () => {
  const response = await sendNotification(
    "ONE_TIME_CHARGE",
    buildTransaction(user, { productId: "tip" }),
  );

  expect(response.status).toBe(200);
});

test("refuses a genuine transaction inside a notification that the App Store did not sign", async () => {
  const otherSigner = await createAppStoreSigner();
  const data = { signedTransactionInfo: await signPayload(buildTransaction(user)) };
  const signedPayload = await otherSigner.signPayload({ signedDate: clock.now().getTime(), data });

  const response = await postNotification(signedPayload);

  expect(response.body.code).toBe("receipt_invalid");
});

test("refuses a notification about another app", async () => {
  const transaction = buildTransaction(user, { bundleId: "com.example.other" });

  const response = await sendNotification("SUBSCRIBED", transaction);

  expect(response.body.code).toBe("receipt_invalid");
});
