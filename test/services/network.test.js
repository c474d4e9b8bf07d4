import { addEventListener, configure } from "@react-native-community/netinfo";

import { network } from "@/services/device/network";

jest.mock("@react-native-community/netinfo", () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test("turns off NetInfo's requests to a third party", () => {
  const [{ reachabilityShouldRun }] = configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])("reports NetInfo's isConnected %p as %p", (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
