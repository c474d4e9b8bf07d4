import * as Linking from "expo-linking";

export const deepLinks = {
  /** Resolves to the URL that launched the app, or null. */
  getInitialUrl: () => Linking.getInitialURL(),
  /** Calls `listener(url)` for each link that arrives while the app is running. */
  subscribe: (listener) => Linking.addEventListener("url", ({ url }) => listener(url)),
};
