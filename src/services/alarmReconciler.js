import { logger } from "@/utils/logger";

/**
 * @typedef {object} AlarmPlan
 * @property {import("@/utils/alarmSchedule").AlarmNotification[]} notifications
 * @property {(id: string) => boolean} [shouldKeep] Protects a notification that is not listed.
 */

/**
 * Returns `reconcileAlarms(getPlan)`, which makes the notifications of the `alarms` service match
 * the result of `getPlan()`. Calls run one at a time, and each reads its plan when it starts.
 *
 * @returns {(getPlan: () => AlarmPlan) => Promise<void>}
 */
export function createAlarmReconciler(alarms) {
  // Empty at launch, so every notification is scheduled again. After a force stop, Android has
  // dropped the app's alarms although expo-notifications still lists them.
  const scheduledContentById = new Map();
  let lastRun = Promise.resolve();

  async function scheduleIfChanged(notification, deviceIds) {
    const content = JSON.stringify(notification);
    const { id } = notification;
    if (deviceIds.includes(id) && scheduledContentById.get(id) === content) return;

    await alarms.scheduleAlarm(notification);
    scheduledContentById.set(id, content);
  }

  /** A failed operation does not stop the others, and the next run repeats it. */
  async function settleOperations(operations) {
    const failure = (await Promise.allSettled(operations)).find(
      ({ status }) => status === "rejected",
    );
    if (failure) logger.warn("Updating an alarm failed:", failure.reason);
  }

  async function applyPlan({ notifications, shouldKeep = () => false }) {
    const deviceIds = await alarms.listAlarmIds();
    const plannedIds = notifications.map(({ id }) => id);
    const obsoleteIds = deviceIds.filter((id) => !plannedIds.includes(id) && !shouldKeep(id));

    // Cancelling first keeps the count within the limit of iOS.
    await settleOperations(obsoleteIds.map((id) => alarms.cancelAlarm(id)));
    await settleOperations(
      notifications.map((notification) => scheduleIfChanged(notification, deviceIds)),
    );
  }

  return function reconcileAlarms(getPlan) {
    lastRun = lastRun
      .then(() => applyPlan(getPlan()))
      .catch((error) => logger.error("Reconciling alarms failed:", error));
    return lastRun;
  };
}
