import { isAnyOf } from "@reduxjs/toolkit";

import { i18n, resolveLanguage } from "@/locales/i18n";
import { api } from "@/store/api";
import { appForegrounded, appStarted } from "@/store/lifecycleActions";
import { languageChanged, selectLanguage, selectTheme, themeChanged } from "@/store/settingsSlice";

function applyLanguage(action, { getState, extra: { locale } }) {
  const language = resolveLanguage(selectLanguage(getState()), locale.getLanguageCode());
  if (language !== i18n.language) i18n.changeLanguage(language);
}

function applyTheme(action, { getState, extra: { appearance } }) {
  appearance.setTheme(selectTheme(getState()));
}

/** The server takes the language of mail and pushes from the Accept-Language of any request. */
function reportLanguage(action, { dispatch }) {
  dispatch(api.util.invalidateTags(["Me"]));
}

export function addSettingsListeners(startListening) {
  // Android changes the device language without restarting the app.
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, languageChanged),
    effect: applyLanguage,
  });
  startListening({ actionCreator: languageChanged, effect: reportLanguage });
  startListening({ matcher: isAnyOf(appStarted, themeChanged), effect: applyTheme });
}
