import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { usePurchase } from "@/app/memberships/usePurchase";
import { useRestore } from "@/app/memberships/useRestore";
import { useEntitlementCheck } from "@/hooks/useEntitlementCheck";
import { useEntitlements } from "@/hooks/useEntitlements";
import { useGetProductsQuery } from "@/store/membershipsApi";

const DEFAULT_TERM_MONTHS = 6;

/** The selection and actions of Paywall, which closes once `requestedEntitlement` is granted. */
export function usePaywall(requestedEntitlement) {
  const navigation = useNavigation();
  const entitlements = useEntitlements();
  const hasEntitlement = useEntitlementCheck();
  const productsQuery = useGetProductsQuery();
  const [entitlement, setEntitlement] = useState(requestedEntitlement);
  const [termMonths, setTermMonths] = useState(DEFAULT_TERM_MONTHS);

  function closeIfGranted() {
    // The user can leave while the store is still working.
    if (navigation.isFocused() && hasEntitlement(requestedEntitlement)) navigation.goBack();
  }
  const { purchase, isPurchasing, notices } = usePurchase({ onPurchased: closeIfGranted });
  const { restore, isRestoring } = useRestore({
    isAwaitingResult: notices[entitlement]?.isAwaitingResult,
    onRestored: closeIfGranted,
  });

  const isActive = entitlements[entitlement];
  const products = (productsQuery.currentData ?? []).filter(
    (product) => product.entitlement === entitlement,
  );
  const selectedProduct =
    products.find((product) => product.termMonths === termMonths) ?? products[0];

  return {
    entitlements,
    entitlement,
    setEntitlement,
    isActive,
    productsQuery,
    products,
    product: isActive ? undefined : selectedProduct,
    setTermMonths,
    notice: isActive ? undefined : notices[entitlement],
    purchase,
    restore,
    isPurchasing,
    isRestoring,
    isBusy: isPurchasing || isRestoring,
  };
}
