import { describe, expect, test, vi } from "vitest";
import { buildFakeReceipt } from "../../dev/fakeReceiptValidators.js";
import { fetchEntitlements, grantEntitlement } from "../support/membershipFactories.js";
import { clock, receiptValidators } from "../support/testServer.js";
import { createUser, createUsers } from "../support/userFactories.js";

const INACTIVE = { active: false, expiresAt: null, source: null };

function submitFakeReceipt(user, productId, platform = "ios") {
  const receipt = buildFakeReceipt({ productId, userId: user.id, purchasedAt: clock.now() });
  return user.post("/purchases", { platform, receipt });
}

test("a new user has no entitlement", async () => {
  const entitlements = await fetchEntitlements(await createUser());

  expect(entitlements).toEqual({ mapContact: INACTIVE, noAds: INACTIVE, cityAlerts: INACTIVE });
});

test.each([
  ["map_contact_1m", "mapContact", "2030-04-04T06:00:00.000Z"],
  ["no_ads_3m", "noAds", "2030-06-04T06:00:00.000Z"],
  ["city_alerts_6m", "cityAlerts", "2030-09-04T06:00:00.000Z"],
  ["city_alerts_12m", "cityAlerts", "2031-03-04T06:00:00.000Z"],
])("the fake receipt of %s grants %s until %s", async (productId, entitlement, expiresAt) => {
  const response = await submitFakeReceipt(await createUser(), productId);

  expect(response.body[entitlement]).toEqual({ active: true, expiresAt, source: "ios" });
});

test.each(["ios", "android"])(
  "the %s store refuses receipts without settings",
  async (platform) => {
    vi.spyOn(receiptValidators, platform, "get").mockReturnValue(undefined);

    const response = await submitFakeReceipt(await createUser(), "no_ads_1m", platform);

    expect(response.body).toMatchObject({ status: 422, code: "receipt_invalid" });
  },
);

describe("an operator's grant", () => {
  test("entitles the user until expires_at", async () => {
    const user = await createUser();

    await grantEntitlement(user, "cityAlerts", { days: 2 });

    expect((await fetchEntitlements(user)).cityAlerts).toEqual({
      active: true,
      expiresAt: "2030-03-06T06:00:00.000Z",
      source: "operator",
    });
  });

  test("entitles no other user", async () => {
    const [user, otherUser] = await createUsers(2);

    await grantEntitlement(user, "cityAlerts");

    expect((await fetchEntitlements(otherUser)).cityAlerts).toEqual(INACTIVE);
  });

  test("ends when it is granted again until the current time", async () => {
    const user = await createUser();
    await grantEntitlement(user, "noAds");

    await grantEntitlement(user, "noAds", { days: 0 });

    expect((await fetchEntitlements(user)).noAds.active).toBe(false);
  });

  test("yields to a purchase that ends later", async () => {
    const user = await createUser();
    await grantEntitlement(user, "noAds", { days: 30 });

    const response = await submitFakeReceipt(user, "no_ads_6m");

    expect(response.body.noAds).toMatchObject({
      expiresAt: "2030-09-04T06:00:00.000Z",
      source: "ios",
    });
  });

  test("fails for a misspelt entitlement", async () => {
    const grant = grantEntitlement(await createUser(), "no_ads");

    await expect(grant).rejects.toThrow("entitlement_name");
  });
});
