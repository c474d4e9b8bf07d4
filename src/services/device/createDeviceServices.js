import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import { alarms } from "@/services/device/alarms";
import { appearance } from "@/services/device/appearance";
import { createMapView } from "@/services/device/createMapView";
import DateTimePicker from "@/services/device/DateTimePicker";
import { deepLinks } from "@/services/device/deepLinks";
import { filePicker } from "@/services/device/filePicker";
import { fileSharing } from "@/services/device/fileSharing";
import { haptics } from "@/services/device/haptics";
import { location } from "@/services/device/location";
import { network } from "@/services/device/network";
import { notifications } from "@/services/device/notifications";
import { push } from "@/services/device/push";
import { systemActions } from "@/services/device/systemActions";
import { tokenStorage } from "@/services/device/tokenStorage";
import { createHttpClient } from "@/services/httpClient";
import { createRealtimeClient } from "@/services/realtimeClient";

/** Creates the services that every build on a phone uses. */
export function createDeviceServices(config) {
  return {
    config: { ...config, appVersion: Constants.expoConfig.version },
    clock: { now: () => new Date() },
    createUuid: randomUUID,
    DateTimePicker,
    deepLinks,
    fileSharing,
    haptics,
    httpClient: createHttpClient({ baseURL: config.apiUrl }),
    locale: { getLanguageCode: () => getLocales()[0].languageCode },
    network,
    storage: AsyncStorage,
    tokenStorage,
    realtime: createRealtimeClient({ url: config.apiUrl }),
    push,
    notifications,
    filePicker,
    systemActions,
    alarms,
    appearance,
    location,
    MapView: createMapView(config.mapboxToken),
  };
}
