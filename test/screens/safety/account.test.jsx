import { act, screen } from "@testing-library/react-native";

import AccountDeletionScreen from "@/app/safety/AccountDeletionScreen";
import { appForegrounded } from "@/store/lifecycleActions";
import { selectSessionStatus } from "@/store/sessionSlice";

import { throwProblem } from "../../fakeApi/responses";
import { buildMe } from "../../fixtures/users";
import { renderApp } from "../../support/renderApp";
import { renderScreen } from "../../support/renderScreen";

async function confirmDeletion(user) {
  await user.press(await screen.findByRole("button", { name: "Delete my account" }));
  await user.press(await screen.findByRole("button", { name: "Delete" }));
}

describe("account deletion", () => {
  test("says that memberships are cancelled in the store", async () => {
    await renderScreen(AccountDeletionScreen);

    expect(screen.getByText(/Cancel them in the App Store or Google Play/)).toBeOnTheScreen();
  });

  test("sends nothing if the confirmation is dismissed", async () => {
    const { user, fakeApi } = await renderScreen(AccountDeletionScreen);
    await user.press(screen.getByRole("button", { name: "Delete my account" }));

    await user.press(await screen.findByRole("button", { name: "Cancel" }));

    expect(fakeApi.getRequests("DELETE /me")).toEqual([]);
  });

  test("ends at Sign-in with a notice", async () => {
    const { user } = await renderApp({ url: "yerime://profile" });
    await user.press(await screen.findByRole("button", { name: "Delete account" }));

    await confirmDeletion(user);

    expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
  });

  test("keeps the session when it fails", async () => {
    const handlers = { "DELETE /me": () => throwProblem("internal_error") };
    const { user, store } = await renderScreen(AccountDeletionScreen, { handlers });

    await confirmDeletion(user);

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(selectSessionStatus(store.getState())).toBe("active");
  });
});

describe("a suspended account", () => {
  const renderSuspendedApp = () => renderApp({ state: { me: buildMe({ isSuspended: true }) } });

  test("gets an explanation in place of the tabs", async () => {
    await renderSuspendedApp();

    expect(
      await screen.findByRole("heading", { name: "Your account is suspended" }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("tab")).not.toBeOnTheScreen();
  });

  test("can still be deleted", async () => {
    const { user } = await renderSuspendedApp();
    await user.press(await screen.findByRole("button", { name: "Delete account" }));

    await confirmDeletion(user);

    expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
  });

  test("returns to the tabs once the suspension is lifted", async () => {
    const { store, fakeApi } = await renderSuspendedApp();
    await screen.findByRole("heading", { name: "Your account is suspended" });
    fakeApi.state.me = buildMe();

    await act(async () => store.dispatch(appForegrounded()));

    expect(await screen.findByRole("tab", { name: "Jobs" })).toBeOnTheScreen();
  });
});
