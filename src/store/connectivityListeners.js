import {
  connectionCheckRequested,
  connectionLost,
  connectionRestored,
  selectIsOnline,
} from "@/store/connectivitySlice";
import { appStarted } from "@/store/lifecycleActions";

const PROBE_TIMEOUT_MS = 8000;
const PROBE_INTERVAL_MS = 3000;

async function isApiReachable(httpClient) {
  try {
    const { data } = await httpClient.get("/health", { timeout: PROBE_TIMEOUT_MS });
    // A captive portal also answers 200, with its own page.
    return data.status === "ok";
  } catch {
    return false;
  }
}

function subscribeToNetwork(action, { dispatch, getState, extra: { network } }) {
  network.subscribe((isConnected) => {
    if (isConnected) dispatch(connectionCheckRequested());
    else if (selectIsOnline(getState())) dispatch(connectionLost());
  });
}

/** Goes offline if one probe fails. Requests that fail together share that probe. */
async function verifyConnection(action, { dispatch, getState, extra, subscribe, unsubscribe }) {
  if (!selectIsOnline(getState())) return;

  unsubscribe();
  const isReachable = await isApiReachable(extra.httpClient);
  subscribe();
  if (!isReachable && selectIsOnline(getState())) dispatch(connectionLost());
}

/** Probes every `PROBE_INTERVAL_MS`, or sooner on request, until the API answers. */
async function waitForConnection(action, { dispatch, extra, condition, pause }) {
  const intervalId = setInterval(() => dispatch(connectionCheckRequested()), PROBE_INTERVAL_MS);
  try {
    do {
      await condition(connectionCheckRequested.match);
    } while (!(await pause(isApiReachable(extra.httpClient))));
  } finally {
    clearInterval(intervalId);
  }
  dispatch(connectionRestored());
}

export function addConnectivityListeners(startListening) {
  startListening({ actionCreator: appStarted, effect: subscribeToNetwork });
  startListening({ actionCreator: connectionCheckRequested, effect: verifyConnection });
  startListening({ actionCreator: connectionLost, effect: waitForConnection });
}
