import { hash } from "node:crypto";

/** @typedef {import("pg").Pool | import("pg").PoolClient} Database */
/** @typedef {import("sql-template-tag").Sql} Statement */

/**
 * Runs `statement` as a prepared statement, because planning costs as much as running most of them.
 * Each connection keeps one for each distinct text, so a list belongs in one array parameter.
 *
 * @param {Database} database
 * @param {Statement} statement
 * @param {{ prepare?: boolean }} [options] Set `prepare` to false if the best plan depends on the
 *   values.
 */
export async function queryRows(database, { text, values }, { prepare = true } = {}) {
  const name = prepare ? hash("sha1", text) : undefined;
  const { rows } = await database.query({ name, text, values });
  return rows;
}

/** Like `queryRows`, but returns the first row, or undefined if there is none. */
export async function queryRow(database, statement) {
  const rows = await queryRows(database, statement);
  return rows[0];
}
