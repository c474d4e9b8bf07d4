import { center } from "@turf/center";
import { UnreadableFileError } from "./unreadableFileError.js";
import { getKindFromOsmTags, parseVenueKind } from "./venueKinds.js";

const OSM_ID_PATTERN = /^(node|way|relation)\/\d+$/;

function createRecord({ id, reference, tags, point }) {
  const osmId = OSM_ID_PATTERN.test(id) ? id : undefined;
  return {
    reference: osmId ?? reference,
    osmId,
    kind: parseVenueKind(tags.kind) ?? getKindFromOsmTags(tags),
    name: tags["name:tr"] || tags.name,
    ...point,
  };
}

function getElementPoint(element) {
  const { bounds } = element;
  if (bounds) {
    return { lat: (bounds.minlat + bounds.maxlat) / 2, lng: (bounds.minlon + bounds.maxlon) / 2 };
  }
  const { lat, lon } = element.center ?? element;
  return { lat, lng: lon };
}

function readOverpassRecords({ elements, remark }) {
  // Overpass answers 200 with partial results when a query runs out of time or memory.
  if (/error/.test(remark)) {
    throw new UnreadableFileError(`The Overpass result is incomplete: ${remark}`);
  }
  return elements.map((element, index) =>
    createRecord({
      id: `${element?.type}/${element?.id}`,
      reference: `element ${index + 1}`,
      tags: element?.tags ?? {},
      point: getElementPoint(element ?? {}),
    }),
  );
}

/** Returns undefined for a missing or malformed `geometry`, so that only its feature is skipped. */
function getGeometryPoint(geometry) {
  try {
    const point = geometry.type === "Point" ? geometry : center(geometry).geometry;
    const [lng, lat] = point.coordinates;
    return { lat, lng };
  } catch {
    return undefined;
  }
}

function readGeoJsonRecords(features) {
  return features.map((feature, index) =>
    createRecord({
      id: feature?.properties?.["@id"] ?? feature?.id,
      reference: `feature ${index + 1}`,
      tags: feature?.properties ?? {},
      point: getGeometryPoint(feature?.geometry),
    }),
  );
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new UnreadableFileError(`The JSON is malformed. ${error.message}.`, { cause: error });
  }
}

/**
 * Reads an Overpass result or a GeoJSON document.
 *
 * @returns {import("./venueRecords.js").VenueRecord[]}
 */
export function readJsonRecords(text) {
  const document = parseJson(text);
  if (Array.isArray(document.elements)) return readOverpassRecords(document);
  if (Array.isArray(document.features)) return readGeoJsonRecords(document.features);
  if (document.type === "Feature") return readGeoJsonRecords([document]);

  throw new UnreadableFileError(
    'The JSON is neither an Overpass result (no "elements" array) nor GeoJSON (no "features" array).',
  );
}
