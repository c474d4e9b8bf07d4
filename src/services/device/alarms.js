import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { i18n } from "@/locales/i18n";

const ANDROID_CHANNEL_ID = "alarms";

/** Creates the channel, or renames it in the current language. */
function saveAndroidChannel() {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t("calendar.alarms.title"),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

/** Alarms as local notifications. The app schedules no other notification. */
export const alarms = {
  async listAlarmIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  /**
   * Replaces a scheduled alarm that has the same `id`.
   *
   * @param {import("@/utils/alarmSchedule").AlarmNotification} notification
   */
  async scheduleAlarm({ id, fireAt, title, body, url }) {
    if (Platform.OS === "android") await saveAndroidChannel();

    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // On iOS, a time-sensitive notification is delivered during a Focus too.
      content: { title, body, data: { url }, sound: true, interruptionLevel: "timeSensitive" },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  },

  cancelAlarm: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
