import { screen, waitFor } from "@testing-library/react-native";

import FollowCityButton from "@/app/memberships/FollowCityButton";
import FollowedCitiesScreen from "@/app/memberships/FollowedCitiesScreen";
import PaywallScreen from "@/app/memberships/PaywallScreen";

import { createFakeNotifications } from "../../../dev/fakes/fakeNotifications";
import { throwProblem } from "../../fakeApi/responses";
import { buildCityFollows, buildEntitlements } from "../../fixtures/memberships";
import { renderScreen } from "../../support/renderScreen";

const findCheckbox = (name) => screen.findByRole("checkbox", { name });
const findAlertsSwitch = (checked) =>
  screen.findByRole("switch", { name: "New job alerts", checked });

function renderFollowedCities({ cityNames, activeNames, ...options } = {}) {
  const state = {
    cityFollows: buildCityFollows(cityNames),
    entitlements: buildEntitlements(activeNames),
  };
  return renderScreen(FollowedCitiesScreen, { state, ...options });
}

async function saveCities(user) {
  await user.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByText("Your cities are saved.");
}

describe("the cities", () => {
  test("are saved without a membership", async () => {
    const { user, fakeApi } = await renderFollowedCities({ cityNames: ["Ankara"] });
    await user.press(await findCheckbox("İzmir"));
    await user.press(await findCheckbox("Ankara"));

    await saveCities(user);

    expect(fakeApi.state.cityFollows).toEqual(buildCityFollows(["İzmir"]));
  });

  test("can be narrowed to districts and job types", async () => {
    const { user, fakeApi } = await renderFollowedCities({ cityNames: ["İstanbul"] });
    await user.press(await screen.findByRole("button", { name: "Filter İstanbul" }));
    for (const name of ["Şişli", "Kartal", "Hearing"]) await user.press(await findCheckbox(name));
    await user.press(screen.getByRole("button", { name: "Done" }));

    await saveCities(user);

    expect(fakeApi.state.cityFollows.cities).toEqual([
      { city: "İstanbul", districts: ["Kartal", "Şişli"], types: ["hearing"] },
    ]);
  });

  test("are found without Turkish letters", async () => {
    const { user } = await renderFollowedCities();

    await user.paste(screen.getByRole("searchbox"), "IZMIR");

    expect(await screen.findByRole("checkbox")).toHaveAccessibleName("İzmir");
  });

  test("stay selected after a failed save", async () => {
    const { user, setOnline } = await renderFollowedCities();
    await user.press(await findCheckbox("İzmir"));
    await setOnline(false);

    await user.press(screen.getByRole("button", { name: "Save" }));

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
    expect(await findCheckbox("İzmir")).toBeChecked();
  });

  test("are not discarded without a question", async () => {
    const { user } = await renderFollowedCities();
    await user.press(await findCheckbox("İzmir"));

    await user.press(screen.getByRole("button", { name: "Back" }));

    expect(await screen.findByRole("heading", { name: /^Discard/ })).toBeOnTheScreen();
  });

  test("load on Retry after an error", async () => {
    const handlers = { "GET /me/city-follows": () => throwProblem("internal_error") };
    const { user, fakeApi } = await renderFollowedCities({ handlers });
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    fakeApi.setHandler("GET /me/city-follows", () => buildCityFollows(["İzmir"]));

    await user.press(retryButton);

    expect(await findCheckbox("İzmir")).toBeChecked();
  });
});

describe("the alerts switch", () => {
  test("opens Paywall without a membership", async () => {
    const { user, getCurrentRoute } = await renderFollowedCities();

    await user.press(await findAlertsSwitch(false));

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({ name: "Paywall", params: { entitlement: "cityAlerts" } }),
    );
  });

  test("saves the selected cities before it opens Paywall", async () => {
    const { user, fakeApi, getCurrentRoute } = await renderFollowedCities();
    await user.press(await findCheckbox("İzmir"));

    await user.press(await findAlertsSwitch(false));

    await waitFor(() => expect(getCurrentRoute().name).toBe("Paywall"));
    expect(fakeApi.state.cityFollows).toEqual(buildCityFollows(["İzmir"]));
  });

  test("is on after the purchase, even if it had been turned off", async () => {
    const state = { cityFollows: buildCityFollows(["İzmir"], { alertsEnabled: false }) };
    const { user } = await renderFollowedCities({ state, screens: { Paywall: PaywallScreen } });
    await user.press(await findAlertsSwitch(false));

    await user.press(await screen.findByRole("button", { name: /^Subscribe for/ }));

    expect(await findAlertsSwitch(true)).toBeOnTheScreen();
  });

  test("turns alerts off at once", async () => {
    const { user, fakeApi } = await renderFollowedCities({ activeNames: ["cityAlerts"] });

    await user.press(await findAlertsSwitch(true));

    expect(await findAlertsSwitch(false)).toBeOnTheScreen();
    expect(fakeApi.state.cityFollows.alertsEnabled).toBe(false);
  });

  test("comes with a link to the settings if notifications are denied", async () => {
    const notifications = createFakeNotifications({ permissionStatus: "denied" });

    await renderFollowedCities({ services: { notifications } });

    expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
  });
});

describe("FollowCityButton", () => {
  const FollowIzmirButton = () => <FollowCityButton city="İzmir" />;

  test("adds the city to those already followed", async () => {
    const { user, fakeApi } = await renderScreen(FollowIzmirButton, {
      state: { cityFollows: buildCityFollows(["Ankara"]) },
    });

    await user.press(await screen.findByRole("button", { name: "Follow İzmir" }));

    expect(await screen.findByText("Following İzmir")).toBeOnTheScreen();
    expect(fakeApi.state.cityFollows).toEqual(buildCityFollows(["Ankara", "İzmir"]));
  });

  test("offers alerts for a followed city", async () => {
    const { user, getCurrentRoute } = await renderScreen(FollowIzmirButton, {
      state: { cityFollows: buildCityFollows(["İzmir"]) },
    });

    await user.press(await screen.findByRole("button", { name: "Turn on alerts" }));

    await waitFor(() => expect(getCurrentRoute().name).toBe("Paywall"));
  });
});
