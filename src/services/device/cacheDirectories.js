import { Directory, Paths } from "expo-file-system";

export function deleteCacheDirectory(directoryName) {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}
