/** Creates a stand-in for the `alarms` service that keeps its notifications in memory. */
export function createFakeAlarms() {
  const notificationsById = new Map();

  function getScheduledAlarms() {
    return [...notificationsById.values()].sort((first, second) => first.fireAt - second.fireAt);
  }

  return {
    listAlarmIds: async () => [...notificationsById.keys()],
    async scheduleAlarm(notification) {
      notificationsById.set(notification.id, notification);
    },
    async cancelAlarm(id) {
      notificationsById.delete(id);
    },

    getScheduledAlarms,

    /** Removes and returns the notifications that the system would have delivered by `now`. */
    deliverDueAlarms(now) {
      const dueNotifications = getScheduledAlarms().filter(({ fireAt }) => fireAt <= now);
      for (const { id } of dueNotifications) notificationsById.delete(id);
      return dueNotifications;
    },
  };
}
