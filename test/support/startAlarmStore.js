import { flushPromises } from "./flushPromises";
import { startTestStore } from "./startTestStore";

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
