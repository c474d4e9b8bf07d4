import { navigationBarColors, palettes } from "@/styles/palette";

const MIN_TEXT_CONTRAST = 4.5;
const TONE_TOKENS = ["accent", "success", "warning", "info"];
const NEUTRAL_PAIRS = [
  ["foreground", "surface"],
  ["foregroundMuted", "surface"],
  ["foregroundMuted", "surfaceMuted"],
  ["onForeground", "foreground"],
];
const SCREEN_PAIRS = [
  ...NEUTRAL_PAIRS,
  ["foregroundMuted", "background"],
  ["onBrand", "brand"],
  ...TONE_TOKENS.map((token) => [token, `${token}Subtle`]),
  ...TONE_TOKENS.map((token) => [token, "surface"]),
];

/** The relative luminance of `hexColor`, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light palette", palettes.light, SCREEN_PAIRS],
  ["dark palette", palettes.dark, SCREEN_PAIRS],
  ["navigation bar", navigationBarColors, NEUTRAL_PAIRS],
])("%s", (name, colors, pairs) => {
  test.each(pairs)("%s on %s has a contrast of at least 4.5", (textToken, fillToken) => {
    expect(getContrast(colors[textToken], colors[fillToken])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test("both palettes define the same tokens", () => {
  expect(Object.keys(palettes.dark)).toEqual(Object.keys(palettes.light));
});
