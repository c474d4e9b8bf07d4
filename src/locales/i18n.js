import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { englishTranslation } from "@/locales/en/translation";
import { addDativeSuffix } from "@/locales/tr/timeSuffix";
import { turkishTranslation } from "@/locales/tr/translation";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: englishTranslation }, tr: { translation: turkishTranslation } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show its entities.
  interpolation: { escapeValue: false },
});
i18n.services.formatter.add("dative", addDativeSuffix);

/**
 * @param {"system" | "tr" | "en"} preference
 * @param {string | null} deviceLanguage An ISO 639 code.
 * @returns {"tr" | "en"}
 */
export function resolveLanguage(preference, deviceLanguage) {
  if (preference !== "system") return preference;
  return deviceLanguage === "tr" ? "tr" : "en";
}
