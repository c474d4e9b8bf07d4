import { readFileSync } from "node:fs";
import pg from "pg";

export const OPERATIONS_MANUAL = readFileSync(
  new URL("../../../docs/operations.md", import.meta.url),
  "utf8",
);

/** Returns the first SQL block under `heading`, with its psql variables replaced by `variables`. */
export function readDocumentedSql(heading, variables = {}) {
  const [, section] = OPERATIONS_MANUAL.split(`# ${heading}\n`);
  const [, text] = /```sql\n(.*?)```/s.exec(section);
  return text.replace(/:'(\w+)'/g, (_match, name) => pg.escapeLiteral(variables[name]));
}
