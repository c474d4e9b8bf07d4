import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { deleteCacheDirectory } from "@/services/device/cacheDirectories";

const SHARED_DIRECTORY_NAME = "SharedFiles";
/** Characters that a file name or a `file:` URI cannot contain on iOS or Android. */
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|[\]^]/g;
const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

/**
 * Opens the share sheet for a file. The copy stays in the cache until `deleteCachedFiles`, because
 * on Android the receiving app may read it after the sheet has closed.
 *
 * @param {{ fileName: string, mimeType: string, content: string | Uint8Array }} file
 */
async function shareFile({ fileName, mimeType, content }) {
  const safeFileName = fileName.replace(RESERVED_CHARACTER_PATTERN, "-");
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, safeFileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

/** Renders `html` to an A4 PDF on the device and opens the share sheet for it. */
async function sharePdf({ fileName, html }) {
  const { uri } = await printToFileAsync({ html, ...A4_SIZE_IN_POINTS, textZoom: 100 });
  const renderedFile = new File(uri);
  const content = await renderedFile.bytes();
  renderedFile.delete();
  await shareFile({ fileName, mimeType: "application/pdf", content });
}

export const fileSharing = {
  shareFile,
  sharePdf,
  deleteCachedFiles: () => deleteCacheDirectory(SHARED_DIRECTORY_NAME),
};
