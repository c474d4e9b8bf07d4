import { electronicFormatIBAN, friendlyFormatIBAN, isValidIBAN } from "ibantools";
import { parsePhoneNumberFromString } from "libphonenumber-js";
import { object, string } from "yup";

import { PROFILE_INPUT_LIMITS } from "@/generated/fieldLimits";
import { buildTextSchema } from "@/utils/textSchema";
import { removeInvisibleCharacters } from "@/utils/turkishText";

/** @typedef {import("@/generated/api").components["schemas"]} Schemas */

function compactText(text) {
  return removeInvisibleCharacters(text).replace(/\s/g, "");
}

function isPhoneNumber(text) {
  const phone = parsePhoneNumberFromString(text, { defaultCountry: "TR", extract: false });
  return Boolean(phone?.isValid()) && !phone.ext;
}

const FORMAT_PREDICATES = {
  barRegistryNo: (text) => /^\d[\d.]*$/.test(text),
  phone: isPhoneNumber,
  taxNumber: (text) => /^\d{10,11}$/.test(text),
  iban: (text) => isValidIBAN(electronicFormatIBAN(text)),
};

/** The server normalises the values; the form only rejects what the server would. */
export function buildProfileFormSchema(t) {
  const buildField = (name) => buildTextSchema(PROFILE_INPUT_LIMITS[name], t);
  const buildFormattedField = (name) =>
    buildField(name).test(
      "format",
      t(`profile.form.errors.${name}Invalid`),
      (text) => !text || FORMAT_PREDICATES[name](compactText(text)),
    );

  return object({
    fullName: buildField("fullName").required(t("profile.form.errors.fullNameRequired")),
    barCity: string().required(t("profile.form.errors.barCityRequired")),
    barRegistryNo: buildFormattedField("barRegistryNo").required(
      t("profile.form.errors.barRegistryNoRequired"),
    ),
    homeCity: string().required(t("profile.form.errors.homeCityRequired")),
    phone: buildFormattedField("phone"),
    officeAddress: buildField("officeAddress"),
    taxOffice: buildField("taxOffice"),
    taxNumber: buildFormattedField("taxNumber"),
    iban: buildFormattedField("iban"),
  });
}

/** Formats the E.164 number `phone` as "+90 532 000 00 01". */
export function formatPhoneNumber(phone) {
  return parsePhoneNumberFromString(phone).formatInternational();
}

/**
 * @param {Schemas["Me"]} user
 * @returns {Schemas["ProfileInput"]} An empty string stands for no value.
 */
export function getProfileFormValues(user) {
  return {
    fullName: user.fullName ?? "",
    barCity: user.barCity ?? "",
    isSecondBar: user.isSecondBar,
    barRegistryNo: user.barRegistryNo ?? "",
    homeCity: user.homeCity ?? "",
    phone: user.phone ? formatPhoneNumber(user.phone) : "",
    officeAddress: user.officeAddress ?? "",
    taxOffice: user.taxOffice ?? "",
    taxNumber: user.taxNumber ?? "",
    iban: friendlyFormatIBAN(user.iban) ?? "",
  };
}
