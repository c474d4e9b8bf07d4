import { signOut } from "@/store/sessionThunks";
import { selectTheme, themeChanged } from "@/store/settingsSlice";
import { usersApi } from "@/store/usersApi";

import { startTestStore } from "../../support/startTestStore";

test("the stored theme is applied to the system's views at launch", async () => {
  const { store, services, restartStore } = await startTestStore();
  store.dispatch(themeChanged("dark"));
  services.appearance.setTheme.mockClear();

  await restartStore();

  expect(services.appearance.setTheme.mock.calls).toEqual([["dark"]]);
});

test("signing out keeps the settings of the device", async () => {
  const { store } = await startTestStore();
  store.dispatch(themeChanged("dark"));

  await store.dispatch(signOut());

  expect(selectTheme(store.getState())).toBe("dark");
});

test("a request carries the app's language", async () => {
  const services = { locale: { getLanguageCode: () => "tr" } };
  const { store, fakeApi } = await startTestStore({ services });

  await store.dispatch(usersApi.endpoints.getMe.initiate());

  expect(fakeApi.getRequests("GET /me")[0].headers["Accept-Language"]).toBe("tr");
});
