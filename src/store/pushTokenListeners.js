import { appForegrounded, appStarted } from "@/store/lifecycleActions";
import { notificationsApi } from "@/store/notificationsApi";
import { hasOnlineTokenChanged, selectOnlineToken } from "@/store/onlineToken";
import { logger } from "@/utils/logger";

const { updatePushToken } = notificationsApi.endpoints;

/**
 * Uploads the device's push token once per launch and session. A failed attempt is repeated on the
 * next reconnect or foreground.
 */
export function addPushTokenListeners(startListening) {
  let lastUpload = {};

  async function uploadPushToken(token, { dispatch, getState, extra: { push } }) {
    const sessionToken = selectOnlineToken(getState());
    const isUploaded = lastUpload.token === token && lastUpload.sessionToken === sessionToken;
    if (!sessionToken || isUploaded) return;

    lastUpload = { token, sessionToken };
    const body = { token, platform: push.platform };
    const { error } = await dispatch(updatePushToken.initiate(body, { track: false }));
    if (error) lastUpload = {};
  }

  async function registerDevice(action, listenerApi) {
    if (!selectOnlineToken(listenerApi.getState())) return;

    try {
      await uploadPushToken(await listenerApi.extra.push.register(), listenerApi);
    } catch (error) {
      logger.warn("The system issued no push token:", error);
    }
  }

  function subscribeToTokenChanges(action, listenerApi) {
    listenerApi.extra.push.onTokenChange((token) => uploadPushToken(token, listenerApi));
  }

  startListening({ actionCreator: appStarted, effect: subscribeToTokenChanges });
  startListening({ predicate: hasOnlineTokenChanged, effect: registerDevice });
  startListening({ actionCreator: appForegrounded, effect: registerDevice });
}
