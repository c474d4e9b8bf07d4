import { isAnyOf } from "@reduxjs/toolkit";

import { attachmentsApi } from "@/store/attachmentsApi";
import {
  jobUploadsRemoved,
  selectActiveUpload,
  selectFirstQueuedUpload,
  uploadFailed,
  uploadProgressed,
  uploadRemoved,
  uploadRetried,
  uploadsQueued,
  uploadStarted,
} from "@/store/uploadsSlice";

/** Shows `attachment` in place of its upload row until the list has been fetched again. */
function appendCachedAttachment(jobId, attachment) {
  return attachmentsApi.util.updateQueryData("listAttachments", jobId, (list) => {
    list?.pages[list.pages.length - 1].items.push(attachment);
  });
}

/** Uploads one file at a time, so that a weak connection finishes each before its timeout. */
async function startNextUpload(action, { dispatch, getState, condition }) {
  const upload = selectFirstQueuedUpload(getState());
  if (!upload || selectActiveUpload(getState())) return;

  const { id, jobId, kind, file } = upload;
  const onProgress = (progress) => dispatch(uploadProgressed({ id, progress }));
  dispatch(uploadStarted(id));
  const request = dispatch(
    attachmentsApi.endpoints.uploadAttachment.initiate(
      { jobId, kind, file, onProgress },
      { track: false },
    ),
  );
  request.then(({ data: attachment, error }) => {
    if (error) {
      dispatch(uploadFailed({ id, error }));
    } else {
      dispatch(appendCachedAttachment(jobId, attachment));
      dispatch(uploadRemoved(id));
    }
  });

  // Removing the upload while its request is in flight cancels the request.
  await condition((_, state) => selectActiveUpload(state)?.id !== id);
  request.abort();
}

export function addUploadListeners(startListening) {
  startListening({
    matcher: isAnyOf(uploadsQueued, uploadRetried, uploadFailed, uploadRemoved, jobUploadsRemoved),
    effect: startNextUpload,
  });
}
