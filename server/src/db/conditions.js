import sql, { join } from "sql-template-tag";

/** Joins `conditions` with AND. A falsy entry stands for a filter that is not set. */
export function joinConditions(conditions) {
  return join([sql`true`, ...conditions.filter(Boolean)], " AND ");
}
