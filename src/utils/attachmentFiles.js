const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;
const SUPPORTED_EXTENSION_PATTERN = /\.(pdf|jpe?g|png|tiff?|docx|udf)$/i;
const PERMANENT_ERROR_CODES = ["file_too_large", "file_type_unsupported", "validation_failed"];

/**
 * Returns the error that the server would give for the `name` or `size` of a file, or null. It
 * spares the user a long upload; only the server checks the content.
 */
export function findFileError({ name, size }) {
  if (!SUPPORTED_EXTENSION_PATTERN.test(name)) return { code: "file_type_unsupported" };
  if (size > MAX_FILE_SIZE_BYTES) return { code: "file_too_large" };
  return null;
}

/** Whether sending the same file again can succeed after `error`. */
export function isRetryableUploadError(error) {
  return !PERMANENT_ERROR_CODES.includes(error.code);
}

export function countFailedUploads(uploads) {
  return uploads.filter(({ status }) => status === "failed").length;
}

/** Returns a one-line status of the unfinished `uploads`, or null if there are none. */
export function describeUploads(uploads, t) {
  const failedCount = countFailedUploads(uploads);
  if (failedCount > 0) return t("handover.files.failedCount", { count: failedCount });
  return uploads.length > 0 ? t("handover.files.uploadingCount", { count: uploads.length }) : null;
}
