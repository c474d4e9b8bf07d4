/** Creates a stand-in for the `notifications` service. Its prompt and its settings page both grant. */
export function createFakeNotifications({
  permissionStatus = "undetermined",
  onPermissionChange,
} = {}) {
  let status = permissionStatus;
  let tapHandler;
  let launchData;

  function setPermissionStatus(nextStatus) {
    status = nextStatus;
    onPermissionChange?.(status);
    return status;
  }

  return {
    getPermissionStatus: async () => status,
    requestPermission: async () => setPermissionStatus("granted"),
    openSettings: async () => setPermissionStatus("granted"),
    // The stand-in presents nothing, so there is nothing to filter or dismiss.
    setForegroundFilter() {},
    async dismissAll() {},
    onTap(handler) {
      tapHandler = handler;
      if (launchData) handler(launchData);
    },

    setPermissionStatus,
    /** Simulates a tap on a notification. Before the app has started, it is the launching tap. */
    tap(data) {
      if (tapHandler) tapHandler(data);
      else launchData = data;
    },
  };
}
