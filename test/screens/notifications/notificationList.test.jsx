import { act, screen, waitFor } from "@testing-library/react-native";

import NotificationListScreen from "@/app/notifications/NotificationListScreen";
import { NOTIFICATION_TYPES } from "@/generated/enums";
import { appForegrounded } from "@/store/lifecycleActions";
import { NOTIFICATION_APPEARANCE } from "@/styles/notificationAppearance";

import { createFakeNotifications } from "../../../dev/fakes/fakeNotifications";
import { throwProblem } from "../../fakeApi/responses";
import { buildNotification } from "../../fixtures/notifications";
import { CURRENT_USER_ID } from "../../fixtures/users";
import { renderScreen } from "../../support/renderScreen";

function renderList(notifications, options) {
  return renderScreen(NotificationListScreen, { state: { notifications }, ...options });
}

test("shows an unread notification with its job and time", async () => {
  await renderList([buildNotification()]);

  const name = "Unread, Av. Deniz Şahin applied, Witness hearing, 12th Labour Court · 08:20";
  expect(await screen.findByRole("button", { name })).toBeVisible();
});

test.each([
  [{ type: "review_received", data: { stars: 1 } }, "Av. Deniz Şahin rated you 1 star"],
  [{ type: "review_received", data: { stars: 5 } }, "Av. Deniz Şahin rated you 5 stars"],
  [{ type: "fee_paid", data: { amountKurus: 258_500 } }, "₺2,585 marked as paid"],
  [
    { type: "job_marked_done", data: { isEarly: true } },
    "Av. Deniz Şahin marked the job done before its start",
  ],
  [{ type: "job_reminder", actor: undefined }, "Job reminder: Tomorrow 09:40"],
])("describes %j", async (fields, expectedTitle) => {
  await renderList([buildNotification(fields)]);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test("has text for every notification type", async () => {
  const items = NOTIFICATION_TYPES.map((type) => buildNotification({ type, data: { stars: 5 } }));

  await renderList(items, {
    handlers: { "GET /me/notifications": () => ({ items, nextCursor: null }) },
  });

  expect(await screen.findAllByLabelText(/^Unread, (?!notifications\.)/)).toHaveLength(
    items.length,
  );
});

test("has an icon for every notification type", () => {
  expect(Object.keys(NOTIFICATION_APPEARANCE)).toEqual(NOTIFICATION_TYPES);
});

test("lists a notification from before midnight under Earlier", async () => {
  await renderList([buildNotification({ createdAt: "2027-01-10T20:59:00.000Z" })]);

  expect(await screen.findByRole("heading", { name: "Earlier" })).toBeVisible();
});

test("opens the job of a notification", async () => {
  const notification = buildNotification();
  const { user, getCurrentRoute } = await renderList([notification]);

  await user.press(await screen.findByRole("button", { name: /applied/ }));

  expect(getCurrentRoute()).toEqual({ name: "JobDetail", params: { jobId: notification.jobId } });
});

test("opens the user's reviews from a new review", async () => {
  const { user, getCurrentRoute } = await renderList([
    buildNotification({ type: "review_received", data: { stars: 5 } }),
  ]);

  await user.press(await screen.findByRole("button", { name: /rated you/ }));

  expect(getCurrentRoute()).toEqual({ name: "ReviewList", params: { userId: CURRENT_USER_ID } });
});

test("marks all notifications as read", async () => {
  const { user } = await renderList([buildNotification(), buildNotification()]);
  await screen.findAllByRole("button", { name: /^Unread/ });

  await user.press(
    await screen.findByRole("button", { name: "Mark all as read", disabled: false }),
  );

  await waitFor(() => expect(screen.queryAllByRole("button", { name: /^Unread/ })).toHaveLength(0));
});

test("shows a notification that arrives while the list is open", async () => {
  const { fakeApi, services } = await renderList([]);
  await screen.findByText("No activity yet");
  const notification = buildNotification();
  fakeApi.state.notifications.push(notification);

  await act(async () =>
    services.socketServer.emit("notification:new", {
      type: notification.type,
      jobId: notification.jobId,
    }),
  );

  expect(await screen.findByText("Av. Deniz Şahin applied")).toBeVisible();
});

test("shows a failure as an error, not as an empty list", async () => {
  await renderList([], {
    handlers: { "GET /me/notifications": () => throwProblem("internal_error") },
  });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeVisible();
});

test("removes the denied banner when the user returns from granting the permission", async () => {
  const notifications = createFakeNotifications({ permissionStatus: "denied" });
  const { store, user } = await renderList([], { services: { notifications } });

  await user.press(await screen.findByRole("button", { name: /settings/i }));
  await act(async () => store.dispatch(appForegrounded()));

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test("offers the permission prompt to a user who has notifications", async () => {
  const { services, user } = await renderList([buildNotification()]);

  await user.press(await screen.findByRole("button", { name: "Turn on notifications" }));

  expect(await services.notifications.getPermissionStatus()).toBe("granted");
});
