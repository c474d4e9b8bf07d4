const DEADLOCK_DETECTED = "40P01";
const MAX_ATTEMPTS = 3;

async function attemptTransaction(pool, callback) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query("BEGIN");
    const result = await callback(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK").catch((cause) => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // Releasing with an error closes the connection instead of returning it to the pool.
    client.release(rollbackError);
  }
}

/**
 * Runs `callback` in a transaction and resolves with its result after the commit.
 * A transaction that PostgreSQL aborts to break a deadlock is run again, so `callback` must have
 * no effect outside the database.
 *
 * @template T
 * @param {import("pg").Pool} pool
 * @param {(client: import("pg").PoolClient) => Promise<T>} callback
 * @returns {Promise<T>}
 */
export async function runInTransaction(pool, callback) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await attemptTransaction(pool, callback);
    } catch (error) {
      if (error.code !== DEADLOCK_DETECTED || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
