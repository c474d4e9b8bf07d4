/** @typedef {import("pg").Pool | import("pg").PoolClient} Database */
/** @typedef {import("sql-template-tag").Sql} Statement */

/**
 * @param {Database} database
 * @param {Statement} statement
 * @param {{ name?: string }} [options] `name` prepares the statement once per connection, so its
 *   text must be the same on every call.
 */
export async function queryRows(database, statement, { name } = {}) {
  const { rows } = await database.query({ name, text: statement.text, values: statement.values });
  return rows;
}

/** Like `queryRows`, but returns the first row, or undefined if there is none. */
export async function queryRow(database, statement, options) {
  const rows = await queryRows(database, statement, options);
  return rows[0];
}
