import { screen } from "@testing-library/react-native";

import CityFeedScreen from "@/app/memberships/CityFeedScreen";
import NotificationListScreen from "@/app/notifications/NotificationListScreen";

import { buildJob } from "../../fixtures/jobs";
import { buildEntitlements } from "../../fixtures/memberships";
import { renderScreen } from "../../support/renderScreen";

function renderAsSubscriber(component, cityFeed) {
  return renderScreen(component, {
    state: { entitlements: buildEntitlements(["cityAlerts"]), cityFeed },
  });
}

test("Activity leads a subscriber to the feed", async () => {
  const { user, getCurrentRoute } = await renderAsSubscriber(NotificationListScreen, [
    buildJob(),
    buildJob(),
  ]);

  await user.press(
    await screen.findByRole("button", {
      name: "New in your cities, 2 open jobs from the last 7 days",
    }),
  );

  expect(getCurrentRoute().name).toBe("CityFeed");
});

test("a job in the feed opens Job Detail", async () => {
  const job = buildJob();
  const { user, getCurrentRoute } = await renderAsSubscriber(CityFeedScreen, [job]);

  await user.press(await screen.findByRole("button", { name: new RegExp(job.title) }));

  expect(getCurrentRoute()).toEqual({ name: "JobDetail", params: { jobId: job.id } });
});

test("an empty feed leads to Followed cities", async () => {
  const { user, getCurrentRoute } = await renderAsSubscriber(CityFeedScreen, []);

  await user.press(await screen.findByRole("button", { name: "Choose cities" }));

  expect(getCurrentRoute().name).toBe("FollowedCities");
});

test("the feed leads to Paywall without the membership", async () => {
  const { user, getCurrentRoute } = await renderScreen(CityFeedScreen);

  await user.press(await screen.findByRole("button", { name: "See prices" }));

  expect(getCurrentRoute()).toEqual({ name: "Paywall", params: { entitlement: "cityAlerts" } });
});
