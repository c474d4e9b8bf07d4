import { selectHasSessionExpired } from "@/store/sessionSlice";
import { signOut } from "@/store/sessionThunks";

import { flushPromises } from "../../support/flushPromises";
import { startTestStore, TEST_TOKEN } from "../../support/startTestStore";

async function startConnectedStore() {
  const { store, services } = await startTestStore();
  await flushPromises();
  return { store, socketServer: services.socketServer };
}

describe("the socket", () => {
  test("connects with the session token", async () => {
    const { socketServer } = await startConnectedStore();

    expect(socketServer.getSocket()).toMatchObject({ connected: true, token: TEST_TOKEN });
  });

  test("closes at sign-out", async () => {
    const { store, socketServer } = await startConnectedStore();

    await store.dispatch(signOut());

    expect(socketServer.getSocket().connected).toBe(false);
  });

  test.each([
    [{ code: "unauthorized" }, true],
    [undefined, false],
  ])(
    "after a handshake error with the problem %j, the session has expired: %s",
    async (problem, hasExpired) => {
      const { store, socketServer } = await startConnectedStore();

      socketServer.emit("connect_error", { data: problem });

      expect(selectHasSessionExpired(store.getState())).toBe(hasExpired);
    },
  );
});
