import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch } from "react-redux";

import EmailForm from "@/app/auth/EmailForm";
import WelcomeHero from "@/components/auth/WelcomeHero";
import AppText from "@/components/common/AppText";
import NavigationBarSurface from "@/components/common/NavigationBarSurface";
import OfflineBar from "@/components/common/OfflineBar";
import TextLink from "@/components/common/TextLink";
import { languageChanged } from "@/store/settingsSlice";

/** Keeps the field's error and the Send code button above the keyboard. */
const KEYBOARD_CLEARANCE = 128;

export default function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const otherLanguage = i18n.language === "tr" ? "en" : "tr";

  return (
    <View className="flex-1 bg-navigation-bar" style={{ paddingTop: insets.top }}>
      <OfflineBar message={t("auth.offline")} />
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <NavigationBarSurface className="grow">
          <TextLink
            role="button"
            label={t(`profile.settings.languages.${otherLanguage}`)}
            color="foregroundMuted"
            onPress={() => dispatch(languageChanged(otherLanguage))}
            className="mr-6 mt-1 self-end"
          />
          <WelcomeHero />
        </NavigationBarSurface>

        <View
          className="-mx-px rounded-t-[36px] border border-b-0 border-outline bg-surface px-6 pt-7"
          style={{ paddingBottom: insets.bottom + 4 }}
        >
          <EmailForm onCodeSent={(email) => navigation.navigate("SignInCode", { email })} />
          <AppText variant="caption" className="mt-4 text-center">
            {t("auth.signIn.consent")}
          </AppText>
          <View className="flex-row flex-wrap justify-center gap-x-5">
            {["terms", "privacy"].map((document) => (
              <TextLink
                key={document}
                label={t(`legal.${document}.title`)}
                color="foregroundMuted"
                isUnderlined
                onPress={() => navigation.navigate("LegalDocument", { document })}
              />
            ))}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
