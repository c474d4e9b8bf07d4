import { useNow } from "@/contexts/CurrentTimeContext";
import { useGetPresenceQuery } from "@/store/mapApi";

/**
 * Returns the user's own presence until it expires, also while offline.
 *
 * @returns {import("@/generated/api").components["schemas"]["Presence"] | undefined}
 */
export function useActivePresence() {
  const now = useNow();
  const presence = useGetPresenceQuery().currentData?.presence;

  return presence && new Date(presence.expiresAt) > now ? presence : undefined;
}
