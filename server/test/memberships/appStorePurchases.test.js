import { describe, expect, test } from "vitest";
import { createAppStoreSigner } from "../support/appStoreSigner.js";
import { fetchEntitlements } from "../support/membershipFactories.js";
import { clock } from "../support/testServer.js";
import { createUser, createUsers } from "../support/userFactories.js";
import {
  buildTransaction,
  configureAppStore,
  createPurchase,
  sendRefund,
  signPayload,
  submitReceipt,
  submitTransaction,
} from "./appStoreFixture.js";

const RECEIPT_INVALID = { status: 422, code: "receipt_invalid" };
const OWNED_BY_OTHER_USER = { status: 409, code: "purchase_owned_by_other_user" };

describe("validation", () => {
  test("grants only the product's entitlement, until expiresDate", async () => {
    const user = await createUser();

    const response = await submitTransaction(user, buildTransaction(user));

    expect(response.body).toEqual({
      noAds: { active: true, expiresAt: "2030-04-03T06:00:00.000Z", source: "ios" },
      mapContact: { active: false, expiresAt: null, source: null },
      cityAlerts: { active: false, expiresAt: null, source: null },
    });
  });

  test("grants nothing for an expired transaction", async () => {
    const user = await createUser();
    const transaction = buildTransaction(user);
    clock.advance({ days: 31 });

    const response = await submitTransaction(user, transaction);

    expect(response.body.noAds.active).toBe(false);
  });

  test.each([
    ["another app", { bundleId: "com.example.other" }],
    ["the sandbox", { environment: "Sandbox" }],
    ["an unknown product", { productId: "lifetime" }],
  ])("refuses a transaction of %s", async (_description, overrides) => {
    const user = await createUser();

    const response = await submitTransaction(user, buildTransaction(user, overrides));

    expect(response.body).toMatchObject(RECEIPT_INVALID);
  });

  test("accepts a sandbox transaction if the operator allows it", async () => {
    configureAppStore({ allowSandbox: true });
    const user = await createUser();

    const response = await submitTransaction(
      user,
      buildTransaction(user, { environment: "Sandbox" }),
    );

    expect(response.body.noAds.active).toBe(true);
  });

  test("refuses a transaction that chains to another root", async () => {
    const user = await createUser();
    const otherSigner = await createAppStoreSigner();
    const transaction = buildTransaction(user, { signedDate: clock.now().getTime() });

    const response = await submitReceipt(user, await otherSigner.signPayload(transaction));

    expect(response.body).toMatchObject(RECEIPT_INVALID);
  });

  test("refuses a payload that was altered after signing", async () => {
    const user = await createUser();
    const [header, payload, signature] = (await signPayload(buildTransaction(user))).split(".");
    const alteredJson = Buffer.from(payload, "base64url")
      .toString()
      .replace("no_ads", "map_contact");
    const alteredPayload = Buffer.from(alteredJson).toString("base64url");

    const response = await submitReceipt(user, [header, alteredPayload, signature].join("."));

    expect(response.body).toMatchObject(RECEIPT_INVALID);
  });

  test.each(["not a JWS", "e30.e30.e30"])("refuses the malformed receipt %j", async (receipt) => {
    const response = await submitReceipt(await createUser(), receipt);

    expect(response.body).toMatchObject(RECEIPT_INVALID);
  });
});

describe("replay", () => {
  test("adds no time", async () => {
    const user = await createUser();
    const { receipt } = await createPurchase(user);
    clock.advance({ days: 10 });

    const response = await submitReceipt(user, receipt);

    expect(response.body.noAds.expiresAt).toBe("2030-04-03T06:00:00.000Z");
  });

  test.each([0, 24])("does not undo a refund signed %i hours after the purchase", async (hours) => {
    const user = await createUser();
    const { transaction, receipt } = await createPurchase(user);
    clock.advance({ hours });
    await sendRefund(transaction);

    const response = await submitReceipt(user, receipt);

    expect(response.body.noAds.active).toBe(false);
  });

  test("does not undo a refund by moving the purchase to a new account", async () => {
    const [buyer, newUser] = await createUsers(2);
    const { transaction, receipt } = await createPurchase(buyer);
    await sendRefund(transaction);
    await buyer.delete("/me").expect(204);

    const response = await submitReceipt(newUser, receipt);

    expect(response.body.noAds.active).toBe(false);
  });
});

describe("ownership", () => {
  test("refuses a transaction whose appAccountToken names another user", async () => {
    const [buyer, otherUser] = await createUsers(2);

    const response = await submitTransaction(otherUser, buildTransaction(buyer));

    expect(response.body).toMatchObject(OWNED_BY_OTHER_USER);
  });

  test("accepts an appAccountToken in upper case", async () => {
    const user = await createUser();
    const transaction = buildTransaction(user, { appAccountToken: user.id.toUpperCase() });

    const response = await submitTransaction(user, transaction);

    expect(response.body.noAds.active).toBe(true);
  });

  test("gives a transaction without appAccountToken to one of two simultaneous submitters", async () => {
    const users = await createUsers(2);
    const receipt = await signPayload(buildTransaction(users[0], { appAccountToken: undefined }));

    const responses = await Promise.all(users.map((user) => submitReceipt(user, receipt)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("moves the purchase of a deleted account", async () => {
    const [buyer, newUser] = await createUsers(2);
    const { receipt } = await createPurchase(buyer);
    await buyer.delete("/me").expect(204);

    await submitReceipt(newUser, receipt).expect(200);

    expect((await fetchEntitlements(newUser)).noAds.active).toBe(true);
  });

  test("keeps a moved purchase with its new owner", async () => {
    const [buyer, newUser, otherUser] = await createUsers(3);
    const { receipt } = await createPurchase(buyer);
    await buyer.delete("/me").expect(204);
    await submitReceipt(newUser, receipt).expect(200);

    const response = await submitReceipt(otherUser, receipt);

    expect(response.body).toMatchObject(OWNED_BY_OTHER_USER);
  });
});
