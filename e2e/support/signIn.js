/** Requests a code on Sign-in and returns the input of the code screen. */
export async function requestSignInCode(page, email) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  const codeInput = page.getByRole("textbox", { name: "Sign-in code" });
  await codeInput.waitFor();
  return codeInput;
}

/** Signs in through the screens, with the code that `server` mailed. */
export async function signInWithCode(page, server, email) {
  const codeInput = await requestSignInCode(page, email);
  const { code } = await server.get("/dev/sign-in-code");
  await codeInput.fill(code);
}
