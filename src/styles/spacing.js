/** The screen margin, for styles that cannot use the `p-4` class. */
export const GUTTER = 16;
/** The distance between cards, for styles that cannot use the `gap-3` class. */
export const GAP = 12;

/** Returns how much of a footer's safe-area padding may slide behind the open keyboard. */
export function getKeyboardOverlap(insets) {
  return Math.max(insets.bottom - GAP, 0);
}
