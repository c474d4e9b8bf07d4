const copyText = (text) => navigator.clipboard.writeText(text);

/** Stands in for the share sheet and the dialler by copying the text or number. */
export const systemActions = {
  copyText,
  shareText: copyText,
  dialNumber: copyText,
  async openAppSettings() {},
};
