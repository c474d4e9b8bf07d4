const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs an entry point's `main`. A failure prints its message alone and exits with status 1. */
export async function runEntryPoint(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}

/** Drains `server` and exits on the first SIGTERM or SIGINT. */
export function closeOnSignal(server) {
  const { pool, logger } = server.dependencies;
  let isClosing = false;

  async function handleSignal(signal) {
    // Ctrl-C under npm arrives twice: from the terminal and from npm.
    if (isClosing) return;
    isClosing = true;

    logger.info({ signal }, "Shutting down");
    setTimeout(() => {
      logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "Shutdown timed out");
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);

    await server.close();
    await pool.end();
    process.exit(0);
  }

  process.on("SIGTERM", handleSignal);
  process.on("SIGINT", handleSignal);
}
