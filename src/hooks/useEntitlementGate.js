import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { useEntitlementCheck } from "@/hooks/useEntitlementCheck";
import { membershipsApi } from "@/store/membershipsApi";

/**
 * Returns `runWithEntitlement(entitlement, action)`. Without `entitlement` it opens Paywall, and
 * runs `action` if the user comes back with it.
 */
export function useEntitlementGate() {
  const navigation = useNavigation();
  const hasEntitlement = useEntitlementCheck();
  const deferredCall = useRef(null);
  membershipsApi.endpoints.getEntitlements.useQuerySubscription();

  useFocusEffect(
    useCallback(() => {
      const call = deferredCall.current;
      deferredCall.current = null;
      if (call && hasEntitlement(call.entitlement)) call.action();
    }, [hasEntitlement]),
  );

  return useCallback(
    (entitlement, action) => {
      if (hasEntitlement(entitlement)) {
        action();
      } else {
        deferredCall.current = { entitlement, action };
        navigation.navigate("Paywall", { entitlement });
      }
    },
    [hasEntitlement, navigation],
  );
}
