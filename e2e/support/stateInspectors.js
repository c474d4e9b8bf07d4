import { expect } from "@playwright/test";
import axe from "axe-core";

import { applyVariant, DEFAULT_VARIANT, VARIANTS } from "./variants.js";

const OUTPUT_DIRECTORY = "screenshots";
const SCREENSHOT_STYLE = '[data-testid="developer-panel-handle"] { display: none !important }';
const FAILING_IMPACTS = ["serious", "critical"];

async function captureScreenshots(page, stateName) {
  for (const variant of process.env.SCREENSHOT_VARIANTS?.split(",") ?? VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variant}/${stateName}.png`,
      style: SCREENSHOT_STYLE,
    });
  }
  await applyVariant(page, DEFAULT_VARIANT);
}

async function findViolations(page, axeOptions) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);

  const violations = await page.evaluate(
    async (options) =>
      (await window.axe.run({ ...options, resultTypes: ["violations"] })).violations,
    axeOptions,
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function checkAccessibility(page, stateName) {
  await applyVariant(page, "dark-en-390");
  const darkViolations = await findViolations(page, { runOnly: "color-contrast" });
  await applyVariant(page, DEFAULT_VARIANT);
  const lightViolations = await findViolations(page);

  expect.soft([...lightViolations, ...darkViolations], `violations in ${stateName}`).toEqual([]);
}

/** What each Playwright project does with a state of a scenario. */
export const STATE_INSPECTORS = {
  screenshots: captureScreenshots,
  accessibility: checkAccessibility,
};
