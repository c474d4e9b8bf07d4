import { useNavigation } from "@react-navigation/native";

import { useEntitlements } from "@/hooks/useEntitlements";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useGetCityFollowsQuery, useUpdateCityFollowsMutation } from "@/store/cityAlertsApi";

/** The user's followed cities and alert state. `follows` is undefined until they have loaded. */
export function useCityFollows() {
  const navigation = useNavigation();
  const query = useGetCityFollowsQuery();
  const [updateCityFollows] = useUpdateCityFollowsMutation();
  const { runMutation, isRunning } = useMutationRunner();
  const { cityAlerts } = useEntitlements();
  const follows = query.currentData;

  /** Resolves with true if `changes` were saved. `options` are those of `runMutation`. */
  function saveFollows(changes, options) {
    return runMutation(() => updateCityFollows({ ...follows, ...changes }), options);
  }

  /** Saves before it opens Paywall, so that alerts start whenever the purchase completes. */
  async function enableAlerts(changes) {
    const isSaved = await saveFollows({ ...changes, alertsEnabled: true });
    if (isSaved && !cityAlerts && navigation.isFocused()) {
      navigation.navigate("Paywall", { entitlement: "cityAlerts" });
    }
  }

  return {
    query,
    follows,
    isEntitled: cityAlerts,
    areAlertsOn: cityAlerts && Boolean(follows?.alertsEnabled),
    isSaving: isRunning,
    saveFollows,
    enableAlerts,
  };
}
