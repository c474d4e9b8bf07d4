import { setMaxListeners } from "node:events";

import { cleanupAsync, configure } from "@testing-library/react-native/pure";
import { Platform } from "react-native";

configure({ asyncUtilTimeout: 15_000 });

// The library's automatic cleanup first yields to the event loop, where the timers of a mounted list
// update it outside act(). This hook is registered before that one.
afterEach(cleanupAsync);

// React captures a stack trace for each element, and Jest raises the limit from 10 frames to 100.
Error.stackTraceLimit = 15;

// A catch-up adds an abort listener for each query in flight, and Node warns above 10.
setMaxListeners(200);

// Animated then finishes at once instead of updating components after a test has moved on.
Object.defineProperty(Platform, "isDisableAnimations", { value: true });

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList renders only the rows that fit its measured size, and Jest has no layout engine.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const listLayout = { x: 0, y: 0, width: 400, height: 2500 };

  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 100 }),
  };
});
