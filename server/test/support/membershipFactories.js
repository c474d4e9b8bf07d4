import { add } from "date-fns/add";
import { readDocumentedSql } from "./operationsManual.js";
import { clock, pool } from "./testServer.js";

/** Runs the operator's grant statement, for `duration` from the test clock's time. */
export async function grantEntitlement(user, entitlement, duration = { days: 30 }) {
  const expiresAt = add(clock.now(), duration).toISOString();
  const variables = { user_id: user.id, entitlement, expires_at: expiresAt };
  await pool.query(readDocumentedSql("Grant a membership", variables));
}

export async function fetchEntitlements(user) {
  const response = await user.get("/me/entitlements").expect(200);
  return response.body;
}

export function followCities(user, cities, { alertsEnabled = true } = {}) {
  return user.put("/me/city-follows", { cities, alertsEnabled });
}
