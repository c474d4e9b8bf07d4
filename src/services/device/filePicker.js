import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { deleteCacheDirectory } from "@/services/device/cacheDirectories";

/** About 250 dots per inch for a photographed A4 page. */
const MAX_PHOTO_EDGE_PIXELS = 3000;
const JPEG_QUALITY = 0.8;
const MAX_PHOTO_COUNT = 20;
/** Where the Expo modules write their copies of picked files. */
const CACHE_DIRECTORY_NAMES = ["DocumentPicker", "ImagePicker", "ImageManipulator"];

/**
 * A value that React Native's FormData uploads as a file.
 *
 * @typedef {{ uri: string, name: string, type: string, size: number }} PickedFile
 */

/** Re-encodes a photo, which converts HEIC and drops metadata such as the GPS position. */
async function convertToJpeg({ uri, width, height }, name) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
    context.resize({ [width > height ? "width" : "height"]: MAX_PHOTO_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return { uri: jpeg.uri, name, type: "image/jpeg", size: new File(jpeg.uri).size };
}

/** Converts one photo at a time, because each is decoded to a full-size bitmap. */
async function convertPhotos({ assets }, baseName) {
  const files = [];
  for (const asset of assets ?? []) {
    const suffix = assets.length > 1 ? ` (${files.length + 1})` : "";
    files.push(await convertToJpeg(asset, `${baseName}${suffix}.jpg`));
  }
  return files;
}

/** Each picker resolves to an array of {@link PickedFile}, which is empty if the user cancels. */
export const filePicker = {
  async pickDocuments() {
    // No type filter: neither system has a media type for UYAP's .udf files.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name: name.normalize("NFC"),
      type: mimeType ?? "application/octet-stream",
      size: new File(uri).size,
    }));
  },

  async pickPhotos(baseName) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: MAX_PHOTO_COUNT,
    });
    return convertPhotos(result, baseName);
  },

  async requestCameraPermission() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted;
  },

  async takePhoto(baseName) {
    return convertPhotos(await launchCameraAsync({ mediaTypes: ["images"] }), baseName);
  },

  deleteCachedFiles: () => CACHE_DIRECTORY_NAMES.forEach(deleteCacheDirectory),
};
