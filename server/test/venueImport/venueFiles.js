import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";

/** Writes `content` to a file that is removed after the test, and returns its path. */
export async function writeVenueFile(content) {
  const directory = await mkdtemp(path.join(tmpdir(), "venues-"));
  onTestFinished(() => rm(directory, { recursive: true }));

  const filePath = path.join(directory, "venues");
  await writeFile(filePath, content);
  return filePath;
}

export function buildCsv(...rows) {
  return ["kind,name,lat,lng", ...rows].join("\n");
}

export function buildOverpassJson(...elements) {
  return JSON.stringify({ elements });
}

export function buildOsmNode({ id = 1, lat = 39.931, lon = 32.8541, ...tags }) {
  return { type: "node", id, lat, lon, tags };
}
