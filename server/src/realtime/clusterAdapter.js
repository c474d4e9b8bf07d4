import { createAdapter } from "@socket.io/postgres-adapter";

// NOTIFY accepts 7999 bytes, one fewer than the adapter's default threshold.
const PAYLOAD_THRESHOLD_BYTES = 7900;

/**
 * Creates the adapter that carries socket events between processes over LISTEN and NOTIFY.
 * Events that other processes send while its connection is down are lost; `onReconnect` is called
 * when that gap ends.
 */
export function createClusterAdapter({ pool, logger }, { onReconnect }) {
  let attemptCount = 0;

  async function connectListener() {
    attemptCount += 1;
    const client = await pool.connect();
    // The adapter replaces a dropped client without releasing it, which would exhaust the pool.
    client.once("end", () => client.release(true));
    if (attemptCount > 1) onReconnect();
    return client;
  }

  return createAdapter(
    { connect: connectListener, query: (text, values) => pool.query(text, values) },
    {
      payloadThreshold: PAYLOAD_THRESHOLD_BYTES,
      errorHandler: (error) => logger.error({ err: error }, "Socket adapter query failed"),
    },
  );
}
