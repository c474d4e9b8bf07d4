import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Logo from "@/components/common/Logo";

const WORDMARK_STYLE = { fontSize: 38, lineHeight: 46, letterSpacing: -1 };
const TAGLINE_STYLE = { fontSize: 17, lineHeight: 25 };

export default function WelcomeHero() {
  const { t } = useTranslation();

  return (
    <View className="grow px-7 pb-8">
      <View className="min-h-2 grow" />
      <View className="flex-row items-center gap-3.5">
        <Logo />
        <AppText weight="bold" role="heading" allowFontScaling={false} style={WORDMARK_STYLE}>
          {t("auth.appName")}
        </AppText>
      </View>
      <AppText variant="display" className="mt-9">
        {t("auth.welcome.headline")}
      </AppText>
      <AppText color="foregroundMuted" className="mt-3" style={TAGLINE_STYLE}>
        {t("auth.welcome.tagline")}
      </AppText>
      <View className="grow-[2]" />
    </View>
  );
}
