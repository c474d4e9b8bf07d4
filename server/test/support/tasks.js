import { EventEmitter } from "node:events";
import { runOnce } from "graphile-worker";
import { SWEEPS, TASK_GROUPS } from "../../src/tasks/taskRegistry.js";
import { bindTasks, createWorkerLogger } from "../../src/tasks/taskRunner.js";
import { dependencies, pool } from "./testServer.js";

// The test server runs no task or sweep by itself.
const tasks = Object.assign({}, ...Object.values(TASK_GROUPS).map((group) => group.tasks));

/**
 * Runs each queued task once, including those that await a retry and those that they queue.
 * Rejects with the first task's error, unless `allowFailures` is set; then it returns the errors.
 */
export async function runPendingTasks({ allowFailures = false } = {}) {
  await pool.query(`
    SELECT FROM graphile_worker.reschedule_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at > now()), run_at => now())`);

  const errors = [];
  await runOnce({
    pgPool: pool,
    taskList: bindTasks(dependencies, tasks),
    logger: createWorkerLogger(dependencies.logger),
    events: new EventEmitter().on("job:error", ({ error }) => errors.push(error)),
    noHandleSignals: true,
    // Makes runOnce wait until every result is recorded.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  if (errors.length > 0 && !allowFailures) throw errors[0];
  return errors;
}

/** Runs every sweep once, at the test clock's time. */
export async function runSweeps() {
  for (const sweep of Object.values(SWEEPS)) await sweep(dependencies);
}
