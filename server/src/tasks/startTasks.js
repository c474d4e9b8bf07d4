import { startSweepScheduler } from "./sweepScheduler.js";
import { SWEEPS, TASK_GROUPS } from "./taskRegistry.js";
import { startTaskRunner } from "./taskRunner.js";

/** Starts a runner for each task group and the sweep scheduler. */
export function startTasks(dependencies) {
  const groups = Object.values(TASK_GROUPS);
  const services = [
    ...groups.map(({ tasks, sweeps }) => startTaskRunner(dependencies, { ...tasks, ...sweeps })),
    startSweepScheduler(dependencies, Object.keys(SWEEPS)),
  ];

  return { stop: () => Promise.all(services.map((service) => service.stop())) };
}
