import sql from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { ApiError } from "../../http/apiError.js";
import { buildVisibilitySql } from "../safety/visibility.js";
import { buildUserProfileSql } from "./userFragments.js";

/** Returns the `Me` of `userId`: the public profile and the private fields. */
export async function getOwnProfile(database, userId) {
  const { profile, ...privateFields } = await queryRow(
    database,
    sql`
      SELECT ${buildUserProfileSql("users")} AS profile, email, phone, iban,
        full_name IS NOT NULL AS "hasProfile", suspended_at IS NOT NULL AS "isSuspended",
        office_address AS "officeAddress", tax_office AS "taxOffice", tax_number AS "taxNumber"
      FROM users
      WHERE id = ${userId}`,
  );
  return { ...profile, ...privateFields };
}

/**
 * Returns the `UserDetail` of `userId`. A user whom the viewer has blocked is still returned, so
 * that the viewer can unblock them.
 *
 * @throws {ApiError} `not_found` if `viewerId` may not see `userId`.
 */
export async function getUserDetail(database, { viewerId, userId }) {
  const isBlocked = sql`EXISTS (
    SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${userId}
  )`;
  const row = await queryRow(
    database,
    sql`
      SELECT ${buildUserProfileSql("users")} AS profile, ${isBlocked} AS "isBlocked",
        (
          SELECT count(*) FROM jobs
          WHERE status = 'assigned'
            AND (owner_id, assignee_id) IN ((${viewerId}, ${userId}), (${userId}, ${viewerId}))
        ) AS "activeAssignmentCount"
      FROM users
      WHERE id = ${userId} AND full_name IS NOT NULL
        AND (${buildVisibilitySql(viewerId, "users")} OR ${isBlocked})`,
  );
  if (!row) throw new ApiError("not_found");

  const { profile, ...relationship } = row;
  return { ...profile, ...relationship };
}

/** Returns the user with `email`, creating one without a profile if necessary. */
export function upsertUser(database, { email, language, now }) {
  return queryRow(
    database,
    sql`
      INSERT INTO users (email, language, created_at) VALUES (${email}, ${language}, ${now})
      ON CONFLICT (email) DO UPDATE SET language = excluded.language
      RETURNING id`,
  );
}

/** @param {ReturnType<import("./profileRules.js").normalizeProfile>} profile */
export async function updateProfile(database, userId, profile) {
  await queryRows(
    database,
    sql`
      UPDATE users SET
        full_name = ${profile.fullName},
        bar_city = ${profile.barCity},
        is_second_bar = ${profile.isSecondBar},
        bar_registry_no = ${profile.barRegistryNo},
        home_city = ${profile.homeCity},
        phone = ${profile.phone},
        office_address = ${profile.officeAddress},
        tax_office = ${profile.taxOffice},
        tax_number = ${profile.taxNumber},
        iban = ${profile.iban}
      WHERE id = ${userId} AND deleted_at IS NULL`,
  );
}

export async function updateUserLanguage(database, userId, language) {
  await queryRows(database, sql`UPDATE users SET language = ${language} WHERE id = ${userId}`);
}
