import { enqueueTask } from "./enqueueTask.js";
import { unlockAbandonedTasks } from "./taskMaintenance.js";

/**
 * Queues each of `sweepNames` now and then every `config.sweepIntervalSeconds`, until `stop()`.
 * Every process does this: `jobKey` merges their requests and `queueName` prevents overlapping runs.
 */
export function startSweepScheduler(dependencies, sweepNames) {
  const { pool, config, logger } = dependencies;

  async function scheduleSweeps() {
    try {
      await unlockAbandonedTasks(dependencies);
      for (const name of sweepNames) {
        await enqueueTask(pool, name, {}, { jobKey: name, queueName: name, maxAttempts: 1 });
      }
    } catch (error) {
      logger.error({ err: error }, "Failed to schedule sweeps");
    }
  }

  let scheduling = scheduleSweeps();
  const timer = setInterval(() => {
    scheduling = scheduleSweeps();
  }, config.sweepIntervalSeconds * 1000);

  return {
    async stop() {
      clearInterval(timer);
      await scheduling;
    },
  };
}
