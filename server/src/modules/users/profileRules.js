import { isValidIBAN } from "ibantools";
import { parsePhoneNumberFromString } from "libphonenumber-js";
import { createFieldError } from "../../http/apiError.js";
import { normalizeLine } from "../../utils/normalizeLine.js";
import { assertCity, hasSecondBar } from "../provinces/provinces.js";

/** Drops a typed "Av." or "Avukat", because the app adds the title wherever it shows a name. */
function normalizeFullName(text) {
  const name = text.replace(/^(av\. ?|av |avukat )/i, "");
  if (!/\p{L}/u.test(name)) throw createFieldError("fullName", "invalid", "must contain a letter");
  return name;
}

function normalizeRegistryNo(text) {
  const digits = text.replace(/[ .]/g, "");
  if (!/^\d+$/.test(digits)) throw createFieldError("barRegistryNo", "invalid", "must be digits");
  return digits;
}

function normalizePhone(text) {
  const phone = parsePhoneNumberFromString(text, { defaultCountry: "TR", extract: false });
  if (!phone?.isValid() || phone.ext) {
    throw createFieldError("phone", "invalid", "must be a phone number without an extension");
  }
  return phone.number;
}

// A self-employed lawyer's tax number is the 11-digit national identity number.
function normalizeTaxNumber(text) {
  const digits = text.replaceAll(" ", "");
  if (!/^\d{10,11}$/.test(digits)) {
    throw createFieldError("taxNumber", "invalid", "must have 10 or 11 digits");
  }
  return digits;
}

function normalizeIban(text) {
  const iban = text.replace(/[ -]/g, "").toUpperCase();
  if (!isValidIBAN(iban)) {
    throw createFieldError("iban", "invalid", "must be an IBAN with correct check digits");
  }
  return iban;
}

function normalizeOptional(value, normalize = (text) => text) {
  const text = normalizeLine(value ?? "");
  return text === "" ? null : normalize(text);
}

/**
 * Converts a `ProfileInput` to the stored form. A blank optional field becomes null.
 *
 * @throws {import("../../http/apiError.js").ApiError} `validation_failed` for the first bad field.
 */
export function normalizeProfile(input) {
  const { barCity, homeCity, isSecondBar = false } = input;
  assertCity("barCity", barCity);
  assertCity("homeCity", homeCity);
  if (isSecondBar && !hasSecondBar(barCity)) {
    throw createFieldError("isSecondBar", "invalid", `must be false for barCity "${barCity}"`);
  }

  return {
    fullName: normalizeFullName(normalizeLine(input.fullName)),
    barCity,
    isSecondBar,
    barRegistryNo: normalizeRegistryNo(normalizeLine(input.barRegistryNo)),
    homeCity,
    phone: normalizeOptional(input.phone, normalizePhone),
    officeAddress: normalizeOptional(input.officeAddress),
    taxOffice: normalizeOptional(input.taxOffice),
    taxNumber: normalizeOptional(input.taxNumber, normalizeTaxNumber),
    iban: normalizeOptional(input.iban, normalizeIban),
  };
}
