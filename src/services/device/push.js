import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { i18n } from "@/locales/i18n";

// The server addresses its pushes to this channel.
const ANDROID_CHANNEL_ID = "updates";

/** The Push interface over the device's own APNs or FCM token. */
export const push = {
  platform: Platform.OS,

  /** Resolves to the device token. It needs no notification permission and shows no prompt. */
  async register() {
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: i18n.t("notifications.channelName"),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { data: token } = await Notifications.getDevicePushTokenAsync();
    return token;
  },

  /** Calls `handler(token)` when the system issues a token, which `register()` also causes. */
  onTokenChange(handler) {
    return Notifications.addPushTokenListener(({ data: token }) => handler(token));
  },

  /** Calls `handler(data)` for each push that arrives in the foreground. Alarms are not pushes. */
  onReceive(handler) {
    return Notifications.addNotificationReceivedListener(({ request }) => {
      if (request.trigger?.type === "push") handler(request.content.data ?? {});
    });
  },
};
