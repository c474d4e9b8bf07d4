import { renderAsync, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";

// These mocks replace only what jest-expo does not: the other native modules keep its own.
jest.mock("expo/src/launch/registerRootComponent", () => jest.fn());
jest.mock("expo-constants", () => ({ expoConfig: require("../../app.config") }));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  setNotificationHandler: jest.fn(),
}));

// The store's persistence timer would outlive the test.
jest.useFakeTimers();

test("the release entry starts on Sign-in with the device adapters and logs no error", async () => {
  process.env.EXPO_PUBLIC_API_URL = "https://api.invalid";
  process.env.EXPO_PUBLIC_OPERATOR_NAME = "Example Ltd.";
  process.env.EXPO_PUBLIC_OPERATOR_EMAIL = "support@example.com";
  const logError = jest.spyOn(console, "error");

  require("../../index");
  const [RootComponent] = registerRootComponent.mock.lastCall;
  await renderAsync(<RootComponent />);

  expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
});
