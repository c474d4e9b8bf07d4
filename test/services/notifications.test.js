import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";

import { notifications } from "@/services/device/notifications";

jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { url: "yerime://messages" };
const NOTIFICATION = { request: { content: { data: DATA } } };

beforeEach(() => AsyncStorage.clear());

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("before the first prompt, %j is %s", async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermissionStatus()).toBe(expectedStatus);
});

test("a refused prompt is a denial even if Android would prompt again", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: false,
    canAskAgain: true,
  });

  expect(await notifications.requestPermission()).toBe("denied");
});

test.each([true, false])(
  "a foreground filter that returns %s decides the presentation",
  async (isPresented) => {
    notifications.setForegroundFilter(() => isPresented);
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    const behavior = await handleNotification(NOTIFICATION);

    expect(behavior).toMatchObject({
      shouldShowBanner: isPresented,
      shouldShowList: isPresented,
      shouldPlaySound: isPresented,
    });
  },
);

test("onTap reports the tap that launched the app", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: NOTIFICATION });
  const handler = jest.fn();

  notifications.onTap(handler);

  expect(handler.mock.calls).toEqual([[DATA]]);
});

test("onTap reports a tap while the app is running", () => {
  const handler = jest.fn();
  notifications.onTap(handler);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  listener({ notification: NOTIFICATION });

  expect(handler.mock.calls).toEqual([[DATA]]);
});
