import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { beforeEach, describe, expect, test } from "vitest";
import { importVenues } from "../../src/modules/venueImport/venueImportService.js";
import { databaseUrl, dependencies, pool } from "../support/testServer.js";
import { createVenue } from "../support/venueFactories.js";
import { buildCsv, buildOsmNode, buildOverpassJson, writeVenueFile } from "./venueFiles.js";

const COURTHOUSE_ROW = "courthouse,Ankara Adliyesi,39.931,32.8541";
const BAR_ROW = "bar,İzmir Barosu,38.4368,27.1428";

async function importContent(content, options) {
  return importVenues(dependencies, { filePath: await writeVenueFile(content), ...options });
}

async function listStoredVenues() {
  const { rows } = await pool.query(
    "SELECT id, kind, name, lat, lng FROM venues ORDER BY lat DESC",
  );
  return rows;
}

beforeEach(async () => {
  await pool.query("DELETE FROM venues");
});

describe("importVenues", () => {
  test("adds the venues of the file", async () => {
    const report = await importContent(buildCsv(COURTHOUSE_ROW, BAR_ROW));

    expect(report.addedCount).toBe(2);
    expect(await listStoredVenues()).toMatchObject([
      { kind: "courthouse", name: "Ankara Adliyesi", lat: 39.931, lng: 32.8541 },
      { kind: "bar", name: "İzmir Barosu", lat: 38.4368, lng: 27.1428 },
    ]);
  });

  test("changes nothing on a second run", async () => {
    await importContent(buildCsv(COURTHOUSE_ROW, BAR_ROW));
    const storedVenues = await listStoredVenues();

    const report = await importContent(buildCsv(COURTHOUSE_ROW, BAR_ROW));

    expect(report).toMatchObject({ addedCount: 0, updatedCount: 0, unchangedCount: 2 });
    expect(await listStoredVenues()).toEqual(storedVenues);
  });

  test("adds no duplicates when two imports run concurrently", async () => {
    const content = buildCsv(COURTHOUSE_ROW);

    await Promise.all([importContent(content), importContent(content)]);

    expect(await listStoredVenues()).toHaveLength(1);
  });

  test("updates a venue with the same kind and name within 500 m", async () => {
    const venue = await createVenue({ name: "ANKARA ADLIYESI", lat: 39.934 });

    const report = await importContent(buildCsv(COURTHOUSE_ROW));

    expect(report).toMatchObject({ addedCount: 0, updatedCount: 1 });
    expect(await listStoredVenues()).toEqual([{ ...venue, name: "Ankara Adliyesi", lat: 39.931 }]);
  });

  test("updates a renamed and moved venue by its OpenStreetMap id", async () => {
    await importContent(buildOverpassJson(buildOsmNode({ amenity: "police", name: "Esat" })));
    const [venue] = await listStoredVenues();
    const changes = { name: "Kavaklıdere", lat: 39.9 };

    await importContent(buildOverpassJson(buildOsmNode({ amenity: "police", ...changes })));

    expect(await listStoredVenues()).toEqual([{ ...venue, ...changes }]);
  });

  test("adds a distant venue with the name of a stored one", async () => {
    await createVenue({ kind: "police", name: "Jandarma" });

    const report = await importContent(buildCsv("police,Jandarma,39.94,32.8541"));

    expect(report).toMatchObject({ addedCount: 1, updatedCount: 0 });
  });

  test("keeps a stored venue in place when a neighbour with its name precedes it", async () => {
    const venue = await createVenue();

    await importContent(buildCsv("courthouse,Ankara Adliyesi,39.928,32.8541", COURTHOUSE_ROW));

    expect(await listStoredVenues()).toMatchObject([venue, { lat: 39.928 }]);
  });

  test("skips a row that repeats an earlier one within 100 m", async () => {
    const content = buildCsv(COURTHOUSE_ROW, "courthouse,ankara adliyesi,39.9315,32.8541");

    const report = await importContent(content);

    expect(report.addedCount).toBe(1);
    expect(report.skippedRecords).toMatchObject([{ reference: "line 3", reason: "duplicate" }]);
  });

  test("keeps the venues that the file does not list", async () => {
    const venue = await createVenue();

    await importContent(buildCsv(BAR_ROW));

    expect(await listStoredVenues()).toContainEqual(venue);
  });

  test("stores nothing from a file that is malformed after its first rows", async () => {
    const content = buildCsv(COURTHOUSE_ROW, 'bar,"İzmir Barosu,38.4,27.1');

    await expect(importContent(content)).rejects.toThrow("malformed");

    expect(await listStoredVenues()).toEqual([]);
  });

  test("reports without storing in a dry run", async () => {
    const report = await importContent(buildCsv(COURTHOUSE_ROW), { isDryRun: true });

    expect(report.addedCount).toBe(1);
    expect(await listStoredVenues()).toEqual([]);
  });
});

describe("the import-venues command", () => {
  const scriptPath = fileURLToPath(new URL("../../scripts/importVenues.js", import.meta.url));

  function runCommand(...commandArguments) {
    const options = { env: { DATABASE_URL: databaseUrl } };
    return promisify(execFile)(process.execPath, [scriptPath, ...commandArguments], options);
  }

  test("prints each skipped row and the totals", async () => {
    const filePath = await writeVenueFile(buildCsv(COURTHOUSE_ROW, "police,Esat,north,32.8"));

    const { stdout } = await runCommand(filePath);

    expect(stdout.trimEnd().split("\n")).toEqual([
      'Skipped line 3: unreadable number (name "Esat", lat "north", lng "32.8")',
      "Added: 1",
      "Updated: 0",
      "Unchanged: 0",
      "Skipped: 1",
      "  unreadable number: 1",
    ]);
  });

  test("exits with status 1 and names a missing file", async () => {
    await expect(runCommand("missing.csv")).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining("Nothing was imported from missing.csv. ENOENT"),
    });
  });
});
