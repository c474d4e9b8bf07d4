import { runInTransaction } from "../../db/transaction.js";
import { ApiError, createFieldError } from "../../http/apiError.js";
import { releaseJobsBetweenUsers } from "../jobs/jobReleaseService.js";
import { lockUsersExclusively } from "../users/userLocks.js";
import { upsertBlock } from "./blockQueries.js";

/** Stores the block, and ends the pending applications and assignments between the two users. */
export async function blockUser({ pool, clock }, { blockerId, blockedId }) {
  if (blockedId === blockerId) throw createFieldError("id", "invalid", "must be another user");

  await runInTransaction(pool, async (client) => {
    const now = clock.now();
    await lockUsersExclusively(client, [blockerId, blockedId]);
    const isStored = await upsertBlock(client, { blockerId, blockedId, now });
    if (!isStored) throw new ApiError("not_found");
    await releaseJobsBetweenUsers(client, { userId: blockerId, otherUserId: blockedId, now });
  });
}
