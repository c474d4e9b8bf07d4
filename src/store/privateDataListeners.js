import { isAnyOf } from "@reduxjs/toolkit";

import { api } from "@/store/api";
import { getPrivateDataTags } from "@/store/handoverApi";
import { jobsApi } from "@/store/jobsApi";
import { appStarted } from "@/store/lifecycleActions";
import { catchUpRequested, jobChanged } from "@/store/realtimeActions";
import { reportDraftRemoved, selectReportDraftJobIds } from "@/store/reportDraftsSlice";
import { isUserResetAction } from "@/store/sessionSlice";
import { jobUploadsRemoved } from "@/store/uploadsSlice";
import { canReadPrivateData, isFormerAssignee } from "@/utils/assignments";

const PRIVATE_ENDPOINT_NAMES = ["getCaseDetails", "listAttachments"];
const { getJob } = jobsApi.endpoints;

/** Returns the jobs that have private data on this device and whose assignment may have ended. */
function selectRevocableJobIds(state) {
  const privateJobIds = [
    ...PRIVATE_ENDPOINT_NAMES.flatMap((name) => api.util.selectCachedArgsForQuery(state, name)),
    ...selectReportDraftJobIds(state),
  ];
  const jobIds = new Set([...privateJobIds, ...api.util.selectCachedArgsForQuery(state, "getJob")]);

  return [...jobIds].filter((jobId) => {
    const job = getJob.select(jobId)(state).data;
    if (!job || !canReadPrivateData(job)) return privateJobIds.includes(jobId);
    return job.role === "assignee" && job.status !== "completed";
  });
}

/** Fetches jobs whose screen may be closed, so that the device learns of an ended assignment. */
function verifyAccess(action, { dispatch, getOriginalState }) {
  const jobIds = selectRevocableJobIds(getOriginalState()).filter(
    (jobId) => !jobChanged.match(action) || action.payload.jobId === jobId,
  );
  for (const jobId of jobIds) {
    dispatch(getJob.initiate(jobId, { subscribe: false, forceRefetch: true }));
  }
}

function isAccessRevocation(action) {
  if (getJob.matchFulfilled(action)) return isFormerAssignee(action.payload);
  return getJob.matchRejected(action) && action.payload?.code === "not_found";
}

function evictPrivateData(action, { dispatch, extra: { fileSharing } }) {
  const jobId = action.meta.arg.originalArgs;
  // Invalidation deletes an entry without subscribers; for any other, the refused refetch does.
  dispatch(api.util.invalidateTags(getPrivateDataTags(jobId)));
  dispatch(reportDraftRemoved(jobId));
  dispatch(jobUploadsRemoved(jobId));
  fileSharing.deleteCachedFiles();
}

function deleteCachedFiles(action, { extra: { filePicker, fileSharing } }) {
  filePicker.deleteCachedFiles();
  fileSharing.deleteCachedFiles();
}

/** Removes case details, files and drafts from the device once the user may no longer read them. */
export function addPrivateDataListeners(startListening) {
  startListening({ matcher: isAnyOf(jobChanged, catchUpRequested), effect: verifyAccess });
  startListening({ predicate: isAccessRevocation, effect: evictPrivateData });
  startListening({ matcher: isAnyOf(appStarted, isUserResetAction), effect: deleteCachedFiles });
}
