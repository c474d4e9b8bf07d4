import {
  ABUSE_REASONS,
  ABUSE_TARGET_TYPES,
  ERROR_CODES,
  FIELD_ERROR_CODES,
} from "@/generated/enums";
import { englishTranslation } from "@/locales/en/translation";
import { i18n, resolveLanguage } from "@/locales/i18n";
import { turkishTranslation } from "@/locales/tr/translation";

/** Returns `[dottedKey, text]` for every string in `node`. */
function listEntries(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(translation) {
  return listEntries(translation)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(translation) {
  return Object.fromEntries(
    listEntries(translation).map(([key, text]) => [key, new Set(text.match(/\{\{\w+/g))]),
  );
}

test("both languages have the same keys", () => {
  expect(listKeys(turkishTranslation)).toEqual(listKeys(englishTranslation));
});

test("both languages use the same placeholders in each text", () => {
  expect(getPlaceholdersByKey(turkishTranslation)).toEqual(
    getPlaceholdersByKey(englishTranslation),
  );
});

test.each([
  ["errors.codes", ERROR_CODES],
  ["errors.fields", FIELD_ERROR_CODES],
  ["safety.report.reasons", ABUSE_REASONS],
  ["safety.report.titles", ABUSE_TARGET_TYPES],
])("%s has a text for every value of the API", (prefix, values) => {
  expect(values.filter((value) => !i18n.exists(`${prefix}.${value}`))).toEqual([]);
});

test.each([
  ["13:00", "13:00’e kadar"],
  ["16:00", "16:00’ya kadar"],
  ["20:00", "20:00’ye kadar"],
  ["00:00", "00:00’a kadar"],
  ["12:30", "12:30’a kadar"],
  ["09:50", "09:50’ye kadar"],
  ["10:47", "10:47’ye kadar"],
])("Turkish inflects the time %s as %p", (time, expected) => {
  expect(i18n.t("map.venue.until", { lng: "tr", time })).toBe(expected);
});

test.each([
  ["system", "tr", "tr"],
  ["system", "de", "en"],
  ["system", null, "en"],
  ["en", "tr", "en"],
  ["tr", "en", "tr"],
])("the preference %s on a device in %s gives %s", (preference, deviceLanguage, expected) => {
  expect(resolveLanguage(preference, deviceLanguage)).toBe(expected);
});
