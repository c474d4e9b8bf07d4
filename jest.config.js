const { availableParallelism } = require("node:os");

// Each worker can hold 1.5 GB.
const MAX_WORKER_COUNT = 5;

// Name prefixes of the packages that publish untranspiled source or ES modules.
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@reduxjs",
  "@rnmapbox",
  "@shopify/flash-list",
  "immer",
  "nativewind",
  "react-redux",
  "standard-navigation",
];

const sharedOptions = {
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
  testEnvironment: "<rootDir>/test/support/timeZoneEnvironment.js",
  resolver: "react-native-worklets/jest/resolver",
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/support/cssStub.js",
    "^@/(.*)$": "<rootDir>/src/$1",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    // Babel itself loads these two.
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["@rnmapbox/maps/setup-jest", "<rootDir>/test/support/setupJest.js"],
};

module.exports = {
  // With a cold cache, the first render of a file also transpiles the modules that it loads lazily.
  testTimeout: 120_000,
  // A worker spends a quarter of its time waiting for timers, so one more keeps every core busy.
  maxWorkers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
  workerIdleMemoryLimit: "1.5GB",
  projects: [
    { ...sharedOptions, displayName: "ios", preset: "jest-expo/ios" },
    {
      ...sharedOptions,
      displayName: "android",
      preset: "jest-expo/android",
      // Unit tests do not depend on the platform.
      testPathIgnorePatterns: ["<rootDir>/test/unit/"],
    },
  ],
};
