import { renderAsync, screen, userEvent } from "@testing-library/react-native";

import App from "@/app/App";

import { startTestStore } from "./startTestStore";

/** Renders the whole app. `options` are those of `startTestStore`. */
export async function renderApp(options) {
  const testStore = await startTestStore(options);
  const mountApp = (store) => renderAsync(<App services={testStore.services} store={store} />);

  /** Ends the app and starts it cold on the same storage and fake API. Resolves to the new store. */
  async function restartApp() {
    await screen.unmountAsync();
    const store = await testStore.restartStore();
    await mountApp(store);
    return store;
  }

  await mountApp(testStore.store);
  return { ...testStore, user: userEvent.setup(), restartApp };
}
