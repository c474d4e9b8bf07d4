import PlaceholderAdSlot from "@/services/device/PlaceholderAdSlot";
import { createHttpClient } from "@/services/httpClient";

import DateTimePicker from "../../dev/browser/DateTimePicker";
import { haptics } from "../../dev/browser/haptics";
import { createFakeStoreClient } from "../../dev/fakes/createFakeStoreClient";
import { createFakeAlarms } from "../../dev/fakes/fakeAlarms";
import { createFakeLocation } from "../../dev/fakes/fakeLocation";
import { createId } from "../fixtures/ids";
import { createMessagingServices } from "./createMessagingServices";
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
    ...createMessagingServices(fakeApi),
    ...createFileServiceFakes(),
    alarms: createFakeAlarms(),
    appearance: { setTheme: jest.fn() },
    location: createFakeLocation(),
    MapView: FakeMapView,
  };
}
