import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import PaywallFooter from "@/app/memberships/PaywallFooter";
import PaywallOffer from "@/app/memberships/PaywallOffer";
import { usePaywall } from "@/app/memberships/usePaywall";
import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import NavigationBarSurface from "@/components/common/NavigationBarSurface";
import Screen from "@/components/common/Screen";
import ProductOption from "@/components/memberships/ProductOption";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { ENTITLEMENT_NAMES } from "@/services/billing/productCatalog";

export default function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const paywall = usePaywall(route.params?.entitlement ?? ENTITLEMENT_NAMES[0]);
  const { entitlements } = paywall;
  const getActivePeriod = (name) =>
    entitlements[name] ? entitlements.query.currentData?.[name] : undefined;

  return (
    <Screen>
      {/* In a short window, the large title would push the terms out of view. */}
      <AppBar
        title={isShortWindow ? t("memberships.title") : undefined}
        onClose={navigation.goBack}
      />
      {/* A bounce would separate the large title from the bar. */}
      <ScrollView bounces={false} overScrollMode="never">
        {isShortWindow ? null : (
          <NavigationBarSurface className="gap-0.5 px-4 pb-3.5 pt-2">
            <AppText variant="display" role="heading">
              {t("memberships.title")}
            </AppText>
            <AppText color="foregroundMuted">{t("memberships.paywall.subtitle")}</AppText>
          </NavigationBarSurface>
        )}
        <View className="gap-4 px-4 pb-4 pt-3">
          <View role="radiogroup" aria-label={t("memberships.title")} className="gap-2">
            {ENTITLEMENT_NAMES.map((name) => (
              <ProductOption
                key={name}
                entitlement={name}
                activeUntil={getActivePeriod(name)?.expiresAt}
                isSelected={name === paywall.entitlement}
                onPress={() => paywall.setEntitlement(name)}
                disabled={paywall.isBusy}
              />
            ))}
          </View>
          <PaywallOffer
            activeSource={getActivePeriod(paywall.entitlement)?.source}
            isLoading={paywall.productsQuery.isFetching}
            products={paywall.products}
            termMonths={paywall.product?.termMonths}
            onChange={paywall.setTermMonths}
            disabled={paywall.isBusy}
          />
        </View>
      </ScrollView>
      <PaywallFooter paywall={paywall} />
    </Screen>
  );
}
