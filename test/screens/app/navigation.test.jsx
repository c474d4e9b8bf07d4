import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";

import App from "@/app/App";
import { appForegrounded } from "@/store/lifecycleActions";
import { signIn } from "@/store/sessionThunks";

import { SIGN_IN_CODE } from "../../fakeApi/accountHandlers";
import { throwProblem } from "../../fakeApi/responses";
import { buildJob } from "../../fixtures/jobs";
import { buildUserProfile } from "../../fixtures/users";
import { buildVenue } from "../../fixtures/venues";
import { renderApp } from "../../support/renderApp";

const COLLEAGUE = buildUserProfile();
const COLLEAGUE_URL = `yerime://users/${COLLEAGUE.id}`;

const findColleagueHeading = () => screen.findByRole("heading", { name: "Av. Deniz Şahin" });
const openUrl = (services, url) => act(async () => services.deepLinks.openUrl(url));

describe("the tab bar", () => {
  test("switches to the pressed tab", async () => {
    const { user } = await renderApp();

    await user.press(await screen.findByRole("tab", { name: "Profile" }));

    expect(await screen.findByRole("heading", { name: "Av. Selin Er" })).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Profile" })).toBeSelected();
  });

  test("announces the number of unread messages", async () => {
    await renderApp({
      handlers: { "GET /me/unread-counts": () => ({ messages: 2, notifications: 0 }) },
    });

    expect(await screen.findByRole("tab", { name: "Messages, 2 unread" })).toBeOnTheScreen();
  });
});

describe("a deep link", () => {
  test("that launches the app opens above the tabs", async () => {
    const { user } = await renderApp({ url: COLLEAGUE_URL, state: { users: [COLLEAGUE] } });
    await findColleagueHeading();

    await user.press(screen.getByRole("button", { name: "Back" }));

    expect(await screen.findByRole("tab", { name: "Jobs" })).toBeSelected();
  });

  test("that launches a new Android activity opens in the running store", async () => {
    const { services, store } = await renderApp({ state: { users: [COLLEAGUE] } });
    await screen.unmountAsync();
    services.deepLinks.getInitialUrl = async () => COLLEAGUE_URL;

    await renderAsync(<App services={services} store={store} />);

    expect(await findColleagueHeading()).toBeOnTheScreen();
  });

  test("waits for sign-in", async () => {
    const { store } = await renderApp({
      isSignedIn: false,
      url: COLLEAGUE_URL,
      state: { users: [COLLEAGUE] },
    });
    await screen.findByRole("button", { name: "Send code" });

    await act(() => store.dispatch(signIn({ email: "selin@example.com", code: SIGN_IN_CODE })));

    expect(await findColleagueHeading()).toBeOnTheScreen();
  });

  test("to the screen that is already open does not open it twice", async () => {
    const { user, services } = await renderApp({
      url: COLLEAGUE_URL,
      state: { users: [COLLEAGUE] },
    });
    await findColleagueHeading();

    await openUrl(services, COLLEAGUE_URL);
    await user.press(screen.getByRole("button", { name: "Back" }));

    expect(await screen.findByRole("tab", { name: "Jobs" })).toBeOnTheScreen();
  });

  test("to a tab closes the screens above the tabs", async () => {
    const { services } = await renderApp({ url: COLLEAGUE_URL, state: { users: [COLLEAGUE] } });
    await findColleagueHeading();

    await openUrl(services, "yerime://profile");

    expect(await screen.findByRole("tab", { name: "Profile" })).toBeSelected();
  });

  test("to a venue selects it on the Map tab", async () => {
    const venue = buildVenue();

    await renderApp({ url: `yerime://map/${venue.id}`, state: { venues: [venue] } });

    expect(await screen.findByRole("heading", { name: venue.name })).toBeOnTheScreen();
  });
});

describe("the app", () => {
  test("shows the cached jobs under the offline bar after a cold start without a network", async () => {
    const job = buildJob();
    const { setOnline, restartApp } = await renderApp({ state: { jobs: [job] } });
    await screen.findByText(job.title);
    await setOnline(false);

    await restartApp();

    expect(await screen.findByText(job.title)).toBeOnTheScreen();
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });

  test("loads the profile when only the token survived a reinstall", async () => {
    const { services, restartApp } = await renderApp();
    services.storage.getItem = async () => null;

    await restartApp();

    expect(await screen.findByRole("tab", { name: "Jobs" })).toBeOnTheScreen();
  });

  test("returns from an edited form to Sign-in and says why when the session has expired", async () => {
    const { user, store, fakeApi } = await renderApp({ url: "yerime://profile" });
    await user.press(await screen.findByRole("button", { name: "Edit profile" }));
    fireEvent.changeText(await screen.findByLabelText("Full name"), "Selin Kaya");
    fakeApi.setHandler("GET /me", () => throwProblem("unauthorized"));

    await act(async () => store.dispatch(appForegrounded()));

    expect(await screen.findByText("Your session has ended. Sign in again.")).toBeOnTheScreen();
  });

  test("recovers from an error in a screen", async () => {
    const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
    const { user } = await renderApp({ url: "yerime://settings", services: { config: undefined } });

    await user.press(await screen.findByRole("button", { name: "Start again" }));

    expect(await screen.findByRole("tab", { name: "Jobs" })).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
