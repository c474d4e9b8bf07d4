import { foldText } from "./foldText.js";

const KIND_ALIASES = {
  courthouse: ["courthouse", "adliye"],
  police: ["police", "police station", "karakol", "polis", "polis merkezi"],
  bar: ["bar", "bar association", "baro"],
};

const BAR_NAME_PATTERN = /\b(barosu|barolar birligi)\b/;

/** Returns the venue kind that `text` names in English or Turkish, or undefined. */
export function parseVenueKind(text) {
  const alias = foldText(String(text));
  return Object.keys(KIND_ALIASES).find((kind) => KIND_ALIASES[kind].includes(alias));
}

/**
 * Returns the venue kind of an OpenStreetMap element, or undefined.
 * Bar associations have no tag (`amenity=bar` is a pub), so they are recognised by `name`.
 */
export function getKindFromOsmTags({ amenity, office, building, name }) {
  if (amenity === "courthouse" || amenity === "police") return amenity;

  const isOfficeBuilding = office || (building && !amenity);
  return isOfficeBuilding && BAR_NAME_PATTERN.test(foldText(String(name))) ? "bar" : undefined;
}
