import { insertSession } from "../../src/modules/auth/sessionQueries.js";
import { normalizeProfile } from "../../src/modules/users/profileRules.js";
import { updateProfile, upsertUser } from "../../src/modules/users/userQueries.js";
import { createApiClient } from "./apiClient.js";
import { clock, pool, serverUrl } from "./testServer.js";

let sequenceNumber = 0;

export function buildEmail() {
  sequenceNumber += 1;
  return `user${sequenceNumber}@example.com`;
}

export function buildProfileInput(overrides = {}) {
  sequenceNumber += 1;
  return {
    fullName: `Test User ${sequenceNumber}`,
    barCity: "Ankara",
    barRegistryNo: String(10_000 + sequenceNumber),
    homeCity: "Ankara",
    ...overrides,
  };
}

/** Signs `user` in on another device; returns the user with that session's client. */
export async function createSession(user) {
  const { id: sessionId, token } = await insertSession(pool, { userId: user.id, now: clock.now() });
  return { ...user, sessionId, token, ...createApiClient(serverUrl, token) };
}

/**
 * Creates a signed-in user: `id`, `email`, the profile fields, `sessionId`, `token`, and the
 * methods of `createApiClient`. Other options override fields of the `ProfileInput`.
 */
export async function createUser(options = {}) {
  const { email = buildEmail(), language = "en", hasProfile = true, ...overrides } = options;
  const { id } = await upsertUser(pool, { email, language, now: clock.now() });
  if (!hasProfile) return createSession({ id, email });

  const profile = normalizeProfile(buildProfileInput(overrides));
  await updateProfile(pool, id, profile);
  return createSession({ id, email, ...profile });
}

export function createUsers(count) {
  return Promise.all(Array.from({ length: count }, () => createUser()));
}

export async function suspendUser(user) {
  await pool.query("UPDATE users SET suspended_at = $2 WHERE id = $1", [user.id, clock.now()]);
}
