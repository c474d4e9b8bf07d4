import { object } from "yup";

import { SIGN_IN_CODE_INPUT_LIMITS } from "@/generated/fieldLimits";
import { buildTextSchema } from "@/utils/textSchema";
import { removeInvisibleCharacters } from "@/utils/turkishText";

export const SIGN_IN_CODE_LENGTH = 6;

const CODE_PATTERN = /(?<!\d)\d{3}[\s-]?\d{3}(?!\d)/;
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

/** A Turkish keyboard capitalises "i" as "İ", which `toLowerCase` turns into two code points. */
export function normalizeEmail(text) {
  return removeInvisibleCharacters(text).trim().replace(/İ/g, "i").toLowerCase();
}

function isEmailAddress(text = "") {
  return EMAIL_PATTERN.test(normalizeEmail(text));
}

export function buildEmailFormSchema(t) {
  return object({
    email: buildTextSchema(SIGN_IN_CODE_INPUT_LIMITS.email, t).test(
      "isEmailAddress",
      t("auth.signIn.emailInvalid"),
      isEmailAddress,
    ),
  });
}

/** Returns the digits of a typed or pasted code, such as "012 345" or "Your code: 012345". */
export function extractSignInCode(text) {
  const codeText = CODE_PATTERN.exec(text)?.[0] ?? text;
  return codeText.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
