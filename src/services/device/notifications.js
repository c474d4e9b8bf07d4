import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";

const PROMPTED_STORAGE_KEY = "notificationPermissionPrompted";

function getNotificationData(notification) {
  return notification.request.content.data ?? {};
}

/** @returns {Promise<"undetermined" | "granted" | "denied">} */
async function getPermissionStatus() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";

  // Android 13 reports "denied" with `canAskAgain` both before the first prompt and after it.
  const hasPrompted = (await AsyncStorage.getItem(PROMPTED_STORAGE_KEY)) !== null;
  return canAskAgain && !hasPrompted ? "undetermined" : "denied";
}

/** The permission, presentation and taps that pushes and alarms share. */
export const notifications = {
  getPermissionStatus,

  /** Shows the system prompt and resolves to the new status. */
  async requestPermission() {
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(PROMPTED_STORAGE_KEY, "true");
    return getPermissionStatus();
  },

  openSettings: () => Linking.openSettings(),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Presents a notification that arrives in the foreground only if `shouldPresent(data)`. */
  setForegroundFilter(shouldPresent) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isPresented = shouldPresent(getNotificationData(notification));
        return {
          shouldShowBanner: isPresented,
          shouldShowList: isPresented,
          shouldPlaySound: isPresented,
          shouldSetBadge: false,
        };
      },
    });
  },

  /** Calls `handler(data)` for each tapped notification, including one that launched the app. */
  onTap(handler) {
    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      handler(getNotificationData(notification));
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return Notifications.addNotificationResponseReceivedListener(handleResponse);
  },
};
