const QUIET_PERIOD_MS = 500;

/** Runs in the page: records the times of the last input and of the last change to the content. */
function recordEventTimes() {
  const times = { input: 0, mutation: 0 };
  globalThis.eventTimes = times;

  for (const type of ["click", "input", "hashchange"]) {
    addEventListener(type, (event) => (times.input = event.timeStamp), { capture: true });
  }
  new MutationObserver(() => (times.mutation = performance.now())).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
  });
}

export function installStopwatch(context) {
  return context.addInitScript(recordEventTimes);
}

/**
 * Waits until the page shows no skeleton and has stopped changing. Returns the milliseconds from
 * the last input, or else from the page's start, to its last change.
 */
export async function measureRenderTime(page) {
  await page.waitForFunction((quietPeriodMs) => {
    const { input, mutation } = globalThis.eventTimes;
    const indicators = [...document.querySelectorAll("[role=progressbar]")];
    const isLoading = indicators.some((indicator) => indicator.checkVisibility());
    return !isLoading && mutation > input && performance.now() - mutation > quietPeriodMs;
  }, QUIET_PERIOD_MS);
  return page.evaluate(() => globalThis.eventTimes.mutation - globalThis.eventTimes.input);
}
