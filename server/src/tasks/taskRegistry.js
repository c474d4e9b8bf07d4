import { deleteExpiredRateLimits } from "../db/rateLimits.js";
import { deleteExpiredSessions } from "../modules/auth/sessionService.js";
import { deleteExpiredSignInCodes } from "../modules/auth/signInCodeQueries.js";
import { fanOutCityAlerts, pushCityAlert } from "../modules/cityAlerts/cityAlertTasks.js";
import { broadcastJobChange } from "../modules/jobs/jobRealtime.js";
import {
  completeOverdueJobs,
  sendCompletionWarnings,
  sendEveningReminders,
} from "../modules/jobs/jobSweeps.js";
import {
  enqueueDuePurchaseRechecks,
  recheckPurchase,
} from "../modules/memberships/purchaseTasks.js";
import { pushMessage } from "../modules/messages/messageTasks.js";
import {
  emitNotification,
  mailNotification,
  pushNotification,
} from "../modules/notifications/notificationTasks.js";
import { deleteExpiredPresences } from "../modules/presence/presenceQueries.js";
import { enforceSuspensions } from "../modules/safety/suspensionSweep.js";
import { deleteFailedTasks } from "./taskMaintenance.js";

/**
 * Tasks and sweeps by name. Each group has its own runner, so an unresponsive external service
 * stalls only the group that calls it. A sweep is a task that is queued at a fixed interval.
 */
export const TASK_GROUPS = {
  internal: {
    tasks: { broadcastJobChange, emitNotification },
    sweeps: {
      completeOverdueJobs,
      sendCompletionWarnings,
      sendEveningReminders,
      enqueueDuePurchaseRechecks,
      enforceSuspensions,
      deleteExpiredPresences,
      deleteExpiredRateLimits,
      deleteExpiredSessions,
      deleteExpiredSignInCodes,
      deleteFailedTasks,
    },
  },
  mail: { tasks: { mailNotification } },
  push: { tasks: { pushMessage, pushNotification, fanOutCityAlerts, pushCityAlert } },
  store: { tasks: { recheckPurchase } },
};

export const SWEEPS = Object.assign({}, ...Object.values(TASK_GROUPS).map(({ sweeps }) => sweeps));
