import { useGetUnreadCountsQuery } from "@/store/notificationsApi";

const ZERO_COUNTS = { messages: 0, notifications: 0 };

/** Returns the counts for the badges, which are zero until they have loaded. */
export function useUnreadCounts() {
  return useGetUnreadCountsQuery().currentData ?? ZERO_COUNTS;
}
