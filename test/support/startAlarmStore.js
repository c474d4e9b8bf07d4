import { setImmediate } from "node:timers/promises";

import { startTestStore } from "./startTestStore";

/** Resolves once the store is idle. The fake API and the fake alarms use no timers. */
export function flushPromises() {
  return setImmediate();
}

/** Starts the store with `calendarItems` on the server and waits for the first reconciliation. */
export async function startAlarmStore(calendarItems, { state, ...options } = {}) {
  const testStore = await startTestStore({ ...options, state: { calendarItems, ...state } });
  await flushPromises();

  /** Resolves to the fire times of the device's alarms, soonest first. */
  async function getFireTimes() {
    await flushPromises();
    return testStore.services.alarms.getScheduledAlarms().map(({ fireAt }) => fireAt);
  }

  return { ...testStore, getFireTimes };
}
