import { deleteExpiredRateLimits } from "../db/rateLimits.js";
import { deleteExpiredSessions } from "../modules/auth/sessionService.js";
import { deleteExpiredSignInCodes } from "../modules/auth/signInCodeQueries.js";
import { deleteFailedTasks } from "./taskMaintenance.js";

/**
 * Tasks and sweeps by name. Each group has its own runner, so an unresponsive external service
 * stalls only the group that calls it. A sweep is a task that is queued at a fixed interval.
 */
export const TASK_GROUPS = {
  internal: {
    tasks: {},
    sweeps: {
      deleteExpiredRateLimits,
      deleteExpiredSessions,
      deleteExpiredSignInCodes,
      deleteFailedTasks,
    },
  },
  mail: { tasks: {} },
  push: { tasks: {} },
  store: { tasks: {} },
};
