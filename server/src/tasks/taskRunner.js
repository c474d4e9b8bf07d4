import { setTimeout as delay } from "node:timers/promises";
import { Logger, runTaskList } from "graphile-worker";

const CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;
const LOG_METHODS = { error: "error", warning: "warn", info: "debug", debug: "trace" };

const WORKER_SETTINGS = {
  // Without batching, a failure to record a task's result is an unhandled rejection.
  completeJobBatchDelay: 20,
  failJobBatchDelay: 0,
  // Each new task wakes every runner of every process. The delay keeps those that it is not for
  // from querying the queue once per task.
  localQueue: {
    size: 2 * CONCURRENCY,
    refetchDelay: { durationMs: 100, threshold: CONCURRENCY },
  },
};

/** Adapts `logger` for graphile-worker. Its metadata is dropped because it holds task payloads. */
export function createWorkerLogger(logger) {
  return new Logger(() => (level, message) => logger[LOG_METHODS[level]](message));
}

/** Converts `tasks` to a graphile-worker task list by binding each one to `dependencies`. */
export function bindTasks(dependencies, tasks) {
  return Object.fromEntries(
    Object.entries(tasks).map(([name, task]) => [name, (payload) => task(dependencies, payload)]),
  );
}

/** Runs queued `tasks` until `stop()`, which resolves when the running ones have finished. */
export function startTaskRunner(dependencies, tasks) {
  const { pool, logger } = dependencies;
  const options = {
    concurrency: CONCURRENCY,
    logger: createWorkerLogger(logger),
    noHandleSignals: true,
    preset: { worker: WORKER_SETTINGS },
  };
  let workerPool;
  let isStopped = false;

  // A worker pool exits when it cannot record a result, as during a database outage.
  async function superviseWorkerPool() {
    while (!isStopped) {
      workerPool = runTaskList(options, bindTasks(dependencies, tasks), pool);
      await workerPool.promise.catch((error) => logger.error({ err: error }, "Task runner exited"));
      workerPool = undefined;
      if (!isStopped) await delay(RESTART_DELAY_MS);
    }
  }
  const supervision = superviseWorkerPool();

  return {
    async stop() {
      isStopped = true;
      await Promise.allSettled([workerPool?.gracefulShutdown(), supervision]);
    },
  };
}
