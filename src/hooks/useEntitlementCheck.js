import { useCallback } from "react";
import { useStore } from "react-redux";

import { useServices } from "@/contexts/ServicesContext";
import { selectHasEntitlement } from "@/store/membershipsApi";

/** Returns `hasEntitlement(name)` for event handlers, which can run before the next render. */
export function useEntitlementCheck() {
  const store = useStore();
  const { clock } = useServices();
  return useCallback(
    (name) => selectHasEntitlement(store.getState(), name, clock.now()),
    [store, clock],
  );
}
