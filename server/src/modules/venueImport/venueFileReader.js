import { readFile, stat } from "node:fs/promises";
import { readCsvRecords } from "./csvReader.js";
import { readJsonRecords } from "./jsonReader.js";
import { UnreadableFileError } from "./unreadableFileError.js";

const MAX_FILE_MEGABYTES = 50;

function decodeText(bytes, encoding) {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch (error) {
    throw new UnreadableFileError(
      `The file is not ${encoding} text. Save it as "CSV UTF-8", or name its encoding: ` +
        `--encoding windows-1254 for Excel's "CSV", --encoding utf-16 for its "Unicode Text".`,
      { cause: error },
    );
  }
}

/**
 * Reads Overpass JSON, GeoJSON or CSV. The content decides the format, not the extension.
 *
 * @returns {Promise<import("./venueRecords.js").VenueRecord[]>}
 * @throws {UnreadableFileError}
 */
export async function readVenueFile(filePath, encoding = "utf-8") {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new UnreadableFileError(`The file exceeds ${MAX_FILE_MEGABYTES} MB.`);
  }

  const text = decodeText(await readFile(filePath), encoding);
  if (text.trim() === "") throw new UnreadableFileError("The file is empty.");
  if (/^\s*</.test(text)) {
    throw new UnreadableFileError("The file is XML or HTML. Query Overpass with [out:json].");
  }

  const records = /^\s*(\{|\[\s*\{)/.test(text) ? readJsonRecords(text) : readCsvRecords(text);
  if (records.length === 0) throw new UnreadableFileError("The file has no venue rows.");
  return records;
}
