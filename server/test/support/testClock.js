import { milliseconds } from "date-fns/milliseconds";

/** Monday, 09:00 in Turkey. */
export const TEST_START_TIME = "2030-03-04T06:00:00.000Z";

/** Creates a clock that moves only when told to. */
export function createTestClock() {
  let time = Date.parse(TEST_START_TIME);

  return {
    now: () => new Date(time),

    set(date) {
      time = new Date(date).getTime();
    },

    /** @param {import("date-fns").Duration} duration */
    advance(duration) {
      time += milliseconds(duration);
    },
  };
}
