import sql from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { ENTITLEMENT_NAMES } from "./productCatalog.js";

/** The predicate that `userId`, a value or an SQL fragment, has `entitlement` at `now`. */
export function buildEntitlementSql({ userId, entitlement, now }) {
  // Unlike EXISTS, a scalar subquery never becomes a join that reads every user's periods.
  return sql`(
    SELECT count(*) > 0 FROM entitlement_periods AS period
    WHERE period.user_id = ${userId}
      AND period.entitlement = ${entitlement}
      AND period.expires_at > ${now}
  )`;
}

export async function hasEntitlement(database, { userId, entitlement, now }) {
  const { isEntitled } = await queryRow(
    database,
    sql`SELECT ${buildEntitlementSql({ userId, entitlement, now })} AS "isEntitled"`,
  );
  return isEntitled;
}

/** Returns each entitlement of `userId` with the period that ends last, expired or not. */
export async function getEntitlements(database, { userId, now }) {
  const periods = await queryRows(
    database,
    sql`
      SELECT DISTINCT ON (entitlement) entitlement, expires_at AS "expiresAt", source
      FROM entitlement_periods
      WHERE user_id = ${userId}
      ORDER BY entitlement, expires_at DESC`,
  );
  return Object.fromEntries(
    ENTITLEMENT_NAMES.map((name) => {
      const period = periods.find(({ entitlement }) => entitlement === name);
      return [name, toEntitlement(period, now)];
    }),
  );
}

function toEntitlement(period, now) {
  if (!period) return { active: false, expiresAt: null, source: null };
  return { active: period.expiresAt > now, expiresAt: period.expiresAt, source: period.source };
}
