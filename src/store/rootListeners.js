import { addCacheListeners } from "@/store/cacheListeners";
import { addConnectivityListeners } from "@/store/connectivityListeners";
import { addLifecycleListeners } from "@/store/lifecycleListeners";
import { addSessionListeners } from "@/store/sessionListeners";
import { addSettingsListeners } from "@/store/settingsListeners";

/** Registers the side effects of every area. Listeners of one action run in this order. */
export function addRootListeners(startListening) {
  addSettingsListeners(startListening);
  addSessionListeners(startListening);
  addConnectivityListeners(startListening);
  addLifecycleListeners(startListening);
  addCacheListeners(startListening);
}
