import { api } from "@/store/api";
import { getPrivateDataTags } from "@/store/handoverApi";
import { getJobChangeTags } from "@/store/jobsApi";
import { jobChanged } from "@/store/realtimeActions";

function invalidateJob({ payload: { jobId } }, { dispatch }) {
  dispatch(api.util.invalidateTags([...getJobChangeTags(jobId), ...getPrivateDataTags(jobId)]));
}

/** Keeps the cached jobs current. */
export function addJobListeners(startListening) {
  startListening({ actionCreator: jobChanged, effect: invalidateJob });
}
