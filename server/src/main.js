import { createSmtpMailer } from "./adapters/smtpMailer.js";
import { loadConfig } from "./config.js";
import { createServer } from "./createServer.js";
import { assertMigrated } from "./db/migrate.js";
import { connectPool } from "./db/pool.js";
import { closeOnSignal, runEntryPoint } from "./lifecycle.js";
import { createLogger } from "./logger.js";

await runEntryPoint(async () => {
  const config = loadConfig();
  const logger = createLogger(config);
  const pool = await connectPool(config, logger);
  await assertMigrated(pool);

  const server = createServer({
    config,
    logger,
    pool,
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(config),
  });
  const url = await server.listen();
  server.startTasks();
  closeOnSignal(server);
  logger.info({ url }, "Listening");
});
