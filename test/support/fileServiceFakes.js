/** Creates the `filePicker`, `fileSharing` and `systemActions` services as Jest mocks. */
export function createFileServiceFakes() {
  return {
    filePicker: {
      pickDocuments: jest.fn().mockResolvedValue([]),
      pickPhotos: jest.fn().mockResolvedValue([]),
      requestCameraPermission: jest.fn().mockResolvedValue(true),
      takePhoto: jest.fn().mockResolvedValue([]),
      deleteCachedFiles: jest.fn(),
    },
    fileSharing: {
      shareFile: jest.fn().mockResolvedValue(),
      sharePdf: jest.fn().mockResolvedValue(),
      deleteCachedFiles: jest.fn(),
    },
    systemActions: {
      copyText: jest.fn().mockResolvedValue(),
      shareText: jest.fn().mockResolvedValue(),
      dialNumber: jest.fn().mockResolvedValue(),
      openAppSettings: jest.fn().mockResolvedValue(),
    },
  };
}
