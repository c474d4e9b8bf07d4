import { isRejectedWithValue } from "@reduxjs/toolkit";

function isOfflineMutationFailure(action) {
  return (
    isRejectedWithValue(action) &&
    action.meta.arg?.type === "mutation" &&
    action.payload.code === "needs_connection"
  );
}

/**
 * Keeps a mutation that failed for lack of a connection from invalidating its tags, which would
 * delete cache entries that cannot be fetched again. RTK Query invalidates only for a rejection
 * that is marked as carrying the server's answer.
 */
export const offlineMutationMiddleware = () => (next) => (action) => {
  if (!isOfflineMutationFailure(action)) return next(action);
  return next({ ...action, meta: { ...action.meta, rejectedWithValue: false } });
};
