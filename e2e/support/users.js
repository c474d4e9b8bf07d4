import { createApiClient } from "./apiClient.js";

const FULL_NAMES = ["Elif Aydın", "Deniz Şahin", "Mert Koç", "Selin Er", "Burak Öz"];

/**
 * Returns `createUser(options)`, which signs a user up on `server`. The user has the fields of
 * `GET /me`, `token` and the methods of an API client. Other options override the profile.
 */
export function createUserFactory(server) {
  let userCount = 0;

  return async function createUser({ email, hasProfile = true, ...profileOverrides } = {}) {
    const index = userCount++;
    const { token, user } = await server.post("/dev/sessions", {
      email: email ?? `user${index + 1}@example.com`,
    });
    const client = createApiClient(server.url, token);
    if (!hasProfile) return { ...user, token, ...client };

    const profile = await client.put("/me", {
      fullName: FULL_NAMES[index % FULL_NAMES.length],
      barCity: "Ankara",
      barRegistryNo: String(24_501 + index),
      homeCity: "Ankara",
      ...profileOverrides,
    });
    return { ...profile, token, ...client };
  };
}
