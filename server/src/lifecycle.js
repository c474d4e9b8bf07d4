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

/** Resolves on SIGTERM or SIGINT. The process then has `SHUTDOWN_TIMEOUT_MS` to drain and exit. */
export async function waitForShutdownSignal(logger) {
  // The listeners stay, because Ctrl-C under npm arrives twice: from the terminal and from npm.
  const signal = await new Promise((resolve) => {
    process.on("SIGTERM", resolve);
    process.on("SIGINT", resolve);
  });

  logger.info({ signal }, "Shutting down");
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "Shutdown timed out");
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}
