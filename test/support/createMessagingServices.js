import { createRealtimeClient } from "@/services/realtimeClient";

import { createFakeNotifications } from "../../dev/fakes/fakeNotifications";
import { createFakePush } from "../../dev/fakes/fakePush";
import { createFakeSocketServer } from "../fakeApi/createFakeSocketServer";

export const TEST_PUSH_TOKEN = "test-push-token";

/** Creates the socket and notification services. `socketServer` is for tests only. */
export function createMessagingServices(fakeApi) {
  const socketServer = createFakeSocketServer(fakeApi);

  return {
    notifications: createFakeNotifications(),
    push: createFakePush({ token: TEST_PUSH_TOKEN }),
    realtime: createRealtimeClient({ createSocket: socketServer.createSocket }),
    socketServer,
  };
}
