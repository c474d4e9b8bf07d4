import { waitFor } from "@testing-library/react-native";

import { authApi } from "@/store/authApi";
import { selectIsOnline } from "@/store/connectivitySlice";

import { throwHttpError, throwNetworkError, throwTimeout } from "../../fakeApi/responses";
import { flushPromises } from "../../support/flushPromises";
import { startTestStore } from "../../support/startTestStore";

const ROUTE = "DELETE /auth/other-sessions";

const sendRequest = (store) => store.dispatch(authApi.endpoints.deleteOtherSessions.initiate());
const isOnline = (store) => selectIsOnline(store.getState());

test("a request fails without being sent while the phone has no network", async () => {
  const { store, services, fakeApi } = await startTestStore();
  services.network.setConnected(false);

  const { error } = await sendRequest(store);

  expect(error).toEqual({ code: "needs_connection" });
  expect(fakeApi.getRequests(ROUTE)).toEqual([]);
});

test.each([
  ["a network error", throwNetworkError, { code: "needs_connection" }],
  ["a timeout", throwTimeout, { code: "timeout" }],
  [
    "a proxy's error page",
    () => throwHttpError(502, "<html>"),
    { status: 502, code: "unexpected_response" },
  ],
])("%s becomes an error with a code", async (_, handler, expectedError) => {
  const { store } = await startTestStore({ handlers: { [ROUTE]: handler } });

  const { error } = await sendRequest(store);

  expect(error).toEqual(expectedError);
});

test.each(["<html>Maintenance</html>", '{"items":[{"id"', ""])(
  "a 200 with the body %j is an error",
  async (data) => {
    const { store, services } = await startTestStore();
    jest.spyOn(services.httpClient, "request").mockResolvedValue({ status: 200, data });

    const { error } = await sendRequest(store);

    expect(error).toEqual({ status: 200, code: "unexpected_response" });
  },
);

test("the app goes offline when a captive portal answers every request", async () => {
  const { store, services } = await startTestStore();
  await flushPromises();
  jest.spyOn(services.httpClient, "request").mockResolvedValue({ status: 200, data: "<html>" });
  jest.spyOn(services.httpClient, "get").mockResolvedValue({ status: 200, data: "<html>" });

  await sendRequest(store);
  await flushPromises();

  expect(selectIsOnline(store.getState())).toBe(false);
});

test.each([
  ["is unreachable", throwNetworkError],
  ["is down behind its proxy", () => throwHttpError(502, "<html>")],
])("the app goes offline when the phone has a network and the server %s", async (_, handler) => {
  const { store, fakeApi } = await startTestStore();
  await flushPromises();
  fakeApi.setHandler(ROUTE, handler);
  fakeApi.setHandler("GET /health", handler);

  await sendRequest(store);

  await waitFor(() => expect(isOnline(store)).toBe(false));
});

test("one timeout leaves the app online if the server answers the probe", async () => {
  const { store } = await startTestStore({ handlers: { [ROUTE]: throwTimeout } });

  await sendRequest(store);
  await flushPromises();

  expect(isOnline(store)).toBe(true);
});

test("the app stays offline when the network returns without the server", async () => {
  const { store, services } = await startTestStore({ isOnline: false });

  services.network.setConnected(true);
  await flushPromises();

  expect(isOnline(store)).toBe(false);
});

test("the app goes online by itself once the server answers again", async () => {
  const { store, fakeApi } = await startTestStore({ isOnline: false });

  fakeApi.setReachable(true);

  await waitFor(() => expect(isOnline(store)).toBe(true));
});
