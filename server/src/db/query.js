import { hash } from "node:crypto";

/** @typedef {import("pg").Pool | import("pg").PoolClient} Database */
/** @typedef {import("sql-template-tag").Sql} Statement */

/**
 * @param {Database} database
 * @param {Statement} statement
 * @param {{ prepare?: boolean }} [options] `prepare` parses each distinct text once per connection
 *   and lets PostgreSQL reuse its plan. Use it only for a statement with few variants of its text.
 */
export async function queryRows(database, { text, values }, { prepare = false } = {}) {
  const name = prepare ? hash("sha1", text) : undefined;
  const { rows } = await database.query({ name, text, values });
  return rows;
}

/** Like `queryRows`, but returns the first row, or undefined if there is none. */
export async function queryRow(database, statement, options) {
  const rows = await queryRows(database, statement, options);
  return rows[0];
}
