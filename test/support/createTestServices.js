import { createHttpClient } from "@/services/httpClient";

import DateTimePicker from "../../dev/browser/DateTimePicker";
import { haptics } from "../../dev/browser/haptics";
import { createId } from "../fixtures/ids";
import {
  createFakeClock,
  createFakeDeepLinks,
  createFakeNetwork,
  createMemoryStorage,
  createMemoryTokenStorage,
} from "./deviceFakes";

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
  return {
    config: TEST_CONFIG,
    clock: createFakeClock(TEST_NOW),
    createUuid: createId,
    DateTimePicker,
    deepLinks: createFakeDeepLinks(url),
    fileSharing: { shareFile: jest.fn().mockResolvedValue(), deleteCachedFiles: jest.fn() },
    haptics,
    httpClient: createHttpClient({ baseURL: TEST_CONFIG.apiUrl, adapter: fakeApi.adapter }),
    locale: { getLanguageCode: () => "en" },
    network: createFakeNetwork(),
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
  };
}
