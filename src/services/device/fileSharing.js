import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const SHARED_DIRECTORY_NAME = "SharedFiles";
/** Where this adapter and the Expo pickers write their copies of a user's documents. */
const CACHE_DIRECTORY_NAMES = [
  SHARED_DIRECTORY_NAME,
  "DocumentPicker",
  "ImagePicker",
  "ImageManipulator",
];
/** Characters that a file name or a `file:` URI cannot contain on iOS or Android. */
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|[\]^]/g;

export const fileSharing = {
  /**
   * Opens the share sheet for a file. The copy stays in the cache, because on Android the
   * receiving app may read it after the sheet has closed.
   *
   * @param {{ fileName: string, mimeType: string, content: string | Uint8Array }} file
   */
  async shareFile({ fileName, mimeType, content }) {
    const safeFileName = fileName.replace(RESERVED_CHARACTER_PATTERN, "-");
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, safeFileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  /** Deletes every cached copy of a shared or picked file. */
  deleteCachedFiles() {
    for (const directoryName of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
