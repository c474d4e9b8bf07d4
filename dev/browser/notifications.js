import { createFakeNotifications } from "../fakes/fakeNotifications";

const PERMISSION_STORAGE_KEY = "notificationPermission";

/** Creates the preview's `notifications` service, whose permission survives a reload. */
export function createBrowserNotifications() {
  return createFakeNotifications({
    permissionStatus: localStorage.getItem(PERMISSION_STORAGE_KEY) ?? undefined,
    onPermissionChange: (status) => localStorage.setItem(PERMISSION_STORAGE_KEY, status),
  });
}
