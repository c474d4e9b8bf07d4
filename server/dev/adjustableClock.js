/** Creates a clock that runs at normal speed from whatever time it was last set to. */
export function createAdjustableClock() {
  let offsetMs = 0;

  return {
    now: () => new Date(Date.now() + offsetMs),

    set(date) {
      offsetMs = new Date(date) - Date.now();
    },

    reset() {
      offsetMs = 0;
    },
  };
}
