import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { filePicker } from "@/services/device/filePicker";
import { fileSharing } from "@/services/device/fileSharing";

// expo-file-system runs on the in-memory mock that it ships for Jest.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const CANCELLED_RESULT = { canceled: true, assets: null };

function writeCacheFile(fileName, content) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

describe("fileSharing", () => {
  test("shares a cached copy of the content", async () => {
    await fileSharing.shareFile({ fileName: "Ücretler.csv", mimeType: "text/csv", content: "a;b" });

    expect(await getSharedFile().text()).toBe("a;b");
  });

  test("keeps Turkish letters and replaces path separators in the file name", async () => {
    await fileSharing.shareFile({
      fileName: "2026/418 Duruşma.pdf",
      mimeType: "application/pdf",
      content: "",
    });

    expect(decodeURIComponent(getSharedFile().uri)).toMatch(
      /\/SharedFiles\/2026-418 Duruşma\.pdf$/,
    );
  });

  test("renders a PDF at A4 size", async () => {
    printToFileAsync.mockResolvedValue(writeCacheFile("rendered.pdf", "%PDF"));

    await fileSharing.sharePdf({ fileName: "Yetki.pdf", html: "<p></p>" });

    expect(printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ width: 595, height: 842 }),
    );
    expect(await getSharedFile().text()).toBe("%PDF");
  });

  test("leaves no copy of a PDF after the cached files are deleted", async () => {
    const renderedFile = writeCacheFile("rendered.pdf", "%PDF");
    printToFileAsync.mockResolvedValue(renderedFile);
    await fileSharing.sharePdf({ fileName: "Yetki.pdf", html: "<p></p>" });

    fileSharing.deleteCachedFiles();

    expect(renderedFile.exists).toBe(false);
    expect(new Directory(Paths.cache, "SharedFiles").exists).toBe(false);
  });
});

describe("filePicker", () => {
  function mockImageContext() {
    const image = {
      saveAsync: jest.fn(async () => writeCacheFile("photo.jpg", "jpeg")),
      release: jest.fn(),
    };
    const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { context, image };
  }

  test("gives a document without a media type the generic one that Android uploads require", async () => {
    const { uri } = writeCacheFile("copy.udf", "12345");
    getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "Dilekçe.udf" }] });

    expect(await filePicker.pickDocuments()).toEqual([
      { uri, name: "Dilekçe.udf", type: "application/octet-stream", size: 5 },
    ]);
  });

  test.each([
    ["pickDocuments", getDocumentAsync],
    ["pickPhotos", launchImageLibraryAsync],
    ["takePhoto", launchCameraAsync],
  ])("%s resolves to no files when the user cancels", async (methodName, launchPicker) => {
    launchPicker.mockResolvedValue(CANCELLED_RESULT);

    expect(await filePicker[methodName]("Photo")).toEqual([]);
  });

  test("converts several photos to numbered JPEG files", async () => {
    const { image } = mockImageContext();
    const asset = { uri: "file:///IMG_0001.heic", width: 800, height: 600 };
    launchImageLibraryAsync.mockResolvedValue({ assets: [asset, asset] });

    const files = await filePicker.pickPhotos("Photo");

    expect(files.map(({ name }) => name)).toEqual(["Photo (1).jpg", "Photo (2).jpg"]);
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  });

  test.each([
    [6048, 8064, [[{ height: 3000 }]]],
    [8064, 6048, [[{ width: 3000 }]]],
    [3000, 2000, []],
  ])("limits the longer edge of a %i × %i photo", async (width, height, expectedCalls) => {
    const { context } = mockImageContext();
    launchCameraAsync.mockResolvedValue({
      assets: [{ uri: "file:///IMG_0001.jpg", width, height }],
    });

    await filePicker.takePhoto("Photo");

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });
});
