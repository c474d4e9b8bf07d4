import { waitFor } from "@testing-library/react-native";

import { selectPendingUrl } from "@/store/deepLinkSlice";
import { jobsApi } from "@/store/jobsApi";
import { appForegrounded } from "@/store/lifecycleActions";
import {
  requestNotificationPermission,
  selectNotificationPermission,
} from "@/store/notificationPermissionSlice";
import { signOut, startSession } from "@/store/sessionThunks";
import { threadFocused } from "@/store/visibilitySlice";

import { createFakeNotifications } from "../../dev/fakes/fakeNotifications";
import { createFakePush } from "../../dev/fakes/fakePush";
import { throwProblem } from "../fakeApi/responses";
import { createId } from "../fixtures/ids";
import { buildJob } from "../fixtures/jobs";
import { buildMe } from "../fixtures/users";
import { TEST_PUSH_TOKEN } from "../support/createMessagingServices";
import { flushPromises } from "../support/flushPromises";
import { startTestStore } from "../support/startTestStore";

function expectLastRegistration(fakeApi, expectedRequest) {
  return waitFor(() =>
    expect(fakeApi.getRequests("PUT /me/push-token").at(-1)).toMatchObject(expectedRequest),
  );
}

describe("the push token", () => {
  test("is registered after sign-in", async () => {
    const { fakeApi } = await startTestStore();

    await expectLastRegistration(fakeApi, {
      body: { token: TEST_PUSH_TOKEN, platform: "android" },
    });
  });

  test("is registered on reconnect after an offline start", async () => {
    const { fakeApi, setOnline } = await startTestStore({ isOnline: false });

    await setOnline(true);

    await expectLastRegistration(fakeApi, { body: { token: TEST_PUSH_TOKEN } });
  });

  test.each([
    ["is not uploaded again on foreground", {}, 1],
    [
      "is uploaded again on foreground after a failure",
      { "PUT /me/push-token": () => throwProblem("internal_error") },
      2,
    ],
  ])("%s", async (_, handlers, expectedCount) => {
    const { fakeApi, store } = await startTestStore({ handlers });
    await flushPromises();

    store.dispatch(appForegrounded());
    await flushPromises();

    expect(fakeApi.getRequests("PUT /me/push-token")).toHaveLength(expectedCount);
  });

  test("moves to the session of the next user", async () => {
    const { fakeApi, store } = await startTestStore();
    await store.dispatch(signOut());

    await store.dispatch(startSession({ token: "next-token", user: buildMe({ id: createId() }) }));

    await expectLastRegistration(fakeApi, { headers: { Authorization: "Bearer next-token" } });
  });

  test("is registered again when the system replaces it", async () => {
    const push = { ...createFakePush({ token: "first-token" }), onTokenChange: jest.fn() };
    const { fakeApi } = await startTestStore({ services: { push } });
    const [handleTokenChange] = push.onTokenChange.mock.lastCall;

    handleTokenChange("second-token");

    await expectLastRegistration(fakeApi, { body: { token: "second-token" } });
  });
});

describe("the permission prompt", () => {
  test("is not shown at launch or sign-in", async () => {
    const { fakeApi, services } = await startTestStore();

    await expectLastRegistration(fakeApi, { body: { token: TEST_PUSH_TOKEN } });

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
