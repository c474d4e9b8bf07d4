import { act, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import PaywallScreen from "@/app/memberships/PaywallScreen";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { unavailableStoreClient } from "@/services/device/unavailableStoreClient";

import { throwProblem } from "../../fakeApi/responses";
import { buildEntitlements } from "../../fixtures/memberships";
import { CURRENT_USER_ID } from "../../fixtures/users";
import { renderScreen } from "../../support/renderScreen";

jest.mock("@/hooks/useIsShortWindow");

const SUBSCRIBE_BUTTON = { name: /^Subscribe for/ };

function renderPaywall({ entitlement = "mapContact", ...options } = {}) {
  return renderScreen(PaywallScreen, { params: { entitlement }, ...options });
}

async function pressSubscribe(user) {
  await user.press(await screen.findByRole("button", SUBSCRIBE_BUTTON));
}

beforeEach(() => {
  useIsShortWindow.mockReturnValue(false);
});

describe("the offer", () => {
  test("opens on the product that led there", async () => {
    await renderPaywall({ entitlement: "noAds" });

    expect(await screen.findByRole("button", { name: "Subscribe for ₺239.99" })).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /^No ads/ })).toBeChecked();
  });

  test("lists the store's price and the monthly equivalent of each term", async () => {
    await renderPaywall();

    const terms = await screen.findAllByRole("radio", { name: /a month$/ });

    expect(terms.map((term) => term.props.accessibilityLabel)).toEqual([
      "1 month, ₺149.99, ₺149.99 a month",
      "3 months, ₺399.99, ₺133.33 a month",
      "6 months, ₺719.99, ₺120 a month",
      "12 months, ₺1,199.99, ₺100 a month",
    ]);
  });

  test("states the renewal terms of the chosen term", async () => {
    const { user } = await renderPaywall();

    await user.press(await screen.findByRole("radio", { name: /^1 month/ }));

    expect(screen.getByText("Renews every month until you cancel in the store.")).toBeOnTheScreen();
  });

  test("shows a skeleton while the store lists its products", async () => {
    const storeClient = { ...unavailableStoreClient, listProducts: () => new Promise(() => {}) };

    await renderPaywall({ services: { storeClient } });

    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("offers nothing if the store is unavailable", async () => {
    await renderPaywall({ services: { storeClient: unavailableStoreClient } });

    expect(await screen.findByText("The store is unavailable")).toBeOnTheScreen();
    expect(screen.queryByRole("button", SUBSCRIBE_BUTTON)).not.toBeOnTheScreen();
  });

  test("loads the prices when the connection returns", async () => {
    const { setOnline } = await renderPaywall({ isOnline: false });
    await screen.findByText("Needs connection");

    await setOnline(true);

    expect(await screen.findByRole("button", SUBSCRIBE_BUTTON)).toBeOnTheScreen();
  });

  test("does not sell a membership that is already active", async () => {
    await renderPaywall({ state: { entitlements: buildEntitlements(["mapContact"]) } });

    expect(await screen.findByText("Until 3 March 2027")).toBeOnTheScreen();
    expect(screen.queryByRole("button", SUBSCRIBE_BUTTON)).not.toBeOnTheScreen();
  });
});

describe("purchasing", () => {
  test("submits the receipt of the chosen term", async () => {
    const { user, fakeApi } = await renderPaywall();
    await user.press(await screen.findByRole("radio", { name: /^12 months/ }));

    await pressSubscribe(user);

    await screen.findByText("Map contact is now active.");
    expect(fakeApi.getRequests("POST /purchases")).toMatchObject([
      { body: { platform: Platform.OS, receipt: expect.stringContaining("map_contact_12m") } },
    ]);
  });

  test("closes after the purchase of the requested product", async () => {
    const { user, getCurrentRoute } = await renderPaywall();

    await pressSubscribe(user);

    await waitFor(() => expect(getCurrentRoute().name).toBe("Tabs"));
  });

  test("stays open after the purchase of another product than the requested one", async () => {
    const { user, getCurrentRoute } = await renderPaywall();
    await user.press(screen.getByRole("radio", { name: /^No ads/ }));

    await pressSubscribe(user);

    expect(await screen.findByText("No ads is now active.")).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe("ScreenUnderTest");
  });

  test.each([
    ["cancelled", "Purchase cancelled. You were not charged."],
    ["failed", /^The store could not complete the purchase/],
  ])("explains a %s purchase and offers it again", async (outcome, expectedText) => {
    const { user, services } = await renderPaywall();
    services.storeClient.updateSettings({ outcome });

    await pressSubscribe(user);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole("button", SUBSCRIBE_BUTTON)).toBeEnabled();
  });

  test("closes when Check again finds that a pending payment was approved", async () => {
    const { user, services, getCurrentRoute } = await renderPaywall();
    services.storeClient.updateSettings({ outcome: "pending" });
    await pressSubscribe(user);
    await screen.findByText(/^Your payment is awaiting approval/);

    await user.press(screen.getByRole("button", { name: "Check again" }));

    await waitFor(() => expect(getCurrentRoute().name).toBe("Tabs"));
  });

  test("says so when Check again finds that the payment is still pending", async () => {
    const { user, services } = await renderPaywall();
    jest.spyOn(services.storeClient, "buyProduct").mockResolvedValue({ status: "pending" });
    await pressSubscribe(user);

    await user.press(await screen.findByRole("button", { name: "Check again" }));

    expect(await screen.findByText(/has not confirmed your payment yet/)).toBeOnTheScreen();
  });

  test("does not offer a second payment when the server could not confirm the first", async () => {
    const handlers = { "POST /purchases": () => throwProblem("store_unavailable") };
    const { user } = await renderPaywall({ handlers });

    await pressSubscribe(user);

    expect(await screen.findByText(/there is no need to pay again/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", SUBSCRIBE_BUTTON)).not.toBeOnTheScreen();
  });

  test("explains that a subscription belongs to another account", async () => {
    const handlers = { "POST /purchases": () => throwProblem("purchase_owned_by_other_user") };
    const { user } = await renderPaywall({ handlers });

    await pressSubscribe(user);

    expect(await screen.findByText(/belongs to another Yerime account/)).toBeOnTheScreen();
  });

  test("does not open the store while offline", async () => {
    const { user, services, setOnline } = await renderPaywall();
    await screen.findByRole("button", SUBSCRIBE_BUTTON);
    await setOnline(false);

    await pressSubscribe(user);

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
    expect(await services.storeClient.listReceipts()).toEqual([]);
  });

  test("does not close another screen when a slow purchase completes", async () => {
    const { user, services, getCurrentRoute } = await renderPaywall();
    const result = await services.storeClient.buyProduct({
      productId: "map_contact_6m",
      accountId: CURRENT_USER_ID,
    });
    let resolvePurchase;
    services.storeClient.buyProduct = () => new Promise((resolve) => (resolvePurchase = resolve));
    await pressSubscribe(user);
    await user.press(screen.getByRole("link", { name: "Terms" }));

    await act(async () => resolvePurchase(result));

    expect(await screen.findByText("Map contact is now active.")).toBeOnTheScreen();
    expect(getCurrentRoute()).toEqual({ name: "LegalDocument", params: { document: "terms" } });
  });
});

describe("Restore purchases", () => {
  test("is offered in a short window too", async () => {
    useIsShortWindow.mockReturnValue(true);

    await renderPaywall();

    expect(await screen.findByRole("button", { name: "Restore purchases" })).toBeOnTheScreen();
  });

  test("closes once the requested membership is restored", async () => {
    const { user, services, getCurrentRoute } = await renderPaywall();
    await services.storeClient.buyProduct({
      productId: "map_contact_1m",
      accountId: CURRENT_USER_ID,
    });

    await user.press(screen.getByRole("button", { name: "Restore purchases" }));

    expect(await screen.findByText("Your purchases are restored.")).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe("Tabs");
  });

  test.each([
    ["This store account has no active purchase to restore.", {}],
    ["The store could not be reached. Try again later.", { storeClient: unavailableStoreClient }],
  ])("reports: %s", async (expectedText, services) => {
    const { user } = await renderPaywall({ services });

    await user.press(screen.getByRole("button", { name: "Restore purchases" }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
