import { createSelector, createSlice, nanoid } from "@reduxjs/toolkit";

import { findFileError } from "@/utils/attachmentFiles";

/**
 * @typedef {object} Upload
 * @property {string} id
 * @property {string} jobId
 * @property {"document" | "certificate" | "hearing_record"} kind
 * @property {{ name: string, size: number }} file A value of the `filePicker` service.
 * @property {"queued" | "uploading" | "failed"} status
 * @property {number} progress From 0 to 1.
 * @property {{ code?: string } | null} error
 */

function createUpload({ jobId, kind, file }) {
  const error = findFileError(file);
  return {
    id: nanoid(),
    jobId,
    kind,
    file,
    status: error ? "failed" : "queued",
    progress: 0,
    error,
  };
}

function updateUpload(uploads, id, changes) {
  return uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload));
}

/** The attachments that are not yet on the server. An upload continues when its screen closes. */
export const uploadsSlice = createSlice({
  name: "uploads",
  /** @type {Upload[]} */
  initialState: [],
  reducers: {
    uploadsQueued: {
      prepare: ({ jobId, kind, files }) => ({
        payload: files.map((file) => createUpload({ jobId, kind, file })),
      }),
      reducer: (uploads, { payload }) => [...uploads, ...payload],
    },
    uploadStarted: (uploads, { payload: id }) => updateUpload(uploads, id, { status: "uploading" }),
    uploadProgressed: (uploads, { payload: { id, progress } }) =>
      updateUpload(uploads, id, { progress }),
    uploadFailed: (uploads, { payload: { id, error } }) =>
      updateUpload(uploads, id, { status: "failed", error }),
    uploadRetried: (uploads, { payload: id }) =>
      updateUpload(uploads, id, { status: "queued", progress: 0, error: null }),
    uploadRemoved: (uploads, { payload: id }) => uploads.filter((upload) => upload.id !== id),
    jobUploadsRemoved: (uploads, { payload: jobId }) =>
      uploads.filter((upload) => upload.jobId !== jobId),
  },
  selectors: {
    selectActiveUpload: (uploads) => uploads.find(({ status }) => status === "uploading"),
    selectFirstQueuedUpload: (uploads) => uploads.find(({ status }) => status === "queued"),
    /** Without `kind`, selects the uploads of every kind. */
    selectJobUploads: createSelector(
      [(uploads) => uploads, (uploads, jobId) => jobId, (uploads, jobId, kind) => kind],
      (uploads, jobId, kind) =>
        uploads.filter((upload) => upload.jobId === jobId && (!kind || upload.kind === kind)),
    ),
  },
});

export const {
  uploadsQueued,
  uploadStarted,
  uploadProgressed,
  uploadFailed,
  uploadRetried,
  uploadRemoved,
  jobUploadsRemoved,
} = uploadsSlice.actions;
export const { selectActiveUpload, selectFirstQueuedUpload, selectJobUploads } =
  uploadsSlice.selectors;
