import { runInTransaction } from "../../db/transaction.js";
import { clearPushTokens, lockPushToken, setPushToken } from "./pushTokenQueries.js";

/** Moves `token` to `sessionId`, so that the device's previous user receives no more pushes. */
export function registerPushToken(pool, { sessionId, token, platform }) {
  return runInTransaction(pool, async (client) => {
    await lockPushToken(client, token);
    await clearPushTokens(client, [token]);
    await setPushToken(client, { sessionId, token, platform });
  });
}
