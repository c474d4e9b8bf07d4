/** The screen margin, for styles that cannot use the `p-4` class. */
export const GUTTER = 16;
/** The distance between cards, for styles that cannot use the `gap-3` class. */
export const GAP = 12;
