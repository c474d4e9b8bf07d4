import { startSweepScheduler } from "./sweepScheduler.js";
import { TASK_GROUPS } from "./taskRegistry.js";
import { startTaskRunner } from "./taskRunner.js";

/** Starts a runner for each task group and the sweep scheduler. */
export function startTasks(dependencies) {
  const groups = Object.values(TASK_GROUPS);
  const sweepNames = groups.flatMap(({ sweeps = {} }) => Object.keys(sweeps));
  const services = [
    ...groups.map(({ tasks, sweeps }) => startTaskRunner(dependencies, { ...tasks, ...sweeps })),
    startSweepScheduler(dependencies, sweepNames),
  ];

  return { stop: () => Promise.all(services.map((service) => service.stop())) };
}
