import { createGorushGateway } from "./adapters/gorushGateway.js";
import { createReceiptValidators } from "./adapters/receiptValidators.js";
import { createSmtpMailer } from "./adapters/smtpMailer.js";
import { loadConfig } from "./config.js";
import { createServer } from "./createServer.js";
import { assertMigrated } from "./db/migrate.js";
import { connectPool } from "./db/pool.js";
import { runEntryPoint, waitForShutdownSignal } from "./lifecycle.js";
import { createLogger } from "./logger.js";

function createPushGateway({ pushGatewayUrl, pushIosTopic }, logger) {
  if (pushGatewayUrl) return createGorushGateway({ url: pushGatewayUrl, iosTopic: pushIosTopic });

  logger.warn("PUSH_GATEWAY_URL is not set, so pushes are discarded");
  return { send: async () => ({ invalidTokens: [], failedTokens: [] }) };
}

await runEntryPoint(async () => {
  const config = loadConfig();
  const logger = createLogger(config);
  const clock = { now: () => new Date() };
  const pool = await connectPool(config, logger);
  await assertMigrated(pool);

  const server = createServer({
    config,
    logger,
    pool,
    clock,
    mailer: createSmtpMailer(config),
    pushGateway: createPushGateway(config, logger),
    receiptValidators: createReceiptValidators(config, clock),
  });
  const url = await server.listen();
  server.startTasks();
  logger.info({ url }, "Listening");

  await waitForShutdownSignal(logger);
  await server.close();
});
