const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setProcessTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Adds `globalThis.setProcessTimeZone`, because a test file sees only a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  async teardown() {
    setProcessTimeZone(initialTimeZone);
    await super.teardown();
  }
};
