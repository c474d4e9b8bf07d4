import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import DefaultReminderRow from "@/app/calendar/DefaultReminderRow";
import Card from "@/components/common/Card";
import ChoiceRow from "@/components/settings/ChoiceRow";
import { languageChanged, selectLanguage, selectTheme, themeChanged } from "@/store/settingsSlice";

const LANGUAGES = ["system", "tr", "en"];
const THEMES = ["system", "light", "dark"];

export default function PreferencesCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  const theme = useSelector(selectTheme);

  return (
    <Card variant="list">
      <ChoiceRow
        icon="language-outline"
        title={t("profile.settings.language")}
        options={LANGUAGES.map((value) => ({
          value,
          label: t(`profile.settings.languages.${value}`),
        }))}
        value={language}
        onChange={(value) => dispatch(languageChanged(value))}
      />
      <ChoiceRow
        icon="contrast-outline"
        title={t("profile.settings.theme")}
        options={THEMES.map((value) => ({ value, label: t(`profile.settings.themes.${value}`) }))}
        value={theme}
        onChange={(value) => dispatch(themeChanged(value))}
      />
      <DefaultReminderRow />
    </Card>
  );
}
