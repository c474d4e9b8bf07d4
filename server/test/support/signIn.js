import { anonymous, mailer } from "./testServer.js";

/** Requests a sign-in code for `email` and returns the one that was mailed. */
export async function requestCode(email) {
  await anonymous.post("/auth/code", { email }).expect(204);
  return mailer.findSignInCode().code;
}

export function verifyCode(email, code) {
  return anonymous.post("/auth/verify", { email, code });
}

/** Signs in through the API; returns `{ token, user }`. */
export async function signIn(email) {
  const response = await verifyCode(email, await requestCode(email)).expect(200);
  return response.body;
}

export function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}
