const CAMERA_STORAGE_KEY = "yerime.dev.cameraPermission";

function chooseFiles(accept) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      multiple: true,
      accept,
    });
    input.addEventListener("change", () => resolve([...input.files]));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

/** Stands in for the document picker, the photo library and the camera with a file chooser. */
export const filePicker = {
  pickDocuments: () => chooseFiles(""),
  pickPhotos: () => chooseFiles("image/jpeg"),
  requestCameraPermission: async () => localStorage.getItem(CAMERA_STORAGE_KEY) !== "denied",
  takePhoto: () => chooseFiles("image/jpeg"),
  deleteCachedFiles() {},
};
