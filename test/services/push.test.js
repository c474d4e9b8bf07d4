import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { push } from "@/services/device/push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: "device-token" }),
  setNotificationChannelAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test("register resolves to the device token", async () => {
  expect(await push.register()).toBe("device-token");
});

test("register creates a high-importance channel on Android only", async () => {
  await push.register();

  const androidCalls = [["updates", expect.objectContaining({ importance: 6 })]];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: androidCalls, ios: [] }),
  );
});

test("onTokenChange reports the new token", () => {
  const handler = jest.fn();
  push.onTokenChange(handler);
  const [listener] = Notifications.addPushTokenListener.mock.lastCall;

  listener({ type: Platform.OS, data: "new-token" });

  expect(handler).toHaveBeenCalledWith("new-token");
});

test("onReceive reports pushes but not alarms", () => {
  const handler = jest.fn();
  push.onReceive(handler);
  const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

  listener({ request: { trigger: { type: "push" }, content: { data: { url: "push" } } } });
  listener({ request: { trigger: { type: "date" }, content: { data: { url: "alarm" } } } });

  expect(handler.mock.calls).toEqual([[{ url: "push" }]]);
});
