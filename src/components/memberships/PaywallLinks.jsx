import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Spinner from "@/components/common/Spinner";
import TextLink from "@/components/common/TextLink";

/** The links that the stores require beside a subscription. */
export default function PaywallLinks({ isRestoring, isBusy, onRestore, onOpenDocument }) {
  const { t } = useTranslation();

  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-center gap-x-4">
      {isRestoring ? <Spinner /> : null}
      <TextLink
        role="button"
        label={t("memberships.restore")}
        onPress={onRestore}
        aria-busy={isRestoring}
        disabled={isBusy}
      />
      <View className="flex-row gap-x-4">
        <TextLink label={t("memberships.paywall.terms")} onPress={() => onOpenDocument("terms")} />
        <TextLink
          label={t("memberships.paywall.privacy")}
          onPress={() => onOpenDocument("privacy")}
        />
      </View>
    </View>
  );
}
