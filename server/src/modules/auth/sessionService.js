import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { ApiError } from "../../http/apiError.js";
import { deleteSessionsUnusedSince, findSession, updateSessionLastUse } from "./sessionQueries.js";

const IDLE_TIMEOUT_MS = 90 * millisecondsInDay;
// Recording every use would add a write to every request.
const LAST_USE_RESOLUTION_MS = millisecondsInHour;

/**
 * Returns the user that `token` signs in. Nothing is cached, so a revocation applies at once.
 *
 * @returns {Promise<{ id: string, sessionId: string, language: "tr" | "en" }>}
 * @throws {ApiError} `unauthorized`, `account_suspended` or `profile_required`.
 */
export async function authenticateSession(
  { pool, clock },
  token,
  { allowSuspended = false, allowWithoutProfile = false } = {},
) {
  const session = typeof token === "string" ? await findSession(pool, token) : undefined;
  if (!session) throw new ApiError("unauthorized");

  const now = clock.now();
  const idleMs = now - session.lastUsedAt;
  if (idleMs >= IDLE_TIMEOUT_MS) throw new ApiError("unauthorized");
  if (session.isSuspended && !allowSuspended) throw new ApiError("account_suspended");
  if (!session.hasProfile && !allowWithoutProfile) throw new ApiError("profile_required");

  if (idleMs >= LAST_USE_RESOLUTION_MS) await updateSessionLastUse(pool, session.id, now);
  return { id: session.userId, sessionId: session.id, language: session.language };
}

export async function deleteExpiredSessions({ pool, clock, realtime }) {
  const cutoff = new Date(clock.now() - IDLE_TIMEOUT_MS);
  realtime.disconnectSessions(await deleteSessionsUnusedSince(pool, cutoff));
}
