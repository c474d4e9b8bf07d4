import { AppState } from "react-native";

import { appBackgrounded, appForegrounded, appStarted } from "@/store/lifecycleActions";
import { selectIsAppVisible } from "@/store/visibilitySlice";

function subscribeToAppState(action, { dispatch, getState }) {
  AppState.addEventListener("change", (appState) => {
    // iOS also reports "active" after a system prompt or Control Centre, with no background.
    if (appState === "active" && !selectIsAppVisible(getState())) dispatch(appForegrounded());
    if (appState === "background") dispatch(appBackgrounded());
  });
}

/** Turns the operating system's app state events into actions. */
export function addLifecycleListeners(startListening) {
  startListening({ actionCreator: appStarted, effect: subscribeToAppState });
}
