import { getUserRoom } from "../../realtime/rooms.js";
import { enqueueTask } from "../../tasks/enqueueTask.js";
import { getJobState } from "./jobDetail.js";
import { listJobParticipantIds } from "./jobQueries.js";

const getJobRoom = (jobId) => `job:${jobId}`;

/** Emits `job:changed` after the transaction of `client` has committed. */
export function enqueueJobChange(client, jobId) {
  return enqueueTask(client, "broadcastJobChange", { jobId });
}

export async function broadcastJobChange({ pool, realtime }, { jobId }) {
  const userIds = await listJobParticipantIds(pool, jobId);
  const rooms = [getJobRoom(jobId), ...userIds.map(getUserRoom)];
  realtime.emitToRooms(rooms, "job:changed", { jobId });
}

/** Subscribes `socket` to the changes of a job that its user has on screen. */
async function watchJob({ pool, clock }, { socket, user, payload: { jobId } }) {
  await getJobState(pool, { jobId, userId: user.id, now: clock.now() });
  await socket.join(getJobRoom(jobId));
}

async function unwatchJob(_dependencies, { socket, payload: { jobId } }) {
  await socket.leave(getJobRoom(jobId));
}

export const JOB_SOCKET_HANDLERS = {
  "job:watch": { schemaName: "JobWatchPayload", handle: watchJob },
  "job:unwatch": { schemaName: "JobWatchPayload", handle: unwatchJob },
};
