import { randomInt } from "node:crypto";
import { createFieldError } from "../../http/apiError.js";

export const CODE_LIFETIME_MINUTES = 10;

// ASCII only, so that a Turkish keyboard's "ı" is reported instead of mailed to another address.
const EMAIL_PATTERN = /^[\w%&'+=-]+(\.[\w%&'+=-]+)*@([a-z0-9-]+\.)+[a-z][a-z0-9-]+$/;

export function generateCode() {
  return String(randomInt(1_000_000)).padStart(6, "0");
}

/** Returns `input` trimmed and in lower case, or throws `validation_failed`. */
export function normalizeEmail(input) {
  // Text pasted from Contacts can have invisible formatting characters.
  const visibleText = input.replace(/\p{Cf}/gu, "").trim();
  // A Turkish keyboard capitalises "i" as "İ", which toLowerCase turns into two code points.
  const email = visibleText.replaceAll("İ", "i").toLowerCase();
  if (!EMAIL_PATTERN.test(email)) {
    throw createFieldError("email", "invalid", "must be one ASCII e-mail address");
  }
  return email;
}

/** Returns the six digits of `input`, or throws `validation_failed`. */
export function normalizeCode(input) {
  const code = input.replace(/[\s-]/g, "");
  if (!/^\d{6}$/.test(code)) throw createFieldError("code", "invalid", "must have 6 digits");
  return code;
}
