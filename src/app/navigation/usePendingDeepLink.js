import { useEffect } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";

import { resolveDeepLink } from "@/app/navigation/resolveDeepLink";
import { deepLinkHandled, selectPendingUrl } from "@/store/deepLinkSlice";

function openRoute(stackNavigation, { name, params, isTab }) {
  const topRoute = stackNavigation.getState().routes.at(-1);
  if (isTab) {
    stackNavigation.popTo("Tabs", { screen: name, params });
  } else if (topRoute.name !== name || !shallowEqual(topRoute.params, params)) {
    stackNavigation.push(name, params);
  }
}

/** Opens the store's pending link, which may have arrived before sign-in or at a cold start. */
export function usePendingDeepLink(stackNavigation) {
  const dispatch = useDispatch();
  const pendingUrl = useSelector(selectPendingUrl);

  useEffect(() => {
    if (!pendingUrl) return;
    dispatch(deepLinkHandled());
    const route = resolveDeepLink(pendingUrl);
    if (route) openRoute(stackNavigation, route);
  }, [dispatch, pendingUrl, stackNavigation]);
}
