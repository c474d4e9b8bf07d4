import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import ProfileEditScreen from "@/app/profile/ProfileEditScreen";
import ProfileSetupScreen from "@/app/profile/ProfileSetupScreen";
import { selectCurrentUser, selectSessionStatus } from "@/store/sessionSlice";

import { throwFieldError, throwProblem } from "../../fakeApi/responses";
import { buildMe, buildNewUser } from "../../fixtures/users";
import { selectOption } from "../../support/fieldActions";
import { renderScreen } from "../../support/renderScreen";

async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

describe("Profile Setup", () => {
  async function renderSetup() {
    const view = await renderScreen(ProfileSetupScreen, { state: { me: buildNewUser() } });
    await fillField("Full name", "İpek Ünal");
    await fillField("Bar registry number", "777");
    return view;
  }

  const getSubmitButton = () => screen.getByRole("button", { name: "Save and continue" });

  test("activates the session with the entered profile", async () => {
    const { user, store } = await renderSetup();
    await selectOption("Bar association", "İstanbul");
    await user.press(screen.getByRole("switch", { name: "No. 2 Bar" }));
    await selectOption("Home city", "Kocaeli");

    await user.press(getSubmitButton());

    await waitFor(() => expect(selectSessionStatus(store.getState())).toBe("active"));
    expect(selectCurrentUser(store.getState())).toMatchObject({
      fullName: "İpek Ünal",
      barCity: "İstanbul",
      isSecondBar: true,
      barRegistryNo: "777",
      homeCity: "Kocaeli",
    });
  });

  test("takes the home city from the bar until one is chosen", async () => {
    const { user, fakeApi } = await renderSetup();
    await selectOption("Bar association", "İzmir");

    await user.press(getSubmitButton());

    await waitFor(() => expect(fakeApi.state.me.homeCity).toBe("İzmir"));
  });

  test("offers no second bar for a province that has one bar", async () => {
    await renderSetup();

    await selectOption("Bar association", "Çorum");

    expect(screen.queryByRole("switch")).not.toBeOnTheScreen();
  });

  test("resets isSecondBar when the bar changes", async () => {
    const { user, fakeApi } = await renderSetup();
    await selectOption("Bar association", "Ankara");
    await user.press(screen.getByRole("switch", { name: "No. 2 Bar" }));

    await selectOption("Bar association", "Çorum");
    await user.press(getSubmitButton());

    await waitFor(() =>
      expect(fakeApi.state.me).toMatchObject({ barCity: "Çorum", isSecondBar: false }),
    );
  });

  test("marks every required field that is empty", async () => {
    const { user } = await renderScreen(ProfileSetupScreen, { state: { me: buildNewUser() } });

    await user.press(await screen.findByRole("button", { name: "Save and continue" }));

    expect(await screen.findAllByRole("alert")).toHaveLength(4);
  });

  test("offers Retry when the provinces cannot be loaded", async () => {
    const handlers = { "GET /provinces": () => throwProblem("internal_error") };
    const { user, fakeApi } = await renderScreen(ProfileSetupScreen, {
      state: { me: buildNewUser() },
      handlers,
    });
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    fakeApi.resetHandler("GET /provinces");

    await user.press(retryButton);

    expect(await screen.findByLabelText("Full name")).toBeOnTheScreen();
  });
});

describe("Edit profile", () => {
  const getSaveButton = () => screen.getByRole("button", { name: "Save" });

  test("saves the office details", async () => {
    const { user, fakeApi } = await renderScreen(ProfileEditScreen);
    await fillField("Tax office (optional)", "Kızılbey");

    await user.press(getSaveButton());

    await screen.findByText("Profile saved");
    expect(fakeApi.state.me).toMatchObject({ fullName: "Selin Er", taxOffice: "Kızılbey" });
  });

  test("closes after saving", async () => {
    const { user, getCurrentRoute } = await renderScreen(ProfileEditScreen);
    await fillField("Full name", "Selin Kaya");

    await user.press(getSaveButton());

    await waitFor(() => expect(getCurrentRoute().name).toBe("Tabs"));
  });

  test("refuses an IBAN with wrong check digits", async () => {
    const { user, fakeApi } = await renderScreen(ProfileEditScreen);
    await fillField("IBAN (optional)", "TR330006100519786457841327");

    await user.press(getSaveButton());

    expect(await screen.findByRole("alert", { name: /IBAN is not valid/ })).toBeOnTheScreen();
    expect(fakeApi.getRequests("PUT /me")).toEqual([]);
  });

  test("shows a field error from the server at its field", async () => {
    const { user } = await renderScreen(ProfileEditScreen, {
      handlers: { "PUT /me": () => throwFieldError("fullName") },
    });
    await fillField("Full name", "...");

    await user.press(getSaveButton());

    expect(await screen.findByHintText("This value is not valid.")).toHaveAccessibleName(
      "Full name",
    );
  });

  test("needs a connection and keeps the input", async () => {
    const { user, setOnline } = await renderScreen(ProfileEditScreen);
    await fillField("Full name", "Selin Kaya");
    await setOnline(false);

    await user.press(getSaveButton());

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
    expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Selin Kaya");
  });

  test("asks before discarding changes", async () => {
    const { user } = await renderScreen(ProfileEditScreen);
    await fillField("Full name", "Selin Kaya");

    await user.press(screen.getByRole("button", { name: "Close" }));

    expect(await screen.findByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
  });

  test("tells a verified user what removes the badge", async () => {
    await renderScreen(ProfileEditScreen, { state: { me: buildMe({ isVerified: true }) } });

    expect(await screen.findByText(/removes your verified badge/)).toBeOnTheScreen();
  });
});
