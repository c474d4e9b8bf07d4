async function downloadFile({ fileName, mimeType, content }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stands in for the share sheet with a download. A PDF is downloaded as its printable HTML. */
export const fileSharing = {
  shareFile: downloadFile,
  sharePdf: ({ fileName, html }) =>
    downloadFile({ fileName: `${fileName}.html`, mimeType: "text/html", content: html }),
  deleteCachedFiles() {},
};
