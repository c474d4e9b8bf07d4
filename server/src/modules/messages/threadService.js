import { runInTransaction } from "../../db/transaction.js";
import { ApiError, createFieldError } from "../../http/apiError.js";
import { hasEntitlement } from "../memberships/entitlementQueries.js";
import { consumeUserLimit } from "../safety/userLimits.js";
import { canSeeUser } from "../safety/visibility.js";
import {
  addThreadToList,
  areOwnerAndApplicant,
  findPresenceVenueName,
  findThreadId,
  insertThread,
} from "./threadCreationQueries.js";
import { getThread } from "./threadQueries.js";

async function createThread(dependencies, { userId, memberIds, jobId, venueName, now }) {
  await consumeUserLimit(dependencies, { userId, action: "createThread" });
  return runInTransaction(dependencies.pool, (client) =>
    insertThread(client, { memberIds, jobId, venueName, now }),
  );
}

async function createJobThread(dependencies, thread) {
  const { pool } = dependencies;
  if (!(await areOwnerAndApplicant(pool, thread))) throw new ApiError("forbidden");
  if (!(await canSeeUser(pool, thread.userId, thread.counterpartId))) {
    throw new ApiError("thread_read_only");
  }
  return createThread(dependencies, thread);
}

async function createMapThread(dependencies, thread) {
  const { pool } = dependencies;
  const { userId, counterpartId, now } = thread;
  if (!(await hasEntitlement(pool, { userId, entitlement: "mapContact", now }))) {
    throw new ApiError("entitlement_required", { entitlement: "mapContact" });
  }
  const venueName = await findPresenceVenueName(pool, {
    viewerId: userId,
    userId: counterpartId,
    now,
  });
  if (!venueName) throw new ApiError("user_not_present");
  return createThread(dependencies, { ...thread, venueName });
}

/**
 * Returns the thread of `userId` and `counterpartId` about `jobId`, or their map thread without it.
 * The preconditions of each kind apply only to its creation, so a thread outlives them.
 */
export async function openThread(dependencies, { userId, counterpartId, jobId }) {
  if (counterpartId === userId) throw createFieldError("userId", "invalid", "must be another user");

  const { pool, clock } = dependencies;
  const now = clock.now();
  const thread = { userId, counterpartId, memberIds: [userId, counterpartId].sort(), jobId, now };
  const createMissingThread = jobId ? createJobThread : createMapThread;
  const threadId =
    (await findThreadId(pool, thread)) ?? (await createMissingThread(dependencies, thread));

  await addThreadToList(pool, { threadId, userId });
  return getThread(pool, { threadId, userId, now });
}
