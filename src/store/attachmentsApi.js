import { api, cursorPagingOptions } from "@/store/api";

/** Enough for 10 MB at about 300 kbit/s. */
const TRANSFER_TIMEOUT_MS = 5 * 60 * 1000;
const PAGE_SIZE = 100;

/** A failed download carries a JSON problem, which also arrives as an ArrayBuffer. */
function parseDownloadBody(buffer, headers) {
  const isProblem = String(headers["content-type"]).startsWith("application/problem+json");
  return isProblem ? JSON.parse(new TextDecoder().decode(buffer)) : buffer;
}

/** Hands the bytes straight to the share sheet, so that they never enter the store. */
async function shareAttachment(
  { id, fileName, contentType },
  { extra: services },
  extraOptions,
  sendRequest,
) {
  const { data, error } = await sendRequest({
    url: `/attachments/${id}/content`,
    responseType: "arraybuffer",
    transformResponse: parseDownloadBody,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  if (error) return { error };

  await services.fileSharing.shareFile({
    fileName,
    mimeType: contentType,
    content: new Uint8Array(data),
  });
  return { data: null };
}

function createUploadRequest({ jobId, kind, file, onProgress }) {
  const data = new FormData();
  // React Native percent-encodes the name in the header of the file part.
  data.append("fileName", file.name);
  data.append("file", file);
  return {
    method: "POST",
    url: `/jobs/${jobId}/attachments`,
    params: { kind },
    data,
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  };
}

/** The job carries the attachment count and the certificate status, so it changes with the list. */
const getChangedTags = (result, error, { jobId }) => [
  { type: "Attachment", id: jobId },
  { type: "Job", id: jobId },
];

export const attachmentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAttachments: build.infiniteQuery({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: jobId, pageParam }) => ({
        url: `/jobs/${jobId}/attachments`,
        params: { cursor: pageParam, limit: PAGE_SIZE },
      }),
      providesTags: (result, error, jobId) => [{ type: "Attachment", id: jobId }],
    }),
    uploadAttachment: build.mutation({
      query: createUploadRequest,
      invalidatesTags: getChangedTags,
    }),
    deleteAttachment: build.mutation({
      query: ({ attachmentId }) => ({ method: "DELETE", url: `/attachments/${attachmentId}` }),
      invalidatesTags: getChangedTags,
    }),
    shareAttachment: build.mutation({ queryFn: shareAttachment }),
  }),
});

export const {
  useListAttachmentsInfiniteQuery,
  useDeleteAttachmentMutation,
  useShareAttachmentMutation,
} = attachmentsApi;
