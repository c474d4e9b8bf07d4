const INACTIVE_APPEARANCE = { tone: "neutral", markerClassName: "bg-outline-strong" };

const APPEARANCES = {
  given: { tone: "accent", markerClassName: "bg-accent" },
  taken: { tone: "info", markerClassName: "bg-info" },
  cancelled: INACTIVE_APPEARANCE,
  unassigned: INACTIVE_APPEARANCE,
};

/** Returns the `labelKey`, badge `tone` and `markerClassName` that identify a calendar item. */
export function getCalendarAppearance({ state, relation }) {
  const kind = state === "active" ? relation : state;
  return { labelKey: `calendar.kinds.${kind}`, ...APPEARANCES[kind] };
}
