import DateTimePicker from "./DateTimePicker";
import { deepLinks } from "./deepLinks";
import { filePicker } from "./filePicker";
import { fileSharing } from "./fileSharing";
import { haptics } from "./haptics";
import { network } from "./network";
import { createBrowserNotifications } from "./notifications";
import { systemActions } from "./systemActions";
import { tokenStorage } from "./tokenStorage";

/** Stand-ins for the native modules that a browser lacks. */
export function createBrowserServices() {
  return {
    DateTimePicker,
    deepLinks,
    fileSharing,
    haptics,
    network,
    tokenStorage,
    notifications: createBrowserNotifications(),
    filePicker,
    systemActions,
  };
}
