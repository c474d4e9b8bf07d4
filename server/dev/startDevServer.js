import pretty from "pino-pretty";
import { loadConfig } from "../src/config.js";
import { createServer } from "../src/createServer.js";
import { migrateDatabase } from "../src/db/migrate.js";
import { connectPool } from "../src/db/pool.js";
import { createLogger } from "../src/logger.js";
import { createAdjustableClock } from "./adjustableClock.js";
import { createDatabase } from "./databaseAdministration.js";
import { renewDemoPresences } from "./demo/demoVenues.js";
import { seedDemoData } from "./demo/seedDemoData.js";
import { createDevelopmentRouter } from "./developmentRoutes.js";
import { DEVELOPMENT_SETTINGS } from "./developmentSettings.js";
import { createFakeMailer } from "./fakeMailer.js";
import { createFakePushGateway } from "./fakePushGateway.js";
import { createFakeReceiptValidators } from "./fakeReceiptValidators.js";
import { createPreviewCors } from "./previewCors.js";

const INVALID_CATALOG_NAME = "3D000";

async function connectOrCreateDatabase(config, logger) {
  try {
    return await connectPool(config, logger);
  } catch (error) {
    if (error.cause?.code !== INVALID_CATALOG_NAME) throw error;
    await createDatabase(config.databaseUrl);
    return connectPool(config, logger);
  }
}

function createMiddleware(dependencies) {
  return [createPreviewCors(), createDevelopmentRouter(dependencies)];
}

/**
 * Starts the server and its tasks with fake mail, push and stores, on a database that it creates
 * and migrates if necessary.
 *
 * @param {{ environment?: object, shouldSeed?: boolean, onMail?: (message) => void }} options
 */
export async function startDevServer({ environment, shouldSeed, onMail }) {
  const config = loadConfig({
    environment,
    defaults: { ...DEVELOPMENT_SETTINGS, LOG_LEVEL: "warn" },
  });
  const logger = createLogger(config, pretty({ sync: true, ignore: "pid,hostname" }));
  const pool = await connectOrCreateDatabase(config, logger);
  await migrateDatabase(pool, logger);

  const dependencies = {
    config,
    logger,
    pool,
    clock: createAdjustableClock(),
    mailer: createFakeMailer({ onMessage: onMail }),
    pushGateway: createFakePushGateway(),
    receiptValidators: createFakeReceiptValidators(),
  };
  const server = createServer(dependencies, { createMiddleware });
  if (shouldSeed) {
    await seedDemoData(server.dependencies);
    await renewDemoPresences(server.dependencies);
  }

  const url = await server.listen();
  server.startTasks();
  return { url, dependencies: server.dependencies, close: server.close };
}
