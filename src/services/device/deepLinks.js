import * as Linking from "expo-linking";

export const deepLinks = {
  /** Resolves to the URL that launched the app, or null. */
  getInitialUrl: () => Linking.getInitialURL(),
  /** Calls `listener(url)` for each link that reaches the running app. Returns the unsubscriber. */
  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
