import { screen, waitFor } from "@testing-library/react-native";

import LegalDocumentScreen from "@/app/legal/LegalDocumentScreen";
import SettingsScreen from "@/app/settings/SettingsScreen";
import { palettes } from "@/styles/palette";

import { throwProblem } from "../../fakeApi/responses";
import { renderApp } from "../../support/renderApp";
import { renderScreen } from "../../support/renderScreen";

async function chooseSetting(user, settingName, optionName) {
  await user.press(await screen.findByRole("button", { name: settingName }));
  await user.press(await screen.findByRole("radio", { name: optionName }));
}

describe("Settings", () => {
  test("keeps the chosen language after a restart", async () => {
    const { user, restartApp } = await renderApp({ url: "yerime://settings" });
    await chooseSetting(user, /^Language/, "Türkçe");

    await restartApp();

    expect(await screen.findByRole("heading", { name: "Ayarlar" })).toBeOnTheScreen();
  });

  test("tells the server the new language, for mail and pushes", async () => {
    const { user, fakeApi } = await renderApp({ url: "yerime://settings" });

    await chooseSetting(user, /^Language/, "Türkçe");

    await waitFor(() =>
      expect(fakeApi.getRequests("GET /me").at(-1).headers["Accept-Language"]).toBe("tr"),
    );
  });

  test("applies the dark theme at once", async () => {
    const { user } = await renderScreen(SettingsScreen);

    await chooseSetting(user, /^Theme/, "Dark");

    expect(await screen.findByText("Language")).toHaveStyle({ color: palettes.dark.foreground });
  });

  test("signs out of the other devices after a confirmation", async () => {
    const { user, fakeApi } = await renderScreen(SettingsScreen);
    await user.press(screen.getByRole("button", { name: "Sign out of other devices" }));

    await user.press(await screen.findByRole("button", { name: "Sign them out" }));

    expect(await screen.findByText("Signed out of other devices")).toBeOnTheScreen();
    expect(fakeApi.getRequests("DELETE /auth/other-sessions")).toHaveLength(1);
  });

  test("hands the data export to the share sheet as one JSON file", async () => {
    const { user, services, fakeApi } = await renderScreen(SettingsScreen);

    await user.press(screen.getByRole("button", { name: /^Export my data/ }));

    await waitFor(() => expect(services.fileSharing.shareFile).toHaveBeenCalledTimes(1));
    const [file] = services.fileSharing.shareFile.mock.lastCall;
    expect(file).toMatchObject({
      fileName: "yerime-2027-01-11.json",
      mimeType: "application/json",
    });
    expect(JSON.parse(file.content)).toEqual({ profile: fakeApi.state.me });
  });

  test("shares nothing when the export is refused", async () => {
    const handlers = {
      "GET /me/export": () => throwProblem("rate_limited", { retryAfterSeconds: 7200 }),
    };
    const { user, services } = await renderScreen(SettingsScreen, { handlers });

    await user.press(screen.getByRole("button", { name: /^Export my data/ }));

    expect(await screen.findByText(/Try again in 2 hours/)).toBeOnTheScreen();
    expect(services.fileSharing.shareFile).not.toHaveBeenCalled();
  });
});

describe.each(["terms", "privacy"])("the %s document", (document) => {
  test.each(["en", "tr"])("names the configured operator in %s", async (language) => {
    const services = { locale: { getLanguageCode: () => language } };

    await renderScreen(LegalDocumentScreen, { params: { document }, services });

    expect(screen.getByText(/Example Ltd\./)).toBeOnTheScreen();
    expect(screen.getAllByText(/support@example\.com/)).not.toHaveLength(0);
  });
});
