import { add } from "date-fns/add";
import { clock, pool } from "./testServer.js";

/** Runs the operator's grant statement, for `duration` from the test clock's time. */
export async function grantEntitlement(user, entitlement, duration = { days: 30 }) {
  await pool.query(
    `INSERT INTO entitlement_grants (user_id, entitlement, expires_at)
    SELECT id, $1, $2 FROM users WHERE email = $3
    ON CONFLICT (user_id, entitlement) DO UPDATE SET expires_at = excluded.expires_at`,
    [entitlement, add(clock.now(), duration), user.email],
  );
}

export async function fetchEntitlements(user) {
  const response = await user.get("/me/entitlements").expect(200);
  return response.body;
}

export function followCities(user, cities, { alertsEnabled = true } = {}) {
  return user.put("/me/city-follows", { cities, alertsEnabled });
}
