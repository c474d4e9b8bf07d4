import { waitFor } from "@testing-library/react-native";

import { selectPendingUrl } from "@/store/deepLinkSlice";
import { jobsApi } from "@/store/jobsApi";
import {
  requestNotificationPermission,
  selectNotificationPermission,
} from "@/store/notificationPermissionSlice";
import { signOut } from "@/store/sessionThunks";
import { threadFocused } from "@/store/visibilitySlice";

import { createFakeNotifications } from "../../../dev/fakes/fakeNotifications";
import { buildJob } from "../../fixtures/jobs";
import { flushPromises } from "../../support/flushPromises";
import { startTestStore } from "../../support/startTestStore";

describe("the permission prompt", () => {
  test("is not shown at launch or sign-in", async () => {
    const { services } = await startTestStore();

    await flushPromises();

    expect(await services.notifications.getPermissionStatus()).toBe("undetermined");
  });

  test("is shown after applying to a job", async () => {
    const job = buildJob();
    const { store } = await startTestStore({ state: { jobs: [job] } });

    await store.dispatch(jobsApi.endpoints.applyToJob.initiate({ jobId: job.id }));

    await waitFor(() => expect(selectNotificationPermission(store.getState())).toBe("granted"));
  });

  test("is not shown again after a denial", async () => {
    const notifications = createFakeNotifications({ permissionStatus: "denied" });
    const { store } = await startTestStore({ services: { notifications } });

    const status = await store.dispatch(requestNotificationPermission());

    expect(status).toBe("denied");
  });
});

test("a tap on a notification opens its link", async () => {
  const { store, services } = await startTestStore();

  services.notifications.tap({ url: "yerime://messages" });

  expect(selectPendingUrl(store.getState())).toBe("yerime://messages");
});

test.each([
  [{ threadId: "open-thread" }, false],
  [{ threadId: "other-thread" }, true],
  [{ jobId: "job" }, true],
])(
  "with a thread open, a foreground notification with %j is presented: %s",
  async (data, isPresented) => {
    const notifications = { ...createFakeNotifications(), setForegroundFilter: jest.fn() };
    const { store } = await startTestStore({ services: { notifications } });
    const [shouldPresent] = notifications.setForegroundFilter.mock.lastCall;

    store.dispatch(threadFocused("open-thread"));

    expect(shouldPresent(data)).toBe(isPresented);
  },
);

test("sign-out dismisses the notifications on the phone", async () => {
  const notifications = { ...createFakeNotifications(), dismissAll: jest.fn() };
  const { store } = await startTestStore({ services: { notifications } });

  await store.dispatch(signOut());

  expect(notifications.dismissAll).toHaveBeenCalledTimes(1);
});
