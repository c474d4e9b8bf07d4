import { waitFor } from "@testing-library/react-native";

import { api } from "@/store/api";
import { jobFiltersChanged } from "@/store/jobFiltersSlice";
import { jobsApi } from "@/store/jobsApi";
import { draftChanged, selectDraft } from "@/store/outboxSlice";
import { selectSessionStatus, selectToken } from "@/store/sessionSlice";
import { deleteAccount, signIn, signOut } from "@/store/sessionThunks";
import { usersApi } from "@/store/usersApi";

import { SIGN_IN_CODE } from "../../fakeApi/accountHandlers";
import { throwHttpError, throwProblem, throwTimeout } from "../../fakeApi/responses";
import { createId } from "../../fixtures/ids";
import { buildJob } from "../../fixtures/jobs";
import { buildMe, CURRENT_USER_ID } from "../../fixtures/users";
import { createDeferred } from "../../support/createDeferred";
import { startTestStore, TEST_TOKEN } from "../../support/startTestStore";

const THREAD_ID = createId();
const DRAFT_TEXT = "The witness is late";
const JOB = buildJob({ title: "Confidential filing" });
const FIRST_USER_DATA = new RegExp(
  [CURRENT_USER_ID, "Selin Er", DRAFT_TEXT, JOB.title, "Kocaeli"].join("|"),
);

const fetchMe = () => usersApi.endpoints.getMe.initiate(undefined, { forceRefetch: true });
const getStatus = (store) => selectSessionStatus(store.getState());
const readStorage = ({ storage }) => [...storage.items.values()].join();

/** Starts a store that has a cached job, a draft and a remembered filter, also on disk. */
async function startStoreWithUserData() {
  const testStore = await startTestStore({ state: { jobs: [JOB], provinces: [] } });
  await testStore.store.dispatch(jobsApi.endpoints.getJob.initiate(JOB.id, { subscribe: false }));
  testStore.store.dispatch(draftChanged({ threadId: THREAD_ID, text: DRAFT_TEXT }));
  testStore.store.dispatch(jobFiltersChanged({ city: "Kocaeli" }));
  await testStore.flushStorage();
  return testStore;
}

async function expireSession({ store, fakeApi }) {
  fakeApi.setHandler("GET /me", () => throwProblem("unauthorized"));
  await store.dispatch(fetchMe());
  fakeApi.resetHandler("GET /me");
}

function signInAs({ store, fakeApi }, user) {
  fakeApi.state.me = user;
  return store.dispatch(signIn({ email: user.email, code: SIGN_IN_CODE }));
}

describe("a session", () => {
  test("is sent as a bearer token", async () => {
    const { store, fakeApi } = await startTestStore();

    await store.dispatch(fetchMe());

    expect(fakeApi.getRequests("GET /me")[0].headers.Authorization).toBe(`Bearer ${TEST_TOKEN}`);
  });

  test("survives a restart without a network", async () => {
    const { setOnline, restartStore } = await startTestStore();
    await setOnline(false);

    const store = await restartStore();

    expect(getStatus(store)).toBe("active");
  });

  test("keeps its token out of AsyncStorage", async () => {
    const { services } = await startStoreWithUserData();

    expect(readStorage(services)).toContain(CURRENT_USER_ID);
    expect(readStorage(services)).not.toContain(TEST_TOKEN);
  });

  test("is not ended by a 401 from a proxy", async () => {
    const handlers = { "GET /me": () => throwHttpError(401, "<html>Wi-Fi login</html>") };
    const { store } = await startTestStore({ handlers });

    await store.dispatch(fetchMe());

    expect(getStatus(store)).toBe("active");
  });

  test("keeps its drafts when a proxy answers for the profile with a page", async () => {
    const { store, services } = await startStoreWithUserData();
    jest
      .spyOn(services.httpClient, "request")
      .mockResolvedValueOnce({ status: 200, data: "<html>Maintenance</html>" });

    await store.dispatch(fetchMe());

    expect(selectDraft(store.getState(), THREAD_ID)).toBe(DRAFT_TEXT);
  });

  test("is suspended by any request that the server refuses for that reason", async () => {
    const handlers = { "GET /jobs/{id}": () => throwProblem("account_suspended") };
    const { store } = await startTestStore({ handlers });

    await store.dispatch(jobsApi.endpoints.getJob.initiate(JOB.id));

    expect(getStatus(store)).toBe("suspended");
  });
});

describe("signing out", () => {
  test("revokes the session", async () => {
    const { store, fakeApi } = await startTestStore();

    await store.dispatch(signOut());

    expect(fakeApi.getRequests("DELETE /auth/session")).toHaveLength(1);
  });

  test("deletes the stored token", async () => {
    const { store, services } = await startTestStore();

    await store.dispatch(signOut());

    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  test("leaves nothing of the user in memory or on disk", async () => {
    const { store, services } = await startStoreWithUserData();

    await store.dispatch(signOut());

    expect(JSON.stringify(store.getState())).not.toMatch(FIRST_USER_DATA);
    expect(readStorage(services)).not.toMatch(FIRST_USER_DATA);
  });

  test("needs a connection", async () => {
    const { store } = await startTestStore({ isOnline: false });

    const { error } = await store.dispatch(signOut());

    expect(error.code).toBe("needs_connection");
    expect(getStatus(store)).toBe("active");
  });

  test("succeeds if the server has already revoked the session", async () => {
    const { store, fakeApi } = await startStoreWithUserData();
    fakeApi.setHandler("DELETE /auth/session", () => throwProblem("unauthorized"));

    const { error } = await store.dispatch(signOut());

    expect(error).toBeUndefined();
    expect(selectDraft(store.getState(), THREAD_ID)).toBe("");
  });
});

describe.each([
  ["a sign-out", "DELETE /auth/session", signOut],
  ["an account deletion", "DELETE /me", deleteAccount],
])("after the response to %s is lost", (_, route, createThunk) => {
  async function startStoreWithLostResponse() {
    const testStore = await startStoreWithUserData();
    testStore.fakeApi.setHandler(route, throwTimeout);
    await testStore.store.dispatch(createThunk());
    return testStore;
  }

  test("a 401 leaves nothing of the user, even after a restart", async () => {
    const testStore = await startStoreWithLostResponse();
    const store = await testStore.restartStore();

    await expireSession({ ...testStore, store });

    expect(readStorage(testStore.services)).not.toMatch(FIRST_USER_DATA);
  });

  test("a session that proves valid keeps its outbox when it later expires", async () => {
    const testStore = await startStoreWithLostResponse();
    await testStore.store.dispatch(fetchMe());

    await expireSession(testStore);

    expect(selectDraft(testStore.store.getState(), THREAD_ID)).toBe(DRAFT_TEXT);
  });
});

describe("an expired session", () => {
  test("loses its token", async () => {
    const testStore = await startStoreWithUserData();

    await expireSession(testStore);

    expect(await testStore.services.tokenStorage.getToken()).toBeNull();
  });

  test("loses its cache", async () => {
    const testStore = await startStoreWithUserData();

    await expireSession(testStore);

    await waitFor(() =>
      expect(api.util.selectAllQueryEntries(testStore.store.getState())).toEqual([]),
    );
  });

  test("keeps the outbox for the same user", async () => {
    const testStore = await startStoreWithUserData();
    await expireSession(testStore);

    await signInAs(testStore, buildMe());

    expect(selectDraft(testStore.store.getState(), THREAD_ID)).toBe(DRAFT_TEXT);
  });

  test("leaves nothing for a different user, even after a restart", async () => {
    const testStore = await startStoreWithUserData();
    await expireSession(testStore);
    const store = await testStore.restartStore();

    await signInAs({ ...testStore, store }, buildMe({ id: createId(), fullName: "Mert Koç" }));

    expect(JSON.stringify(store.getState())).not.toMatch(FIRST_USER_DATA);
    expect(readStorage(testStore.services)).not.toMatch(FIRST_USER_DATA);
  });

  test("does not end the next session with a late 401", async () => {
    const response = createDeferred();
    const handlers = {
      "GET /me/export": () => response.promise.then(() => throwProblem("unauthorized")),
    };
    const testStore = await startTestStore({ handlers });
    const request = testStore.store.dispatch(usersApi.endpoints.exportMe.initiate());
    await expireSession(testStore);
    await signInAs(testStore, buildMe());

    response.resolve();
    await request;

    expect(selectToken(testStore.store.getState())).not.toBeNull();
  });

  test("does not interrupt the account deletion that caused it", async () => {
    const response = createDeferred();
    const testStore = await startStoreWithUserData();
    testStore.fakeApi.setHandler("DELETE /me", () => response.promise);
    const deletion = testStore.store.dispatch(deleteAccount());
    await expireSession(testStore);

    response.resolve();

    expect((await deletion).error).toBeUndefined();
    expect(readStorage(testStore.services)).not.toMatch(FIRST_USER_DATA);
  });
});
