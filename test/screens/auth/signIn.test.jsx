import { fireEvent, screen } from "@testing-library/react-native";

import { SIGN_IN_CODE } from "../../fakeApi/accountHandlers";
import { throwProblem } from "../../fakeApi/responses";
import { buildNewUser } from "../../fixtures/users";
import { TEST_NOW } from "../../support/createTestServices";
import { renderApp } from "../../support/renderApp";

async function requestCode(user, email = "selin@example.com") {
  fireEvent.changeText(await screen.findByLabelText("E-mail"), email);
  await user.press(screen.getByRole("button", { name: "Send code" }));
}

async function openCodeScreen(options) {
  const app = await renderApp({ isSignedIn: false, ...options });
  await requestCode(app.user);
  return { ...app, codeInput: await screen.findByLabelText("Sign-in code") };
}

async function requestNewCode() {
  const app = await openCodeScreen();
  app.services.clock.setTime(TEST_NOW.getTime() + 60_000);
  await app.user.press(await screen.findByRole("button", { name: "Send a new code" }));
  return app;
}

describe("Sign-in", () => {
  test("sends the address trimmed and in lower case", async () => {
    const { user, fakeApi } = await renderApp({ isSignedIn: false });

    await requestCode(user, "  INFO@Example.com ");

    expect(await screen.findByText("info@example.com")).toBeOnTheScreen();
    expect(fakeApi.getRequests("POST /auth/code")[0].body).toEqual({ email: "info@example.com" });
  });

  test("refuses a malformed address without a request", async () => {
    const { user, fakeApi } = await renderApp({ isSignedIn: false });

    await requestCode(user, "selin@example");

    expect(await screen.findByRole("alert", { name: /Enter an e-mail address/ })).toBeOnTheScreen();
    expect(fakeApi.getRequests("POST /auth/code")).toEqual([]);
  });

  test("says when to try again after a rate limit", async () => {
    const handlers = {
      "POST /auth/code": () => throwProblem("rate_limited", { retryAfterSeconds: 1500 }),
    };
    const { user } = await renderApp({ isSignedIn: false, handlers });

    await requestCode(user);

    expect(await screen.findByText(/Try again in 25 minutes/)).toBeOnTheScreen();
  });

  test("needs a connection and keeps the address", async () => {
    const { user } = await renderApp({ isSignedIn: false, isOnline: false });

    await requestCode(user);

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("selin@example.com");
  });

  test("is in Turkish on a Turkish device", async () => {
    await renderApp({ isSignedIn: false, services: { locale: { getLanguageCode: () => "tr" } } });

    expect(await screen.findByRole("button", { name: "Kod gönder" })).toBeOnTheScreen();
  });

  test("switches the language before signing in", async () => {
    const { user } = await renderApp({ isSignedIn: false });

    await user.press(await screen.findByRole("button", { name: "Türkçe" }));

    expect(await screen.findByRole("button", { name: "Kod gönder" })).toBeOnTheScreen();
  });

  test.each(["Terms of use", "Privacy notice"])("opens the %s", async (title) => {
    const { user } = await renderApp({ isSignedIn: false });

    await user.press(await screen.findByRole("link", { name: title }));

    expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
  });
});

describe("Sign-in code", () => {
  test("signs a user in with a pasted code that has a space and a leading zero", async () => {
    const { codeInput } = await openCodeScreen();

    fireEvent.changeText(codeInput, "012 345");

    expect(await screen.findByRole("tab", { name: "Jobs" })).toBeSelected();
  });

  test("leads a first-time user to Profile Setup", async () => {
    const { codeInput } = await openCodeScreen({ state: { me: buildNewUser() } });

    fireEvent.changeText(codeInput, SIGN_IN_CODE);

    expect(await screen.findByRole("heading", { name: "Your profile" })).toBeOnTheScreen();
  });

  test("clears a wrong code and says why", async () => {
    const { codeInput } = await openCodeScreen();

    fireEvent.changeText(codeInput, "999999");

    expect(await screen.findByRole("alert", { name: /wrong or has expired/ })).toBeOnTheScreen();
    expect(codeInput).toHaveDisplayValue("");
  });

  test("keeps the code when the server fails", async () => {
    const handlers = { "POST /auth/verify": () => throwProblem("internal_error") };
    const { codeInput } = await openCodeScreen({ handlers });

    fireEvent.changeText(codeInput, SIGN_IN_CODE);

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(codeInput).toHaveDisplayValue(SIGN_IN_CODE);
  });

  test("spends no attempt on an incomplete code", async () => {
    const { user, codeInput, fakeApi } = await openCodeScreen();
    fireEvent.changeText(codeInput, "0123");

    await user.press(screen.getByRole("button", { name: "Continue" }));

    expect(screen.getByRole("alert", { name: "Enter all six digits." })).toBeOnTheScreen();
    expect(fakeApi.getRequests("POST /auth/verify")).toEqual([]);
  });

  test("offers no new code during the first minute", async () => {
    const { services } = await openCodeScreen();

    services.clock.setTime(TEST_NOW.getTime() + 59_000);

    expect(await screen.findByText("You can ask for a new code in 1 s")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Send a new code" })).not.toBeOnTheScreen();
  });

  test("sends a new code after a minute", async () => {
    const { fakeApi } = await requestNewCode();

    expect(await screen.findByText("We sent a new code")).toBeOnTheScreen();
    expect(fakeApi.getRequests("POST /auth/code")).toHaveLength(2);
  });

  test("restarts the countdown after a new code", async () => {
    await requestNewCode();

    expect(await screen.findByText("You can ask for a new code in 60 s")).toBeOnTheScreen();
  });
});
