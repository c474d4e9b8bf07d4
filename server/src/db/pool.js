import pg from "pg";

const CONNECTION_TIMEOUT_MS = 10_000;
// A connection keeps its prepared statements, so it is worth keeping.
const IDLE_TIMEOUT_MS = 300_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

// pg returns bigint and numeric as strings, and date as local midnight.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

/** Creates a pool that survives dropped connections: it opens new ones on the next query. */
export function createPool({ databaseUrl, databasePoolSize, databaseTimeoutSeconds = 0 }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // These detect a connection that is lost without being closed, as in a failover.
    query_timeout: databaseTimeoutSeconds * 1000,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // JIT compilation takes longer than any of these short queries. The default page cost assumes
    // spinning disks, and would scan every presence to count those of one viewport.
    options: "-c jit=off -c random_page_cost=1.1",
    types,
  });

  // An `error` event without a listener would end the process.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ err: error }, "Database connection lost"));
  });
  pool.on("error", () => logger.debug("Idle database connection removed from the pool"));

  return pool;
}

/**
 * Creates a pool and verifies that it can connect.
 *
 * @throws {Error} Naming the database's address, without its password. `cause` is pg's error.
 */
export async function connectPool(config, logger) {
  const pool = createPool(config, logger);
  try {
    await pool.query("SELECT 1");
    return pool;
  } catch (cause) {
    await pool.end();
    const { host, port, database } = new pg.Client(config.databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}:${port}/${database}: ${cause.message || cause.code}. ` +
        "Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.",
      { cause },
    );
  }
}
