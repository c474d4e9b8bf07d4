import { setImmediate } from "node:timers/promises";

/** Resolves once the store is idle. The fake API and the fake alarms use no timers. */
export function flushPromises() {
  return setImmediate();
}
