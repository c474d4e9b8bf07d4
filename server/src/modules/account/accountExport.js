import { queryRows } from "../../db/query.js";
import { consumeUserLimit } from "../safety/userLimits.js";
import { getOwnProfile } from "../users/userQueries.js";
import { buildExportStatements } from "./exportStatements.js";

/** Returns what is stored about `userId`, without file contents or anything private to others. */
export async function exportAccount(dependencies, { userId, language }) {
  const { pool, clock } = dependencies;
  await consumeUserLimit(dependencies, { userId, action: "export" });

  const profile = { ...(await getOwnProfile(pool, userId)), language };
  const accountData = { exportedAt: clock.now(), profile };
  for (const [section, statement] of Object.entries(buildExportStatements(userId))) {
    accountData[section] = await queryRows(pool, statement);
  }
  return accountData;
}
