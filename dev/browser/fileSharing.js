/** Stands in for the share sheet with a download. */
export const fileSharing = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  deleteCachedFiles() {},
};
