import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import FollowedCitiesRow from "@/app/memberships/FollowedCitiesRow";
import MembershipsRow from "@/app/memberships/MembershipsRow";
import MembershipsScreen from "@/app/memberships/MembershipsScreen";

import { buildCityFollows, buildEntitlements } from "../../fixtures/memberships";
import { renderScreen } from "../../support/renderScreen";

function renderWithNoAds(overrides) {
  return renderScreen(MembershipsScreen, {
    state: { entitlements: buildEntitlements(["noAds"], overrides) },
  });
}

describe("Memberships", () => {
  test.each([
    ["Until 3 March 2027", {}],
    ["Ended on 2 January 2027", { active: false, expiresAt: "2027-01-01T22:00:00Z" }],
  ])("shows the expiry as %j", async (expectedText, overrides) => {
    await renderWithNoAds(overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ["ios", "https://apps.apple.com/account/subscriptions"],
    ["android", "https://play.google.com/store/account/subscriptions"],
  ])("manages a membership bought on %s at %s", async (source, expectedUrl) => {
    const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    const { user } = await renderWithNoAds({ source });

    await user.press(await screen.findByRole("button", { name: /^Manage in/ }));

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  test("has no store link for an operator's grant", async () => {
    await renderWithNoAds({ source: "operator" });

    expect(await screen.findByText(/^Granted by Yerime/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Manage in/ })).not.toBeOnTheScreen();
  });

  test("opens Paywall on an inactive membership", async () => {
    const { user, getCurrentRoute } = await renderWithNoAds();

    await user.press(await screen.findByRole("button", { name: "See prices: City alerts" }));

    expect(getCurrentRoute()).toEqual({ name: "Paywall", params: { entitlement: "cityAlerts" } });
  });
});

describe("Profile's rows", () => {
  test("name the active memberships", async () => {
    await renderScreen(MembershipsRow, {
      state: { entitlements: buildEntitlements(["noAds", "cityAlerts"]) },
    });

    expect(await screen.findByText("City alerts, No ads")).toBeOnTheScreen();
  });

  test("summarize the followed cities in Turkish order, with the alert state", async () => {
    const cityFollows = buildCityFollows(["İstanbul", "Denizli", "Çorum"]);

    await renderScreen(FollowedCitiesRow, { state: { cityFollows } });

    expect(await screen.findByText("Çorum, Denizli +1 · alerts off")).toBeOnTheScreen();
  });
});
