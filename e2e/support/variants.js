import { foregroundApp } from "./device.js";

const COLOR_SCHEMES = ["light", "dark"];
const LANGUAGES = ["en", "tr"];
const DISPLAYS = {
  390: { viewport: { width: 390, height: 844 }, textScale: 1 },
  320: { viewport: { width: 320, height: 568 }, textScale: 1 },
  large: { viewport: { width: 390, height: 844 }, textScale: 1.5 },
};

export const DEFAULT_VARIANT = "light-en-390";

/** Every variant name, in the form `{colorScheme}-{language}-{display}`. */
export const VARIANTS = LANGUAGES.flatMap((language) =>
  COLOR_SCHEMES.flatMap((colorScheme) =>
    Object.keys(DISPLAYS).map((display) => `${colorScheme}-${language}-${display}`),
  ),
);

/** Resolves once fonts have loaded and the DOM has not changed for several frames. */
function waitForStableLayout(page) {
  return page.evaluate(async () => {
    const REQUIRED_FRAME_COUNT = 4;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));

    await document.fonts.ready;
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount < REQUIRED_FRAME_COUNT) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  });
}

/** Changes the system settings of the device to `variant` while the app keeps running. */
export async function applyVariant(page, variant) {
  if (!VARIANTS.includes(variant)) {
    throw new Error(`Unknown variant "${variant}". Expected one of: ${VARIANTS.join(", ")}.`);
  }
  const [colorScheme, language, display] = variant.split("-");
  const { viewport, textScale } = DISPLAYS[display];

  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate((scale) => {
    document.body.style.textSizeAdjust = `${scale * 100}%`;
    // The app reads its font scale with the window's dimensions.
    window.visualViewport.dispatchEvent(new Event("resize"));
  }, textScale);

  if (!(await page.evaluate(() => navigator.languages[0])).startsWith(language)) {
    await page.evaluate((value) => {
      Object.defineProperty(navigator, "languages", { value: [value], configurable: true });
    }, language);
    await foregroundApp(page);
  }
  await waitForStableLayout(page);
}
