import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Spinner from "@/components/common/Spinner";
import TextLink from "@/components/common/TextLink";

/** The renewal terms of `termMonths`, if something is on offer, and the links that stores require. */
export default function PaywallFootnote({
  termMonths,
  isRestoring,
  isBusy,
  onRestore,
  onOpenDocument,
}) {
  const { t } = useTranslation();

  return (
    <View className="-mb-2">
      {termMonths ? (
        <AppText variant="caption" className="text-center">
          {t("memberships.paywall.renewal", { count: termMonths })}
        </AppText>
      ) : null}
      <View className="flex-row flex-wrap items-center justify-center gap-x-4">
        {isRestoring ? <Spinner /> : null}
        <TextLink
          role="button"
          label={t("memberships.restore")}
          onPress={onRestore}
          aria-busy={isRestoring}
          disabled={isBusy}
        />
        <TextLink label={t("memberships.paywall.terms")} onPress={() => onOpenDocument("terms")} />
        <TextLink
          label={t("memberships.paywall.privacy")}
          onPress={() => onOpenDocument("privacy")}
        />
      </View>
    </View>
  );
}
