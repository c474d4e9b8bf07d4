import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { alarms } from "@/services/device/alarms";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const NOTIFICATION = {
  id: "alarm:user:job:30",
  fireAt: new Date("2027-01-12T09:30:00+03:00"),
  title: "Witness hearing",
  body: "In 30 minutes",
  url: "yerime://calendar/job",
};

beforeEach(() => jest.clearAllMocks());

test("schedules an audible notification with a date trigger on the alarm channel", async () => {
  await alarms.scheduleAlarm(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "alarm:user:job:30",
    content: {
      title: "Witness hearing",
      body: "In 30 minutes",
      data: { url: "yerime://calendar/job" },
      sound: true,
      interruptionLevel: "timeSensitive",
    },
    trigger: { type: "date", date: new Date("2027-01-12T06:30:00Z"), channelId: "alarms" },
  });
});

if (Platform.OS === "android") {
  test("creates a high-importance channel", async () => {
    await alarms.scheduleAlarm(NOTIFICATION);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("alarms", {
      name: "Alarms",
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  });

  test("schedules nothing until the channel exists", async () => {
    Notifications.setNotificationChannelAsync.mockRejectedValueOnce(new Error("No channel"));

    await expect(alarms.scheduleAlarm(NOTIFICATION)).rejects.toThrow("No channel");

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
} else {
  test("creates no channel", async () => {
    await alarms.scheduleAlarm(NOTIFICATION);

    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
}

test("lists the identifiers of the scheduled notifications", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: NOTIFICATION.id },
  ]);

  expect(await alarms.listAlarmIds()).toEqual([NOTIFICATION.id]);
});

test("cancels a notification by its identifier", async () => {
  await alarms.cancelAlarm(NOTIFICATION.id);

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(NOTIFICATION.id);
});
