import { extname } from "node:path";
import { unzipSync } from "fflate";
import { fileTypeFromBuffer } from "file-type";

/** The accepted formats by extension. A ZIP-based format is identified by its `zipEntry`. */
const FORMATS = new Map([
  [".pdf", { contentType: "application/pdf" }],
  [".jpg", { contentType: "image/jpeg" }],
  [".jpeg", { contentType: "image/jpeg" }],
  [".png", { contentType: "image/png" }],
  [".tif", { contentType: "image/tiff" }],
  [".tiff", { contentType: "image/tiff" }],
  [
    ".docx",
    {
      contentType: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
      zipEntry: "word/document.xml",
    },
  ],
  // The document format of UYAP, the courts' system, has no registered media type.
  [".udf", { contentType: "application/octet-stream", zipEntry: "content.xml" }],
]);

/** Reads the central directory only, so nothing is decompressed. */
function listZipEntries(content) {
  const entryNames = [];
  try {
    unzipSync(content, {
      filter: ({ name }) => {
        entryNames.push(name);
        return false;
      },
    });
    return entryNames;
  } catch {
    return [];
  }
}

/** Returns the media type, or undefined unless `content` is the format that `fileName` names. */
export async function detectContentType({ fileName, content }) {
  const format = FORMATS.get(extname(fileName).toLowerCase());
  if (!format) return undefined;

  const matchesFormat = format.zipEntry
    ? listZipEntries(content).includes(format.zipEntry)
    : (await fileTypeFromBuffer(content))?.mime === format.contentType;
  return matchesFormat ? format.contentType : undefined;
}
