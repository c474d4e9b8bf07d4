import { DATABASE_SETTING_NAMES, loadConfig } from "../src/config.js";
import { migrateDatabase } from "../src/db/migrate.js";
import { connectPool } from "../src/db/pool.js";
import { runEntryPoint } from "../src/lifecycle.js";
import { createLogger } from "../src/logger.js";

await runEntryPoint(async () => {
  const config = loadConfig({ settingNames: DATABASE_SETTING_NAMES });
  const logger = createLogger(config);
  const pool = await connectPool(config, logger);

  const names = await migrateDatabase(pool, logger);
  await pool.end();
  console.log(names.length > 0 ? `Applied:\n${names.join("\n")}` : "No pending migrations.");
});
