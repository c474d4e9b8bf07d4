import { useTranslation } from "react-i18next";
import { View } from "react-native";

import PaywallFooter from "@/app/memberships/PaywallFooter";
import PaywallOffer from "@/app/memberships/PaywallOffer";
import { usePaywall } from "@/app/memberships/usePaywall";
import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import PaywallLinks from "@/components/memberships/PaywallLinks";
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

  const links = (
    <PaywallLinks
      isRestoring={paywall.isRestoring}
      isBusy={paywall.isBusy}
      onRestore={paywall.restore}
      onOpenDocument={(document) => navigation.navigate("LegalDocument", { document })}
    />
  );

  return (
    <Screen>
      {/* In a short window, the large title and the links would push the terms out of view. */}
      <AppBar
        title={isShortWindow ? t("memberships.title") : undefined}
        onClose={navigation.goBack}
      >
        {isShortWindow ? null : (
          <View className="gap-0.5 pt-2">
            <AppText variant="display" role="heading">
              {t("memberships.title")}
            </AppText>
            <AppText color="foregroundMuted">{t("memberships.paywall.subtitle")}</AppText>
          </View>
        )}
      </AppBar>
      <ScrollContent>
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
        {isShortWindow ? links : null}
      </ScrollContent>
      <PaywallFooter paywall={paywall} links={isShortWindow ? null : links} />
    </Screen>
  );
}
