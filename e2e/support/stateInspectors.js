import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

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

async function findViolations(axeBuilder) {
  // Legacy mode analyses in the page itself instead of opening a second one.
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function checkAccessibility(page, stateName) {
  const createAxeBuilder = () => new AxeBuilder({ page }).options({ resultTypes: ["violations"] });

  await applyVariant(page, "dark-en-390");
  const darkViolations = await findViolations(createAxeBuilder().withRules("color-contrast"));
  await applyVariant(page, DEFAULT_VARIANT);
  const lightViolations = await findViolations(createAxeBuilder());

  expect.soft([...lightViolations, ...darkViolations], `violations in ${stateName}`).toEqual([]);
}

/** What each Playwright project does with a state of a scenario. */
export const STATE_INSPECTORS = {
  screenshots: captureScreenshots,
  accessibility: checkAccessibility,
};
