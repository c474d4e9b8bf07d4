import PlaceholderAdSlot from "@/services/device/PlaceholderAdSlot";
import { createHttpClient } from "@/services/httpClient";
import { createRealtimeClient } from "@/services/realtimeClient";

import DateTimePicker from "../../dev/browser/DateTimePicker";
import { haptics } from "../../dev/browser/haptics";
import { createFakeStoreClient } from "../../dev/fakes/createFakeStoreClient";
import { createFakeAlarms } from "../../dev/fakes/fakeAlarms";
import { createFakeLocation } from "../../dev/fakes/fakeLocation";
import { createFakeNotifications } from "../../dev/fakes/fakeNotifications";
import { createFakePush } from "../../dev/fakes/fakePush";
import { createFakeSocketServer } from "../fakeApi/createFakeSocketServer";
import { createId } from "../fixtures/ids";
import {
  createFakeClock,
  createFakeDeepLinks,
  createFakeNetwork,
  createMemoryStorage,
  createMemoryTokenStorage,
} from "./deviceFakes";
import FakeMapView from "./FakeMapView";
import { createFileServiceFakes } from "./fileServiceFakes";

/** A Monday morning in Turkey. */
export const TEST_NOW = new Date("2027-01-11T09:00:00+03:00");
export const TEST_PUSH_TOKEN = "test-push-token";

const TEST_CONFIG = {
  apiUrl: "https://api.example.com",
  appVersion: "1.0.0",
  operatorName: "Example Ltd.",
  operatorEmail: "support@example.com",
};

/** Creates the services of one phone. A restarted app gets the same object, and so its storage. */
export function createTestServices({ fakeApi, url }) {
  const clock = createFakeClock(TEST_NOW);
  const storage = createMemoryStorage();
  const socketServer = createFakeSocketServer(fakeApi);

  return {
    config: TEST_CONFIG,
    clock,
    createUuid: createId,
    DateTimePicker,
    deepLinks: createFakeDeepLinks(url),
    haptics,
    httpClient: createHttpClient({ baseURL: TEST_CONFIG.apiUrl, adapter: fakeApi.adapter }),
    locale: { getLanguageCode: () => "en" },
    network: createFakeNetwork(),
    storage,
    tokenStorage: createMemoryTokenStorage(),
    AdSlot: PlaceholderAdSlot,
    storeClient: createFakeStoreClient({ storage, clock }),
    notifications: createFakeNotifications(),
    push: createFakePush({ token: TEST_PUSH_TOKEN }),
    realtime: createRealtimeClient({ createSocket: socketServer.createSocket }),
    // Not a service: tests emit the server's events through it.
    socketServer,
    ...createFileServiceFakes(),
    alarms: createFakeAlarms(),
    appearance: { setTheme: jest.fn() },
    location: createFakeLocation(),
    MapView: FakeMapView,
  };
}
