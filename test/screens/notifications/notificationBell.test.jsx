import { screen } from "@testing-library/react-native";

import NotificationBell from "@/app/notifications/NotificationBell";

import { buildNotification } from "../../fixtures/notifications";
import { renderScreen } from "../../support/renderScreen";

test("counts the unread notifications", async () => {
  const state = { notifications: [buildNotification(), buildNotification()] };

  await renderScreen(NotificationBell, { state });

  expect(await screen.findByRole("button", { name: "Activity, 2 unread" })).toBeVisible();
});

test("opens Activity", async () => {
  const { user, getCurrentRoute } = await renderScreen(NotificationBell);

  await user.press(screen.getByRole("button", { name: "Activity" }));

  expect(getCurrentRoute().name).toBe("NotificationList");
});
