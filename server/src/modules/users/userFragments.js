import { raw } from "sql-template-tag";

// `alias` is an identifier written in the calling code, never request data.

function buildSummaryFields(alias) {
  return `
    'id', ${alias}.id,
    'fullName', ${alias}.full_name,
    'barCity', ${alias}.bar_city,
    'isSecondBar', ${alias}.is_second_bar,
    'ratingAvg', round(${alias}.rating_sum::numeric / nullif(${alias}.rating_count, 0), 1),
    'ratingCount', ${alias}.rating_count,
    'isVerified', ${alias}.verified_at IS NOT NULL,
    'deleted', ${alias}.deleted_at IS NOT NULL`;
}

/** The `UserSummary` JSON of the `users` row `alias`; NULL if an outer join found no row. */
export function buildUserSummarySql(alias) {
  return raw(
    `CASE WHEN ${alias}.id IS NOT NULL THEN json_build_object(${buildSummaryFields(alias)}) END`,
  );
}

/** The `UserProfile` JSON of the `users` row `alias`; NULL if an outer join found no row. */
export function buildUserProfileSql(alias) {
  return raw(`CASE WHEN ${alias}.id IS NOT NULL THEN json_build_object(
    ${buildSummaryFields(alias)},
    'barRegistryNo', ${alias}.bar_registry_no,
    'homeCity', ${alias}.home_city,
    'givenJobCount', ${alias}.given_job_count,
    'takenJobCount', ${alias}.taken_job_count,
    'createdAt', ${alias}.created_at
  ) END`);
}
