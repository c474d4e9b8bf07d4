import { AppState } from "react-native";

import { deepLinkReceived } from "@/store/deepLinkSlice";
import { appBackgrounded, appForegrounded, appStarted } from "@/store/lifecycleActions";
import { selectIsAppVisible } from "@/store/visibilitySlice";

function subscribeToAppState(action, { dispatch, getState }) {
  AppState.addEventListener("change", (appState) => {
    // iOS also reports "active" after a system prompt or Control Centre, with no background.
    if (appState === "active" && !selectIsAppVisible(getState())) dispatch(appForegrounded());
    if (appState === "background") dispatch(appBackgrounded());
  });
}

async function subscribeToDeepLinks(action, { dispatch, extra: { deepLinks } }) {
  deepLinks.subscribe((url) => dispatch(deepLinkReceived(url)));
  const initialUrl = await deepLinks.getInitialUrl();
  if (initialUrl) dispatch(deepLinkReceived(initialUrl));
}

/** Turns the operating system's app state and link events into actions. */
export function addLifecycleListeners(startListening) {
  startListening({ actionCreator: appStarted, effect: subscribeToAppState });
  startListening({ actionCreator: appStarted, effect: subscribeToDeepLinks });
}
