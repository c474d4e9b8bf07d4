import sql from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";

const MAX_FAILED_ATTEMPTS = 5;

/** Stores a code, replacing the address's previous one. */
export async function upsertSignInCode(database, { emailHash, codeHash, expiresAt }) {
  await queryRows(
    database,
    sql`
      INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
      VALUES (${emailHash}, ${codeHash}, ${expiresAt})
      ON CONFLICT (email_hash) DO UPDATE
      SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, failed_attempt_count = 0`,
  );
}

/** Locks the address's code, so that attempts are counted one at a time. */
export function lockSignInCode(client, { emailHash, now }) {
  return queryRow(
    client,
    sql`
      SELECT code_hash AS "codeHash",
        expires_at > ${now} AND failed_attempt_count < ${MAX_FAILED_ATTEMPTS} AS "isUsable"
      FROM sign_in_codes
      WHERE email_hash = ${emailHash}
      FOR UPDATE`,
  );
}

export async function recordFailedAttempt(client, emailHash) {
  await queryRows(
    client,
    sql`
      UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1
      WHERE email_hash = ${emailHash}`,
  );
}

export async function deleteSignInCode(client, emailHash) {
  await queryRows(client, sql`DELETE FROM sign_in_codes WHERE email_hash = ${emailHash}`);
}

export async function deleteExpiredSignInCodes({ pool, clock }) {
  await queryRows(pool, sql`DELETE FROM sign_in_codes WHERE expires_at <= ${clock.now()}`);
}
