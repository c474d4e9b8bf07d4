import { useMemo } from "react";

import { useEntitlements } from "@/hooks/useEntitlements";

const CARDS_PER_AD = 8;

function insertAdRows(jobs) {
  return jobs.flatMap((job, index) => {
    const cardCount = index + 1;
    if (cardCount % CARDS_PER_AD !== 0) return [job];
    return [job, { id: `ad-${cardCount / CARDS_PER_AD}`, isAd: true }];
  });
}

/** Returns `jobs` with an `{ id, isAd }` row after every 8th, once the user is known to see ads. */
export function useRowsWithAds(jobs) {
  const { isLoaded, noAds } = useEntitlements();
  const hasAds = isLoaded && !noAds;
  return useMemo(() => (jobs && hasAds ? insertAdRows(jobs) : jobs), [jobs, hasAds]);
}
