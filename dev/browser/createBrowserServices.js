import { createBrowserAlarms } from "./alarms";
import DateTimePicker from "./DateTimePicker";
import { deepLinks } from "./deepLinks";
import { filePicker } from "./filePicker";
import { fileSharing } from "./fileSharing";
import { haptics } from "./haptics";
import { createBrowserLocation } from "./location";
import MapView from "./MapView";
import { network } from "./network";
import { createBrowserNotifications } from "./notifications";
import { systemActions } from "./systemActions";
import { tokenStorage } from "./tokenStorage";

/** Stand-ins for the native modules that a browser lacks. */
export function createBrowserServices() {
  const notifications = createBrowserNotifications();

  return {
    DateTimePicker,
    deepLinks,
    fileSharing,
    haptics,
    network,
    tokenStorage,
    notifications,
    filePicker,
    systemActions,
    alarms: createBrowserAlarms(notifications),
    location: createBrowserLocation(),
    MapView,
    // react-native-web has no Appearance.setColorScheme.
    appearance: { setTheme() {} },
  };
}
