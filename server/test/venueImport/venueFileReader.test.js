import { truncate } from "node:fs/promises";
import { describe, expect, test } from "vitest";
import { readVenueFile } from "../../src/modules/venueImport/venueFileReader.js";
import { parseVenueRecord } from "../../src/modules/venueImport/venueRecords.js";
import { buildCsv, buildOsmNode, buildOverpassJson, writeVenueFile } from "./venueFiles.js";

const NAME = "Şişli Adliyesi";
const TAGS = { amenity: "courthouse", name: NAME };
const ROW = `courthouse,${NAME},41.5,28.25`;
const VENUE = { kind: "courthouse", name: NAME, lat: 41.5, lng: 28.25, skipReason: undefined };

async function readVenues(content, encoding) {
  const records = await readVenueFile(await writeVenueFile(content), encoding);
  return records.map(parseVenueRecord);
}

describe("CSV", () => {
  test.each([
    ["commas", buildCsv(ROW)],
    ["semicolons and decimal commas", `kind;name;lat;lng\ncourthouse;${NAME};41,5;28,25`],
    ["quoted decimal commas", buildCsv(`courthouse,${NAME},"41,5","28,25"`)],
    ["scientific notation", buildCsv(`courthouse,${NAME},4.15E+01,2.825e1`)],
    ["tabs", buildCsv(ROW).replaceAll(",", "\t")],
    ["a BOM and CRLF", `\uFEFFkind,name,lat,lng\r\n${ROW}\r\n`],
    ["a header in Turkish upper case", `"KİND", Name ,LAT,Lng\n${ROW}`],
    ["Turkish column titles and kinds", `Tür;Adı;Enlem;Boylam\nADLİYE;${NAME};41,5;28,25`],
    ["reordered and extra columns", `lng,note,lat,name,kind\n28.25,x,41.5,${NAME},courthouse`],
    ["a title row", `Venues, "2027\n,,,\n${buildCsv(ROW)}`],
    ["empty rows", buildCsv("", ",,,", ROW, " , ,,", "")],
    ["irregular spaces", buildCsv("courthouse, Şişli\u00a0 Adliyesi\u200b , 41.5 ,28.25")],
    ["decomposed letters", buildCsv(ROW).normalize("NFD")],
  ])("reads a file with %s", async (_description, content) => {
    expect(await readVenues(content)).toMatchObject([VENUE]);
  });

  test("reads a file in the given encoding", async () => {
    const bytes = Buffer.from(buildCsv("courthouse,\xdei\xfeli Adliyesi,41.5,28.25"), "latin1");

    expect(await readVenues(bytes, "windows-1254")).toMatchObject([VENUE]);
  });

  test("refers to a row by its line in the file", async () => {
    expect(await readVenues(`Title\n${buildCsv("", ROW)}`)).toMatchObject([
      { record: { reference: "line 4" } },
    ]);
  });

  test.each([
    ["police,,41.5,28.25", "no name"],
    ["police,-,41.5,28.25", "no name"],
    [`police,${"a".repeat(121)},41.5,28.25`, "name over 120 characters"],
    ["hospital,Numune,41.5,28.25", "unknown kind"],
    ["police,Merkez,,28.25", "unreadable number"],
    ["police,Merkez,41.5", "unreadable number"],
    ["police,Merkez,41.500.000,28.25", "unreadable number"],
    ["police,Merkez,415,28.25", "unreadable number"],
    ["police,Merkez,39,35,32,85", "more cells than the header"],
    ["police,Valencia,39.47,-0.376", "outside Turkey"],
    ["police,Rhodes,36.44,28.22", "outside Turkey"],
    ["police,Swapped,32.85,39.93", "outside Turkey"],
  ])("skips the row %s as %s", async (row, skipReason) => {
    expect(await readVenues(buildCsv(row))).toMatchObject([{ skipReason }]);
  });

  test.each([
    ["a border town", "police,Nusaybin,37.068,41.217"],
    ["an island", "police,Bozcaada,39.835,26.072"],
  ])("accepts a venue in %s", async (_description, row) => {
    expect(await readVenues(buildCsv(row))).toMatchObject([{ skipReason: undefined }]);
  });
});

describe("Overpass JSON", () => {
  test.each([
    ["node", { lat: 41.5, lon: 28.25 }],
    ["way", { center: { lat: 41.5, lon: 28.25 } }],
    ["relation", { bounds: { minlat: 41, maxlat: 42, minlon: 28, maxlon: 28.5 } }],
  ])("reads the point of a %s", async (type, geometry) => {
    const venues = await readVenues(buildOverpassJson({ type, id: 7, tags: TAGS, ...geometry }));

    expect(venues).toMatchObject([{ ...VENUE, osmId: `${type}/7` }]);
  });

  test.each([
    [{ amenity: "police", name: "Adliye Karakolu" }, "police"],
    [{ office: "association", name: "İZMİR BAROSU" }, "bar"],
    [{ building: "yes", name: "Türkiye Barolar Birliği" }, "bar"],
    [{ railway: "station", name: "Adliye" }, undefined],
    [{ highway: "bus_stop", name: "İzmir Barosu" }, undefined],
    [{ amenity: "bar", name: "Köşe Bar" }, undefined],
  ])("reads the tags %j as kind %s", async (tags, kind) => {
    expect(await readVenues(buildOverpassJson(buildOsmNode(tags)))).toMatchObject([{ kind }]);
  });

  test("skips a way without a centre", async () => {
    const venues = await readVenues(buildOverpassJson({ type: "way", id: 7, tags: TAGS }));

    expect(venues).toMatchObject([{ skipReason: "unreadable number" }]);
  });
});

describe("GeoJSON", () => {
  const ring = [[28, 41], [28.5, 41], [28.5, 42], [28, 41]]; // prettier-ignore

  function buildGeoJson(geometry, properties = TAGS) {
    const feature = { type: "Feature", id: "way/7", properties, geometry };
    return JSON.stringify({ type: "FeatureCollection", features: [feature] });
  }

  test.each([
    ["Point", [28.25, 41.5]],
    ["Polygon", [ring]],
    ["MultiPolygon", [[ring]]],
  ])("reads the centre of a %s", async (type, coordinates) => {
    const venues = await readVenues(buildGeoJson({ type, coordinates }));

    expect(venues).toMatchObject([{ ...VENUE, osmId: "way/7" }]);
  });

  test("takes the kind from a kind property", async () => {
    const point = { type: "Point", coordinates: [28.25, 41.5] };

    const venues = await readVenues(buildGeoJson(point, { kind: "courthouse", name: NAME }));

    expect(venues).toMatchObject([VENUE]);
  });

  test.each([null, { type: "Polygon", coordinates: [] }, { type: "Circle" }])(
    "skips a feature with the geometry %j",
    async (geometry) => {
      const venues = await readVenues(buildGeoJson(geometry));

      expect(venues).toMatchObject([{ skipReason: "unreadable number" }]);
    },
  );
});

describe("an unreadable file", () => {
  test.each([
    ["\n", "The file is empty"],
    [buildCsv(), "no venue rows"],
    [`kind,name,lat\n${ROW}`, "missing: lng"],
    [buildCsv(ROW, 'police,"Merkez,41,28'), "The CSV is malformed"],
    ['{"elements": [', "The JSON is malformed"],
    ['{"venues": []}', "neither an Overpass result"],
    ['{"elements": [], "remark": "runtime error: Query timed out"}', "incomplete"],
    ['<?xml version="1.0"?><osm/>', "[out:json]"],
    [Buffer.from([0x6b, 0xfe, 0x69]), "--encoding windows-1254"],
  ])("rejects %j with the message %j", async (content, message) => {
    await expect(readVenues(content)).rejects.toThrow(message);
  });

  test("rejects a file over 50 MB", async () => {
    const filePath = await writeVenueFile("");
    await truncate(filePath, 50_000_001);

    await expect(readVenueFile(filePath)).rejects.toThrow("exceeds 50 MB");
  });
});
