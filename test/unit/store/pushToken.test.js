import { waitFor } from "@testing-library/react-native";

import { appForegrounded } from "@/store/lifecycleActions";
import { signOut, startSession } from "@/store/sessionThunks";

import { createFakePush } from "../../../dev/fakes/fakePush";
import { throwProblem } from "../../fakeApi/responses";
import { createId } from "../../fixtures/ids";
import { buildMe } from "../../fixtures/users";
import { TEST_PUSH_TOKEN } from "../../support/createTestServices";
import { flushPromises } from "../../support/flushPromises";
import { startTestStore } from "../../support/startTestStore";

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
