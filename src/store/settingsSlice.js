import { createSlice } from "@reduxjs/toolkit";

/** Preferences of the device. They outlive a sign-out. */
export const settingsSlice = createSlice({
  name: "settings",
  initialState: { language: "system", theme: "system" },
  reducers: {
    languageChanged(state, { payload: language }) {
      state.language = language;
    },
    themeChanged(state, { payload: theme }) {
      state.theme = theme;
    },
  },
  selectors: {
    selectLanguage: (state) => state.language,
    selectTheme: (state) => state.theme,
  },
});

export const { languageChanged, themeChanged } = settingsSlice.actions;
export const { selectLanguage, selectTheme } = settingsSlice.selectors;
