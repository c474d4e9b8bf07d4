import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ActionFooter from "@/components/common/ActionFooter";
import AppText from "@/components/common/AppText";
import NoticeBanner from "@/components/common/NoticeBanner";
import PillButton from "@/components/common/PillButton";
import { useFormatters } from "@/hooks/useFormatters";
import { formatPrice } from "@/utils/prices";

/** `paywall` is the result of `usePaywall`. */
export default function PaywallFooter({ paywall, links }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { product, productsQuery, notice, isActive } = paywall;
  const { isPurchasing, isRestoring, purchase, restore } = paywall;
  const isPriceUnavailable = !isActive && !product && !productsQuery.isFetching;

  function renderAction() {
    if (isActive) {
      return <PillButton label={t("memberships.paywall.continue")} onPress={navigation.goBack} />;
    }
    if (notice?.isAwaitingResult) {
      return (
        <PillButton
          label={t("memberships.paywall.checkAgain")}
          onPress={restore}
          isLoading={isRestoring}
        />
      );
    }
    if (!product) {
      const { refetch, isFetching } = productsQuery;
      return (
        <PillButton label={t("common.actions.retry")} onPress={refetch} isLoading={isFetching} />
      );
    }
    return (
      <PillButton
        label={t("memberships.paywall.subscribe", { price: formatPrice(product, formatters) })}
        onPress={() => purchase(product)}
        isLoading={isPurchasing}
        disabled={isRestoring}
      />
    );
  }

  const footnote = (
    <>
      {product ? (
        <AppText variant="caption" className="text-center">
          {t("memberships.paywall.renewal", { count: product.termMonths })}
        </AppText>
      ) : null}
      {links}
    </>
  );

  return (
    <ActionFooter
      caption={isPriceUnavailable ? t("memberships.paywall.noPrices") : undefined}
      footnote={footnote}
    >
      <View className="gap-3">
        {notice ? (
          <NoticeBanner
            tone={notice.tone}
            message={t(`memberships.outcomes.${notice.messageKey}`)}
          />
        ) : null}
        {renderAction()}
      </View>
    </ActionFooter>
  );
}
