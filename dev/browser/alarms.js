import { showInfoToast } from "@/utils/toasts";

import { createFakeAlarms } from "../fakes/fakeAlarms";

const POLL_INTERVAL_MS = 1000;

/** Creates the preview's `alarms` service, which presents a due alarm as a toast. */
export function createBrowserAlarms(notifications) {
  const alarms = createFakeAlarms();

  async function presentDueAlarms() {
    const dueAlarms = alarms.deliverDueAlarms(new Date());
    if ((await notifications.getPermissionStatus()) !== "granted") return;

    for (const { title, body, url } of dueAlarms) {
      showInfoToast(title, { description: body, onPress: () => notifications.tap({ url }) });
    }
  }

  setInterval(presentDueAlarms, POLL_INTERVAL_MS);
  return alarms;
}
