import { addEventListener, configure } from "@react-native-community/netinfo";

// NetInfo's own reachability check calls a Google address. The store probes the API instead.
configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected)` now and on each change. An unknown state counts as connected. */
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
