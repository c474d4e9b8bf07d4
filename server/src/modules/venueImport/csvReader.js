import { parse } from "csv-parse/sync";
import { foldText } from "./foldText.js";
import { UnreadableFileError } from "./unreadableFileError.js";
import { parseVenueKind } from "./venueKinds.js";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_HEADER_LINE = 20;
const COLUMN_ALIASES = {
  kind: ["kind", "type", "tur"],
  name: ["name", "ad", "adi", "isim"],
  lat: ["lat", "latitude", "enlem"],
  lng: ["lng", "lon", "long", "longitude", "boylam"],
};

function parseHeader(line, lineIndex, delimiter) {
  const titles = line.split(delimiter).map(foldText);
  const columnIndexes = {};
  const missingColumns = [];
  for (const [column, aliases] of Object.entries(COLUMN_ALIASES)) {
    const title = aliases.find((alias) => titles.includes(alias));
    if (title) columnIndexes[column] = titles.indexOf(title);
    else missingColumns.push(column);
  }
  return { lineIndex, delimiter, columnIndexes, missingColumns, columnCount: titles.length };
}

/** The header decides the delimiter: counting characters would mistake decimal commas for it. */
function findHeader(lines) {
  const [header] = lines
    .slice(0, MAX_HEADER_LINE)
    .flatMap((line, index) => DELIMITERS.map((delimiter) => parseHeader(line, index, delimiter)))
    .sort((first, second) => first.missingColumns.length - second.missingColumns.length);

  if (header.missingColumns.length > 0) {
    throw new UnreadableFileError(
      `The first ${MAX_HEADER_LINE} lines have no CSV header with the columns kind, name, lat ` +
        `and lng (missing: ${header.missingColumns.join(", ")}).`,
    );
  }
  return header;
}

function parseRows(lines, { lineIndex, delimiter }) {
  // Blanking the lines up to the header keeps the parser's line numbers equal to the file's.
  const body = lines.map((line, index) => (index > lineIndex ? line : "")).join("\n");
  try {
    return parse(body, {
      delimiter,
      info: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
      trim: true,
    });
  } catch (error) {
    throw new UnreadableFileError(`The CSV is malformed. ${error.message}.`, { cause: error });
  }
}

/**
 * Reads CSV as spreadsheets save it. Title rows, empty rows and extra columns are ignored.
 *
 * @returns {import("./venueRecords.js").VenueRecord[]}
 */
export function readCsvRecords(text) {
  const lines = text.split(/\r\n|\r|\n/);
  const header = findHeader(lines);
  const { columnIndexes, columnCount } = header;

  return parseRows(lines, header).map(({ record: cells, info }) => ({
    reference: `line ${info.lines}`,
    kind: parseVenueKind(cells[columnIndexes.kind]),
    name: cells[columnIndexes.name],
    lat: cells[columnIndexes.lat],
    lng: cells[columnIndexes.lng],
    hasExtraCells: cells.slice(columnCount).some(Boolean),
  }));
}
