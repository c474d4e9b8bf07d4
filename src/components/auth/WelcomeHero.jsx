import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Logo from "@/components/common/Logo";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

const WORDMARK_STYLE = { fontSize: 38, lineHeight: 46, letterSpacing: -1 };
const TAGLINE_STYLE = { fontSize: 17, lineHeight: 25 };

/** A short window omits the tagline, so that the whole sign-in form stays in view. */
export default function WelcomeHero() {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();

  return (
    <View className="grow px-7 pb-6">
      <View className="grow" />
      <View className="flex-row items-center gap-3.5">
        <Logo />
        <AppText weight="bold" role="heading" allowFontScaling={false} style={WORDMARK_STYLE}>
          {t("auth.appName")}
        </AppText>
      </View>
      <AppText variant="display" className={isShortWindow ? "mt-5" : "mt-9"}>
        {t("auth.welcome.headline")}
      </AppText>
      {isShortWindow ? null : (
        <AppText color="foregroundMuted" className="mt-3" style={TAGLINE_STYLE}>
          {t("auth.welcome.tagline")}
        </AppText>
      )}
      <View className="grow-[2]" />
    </View>
  );
}
