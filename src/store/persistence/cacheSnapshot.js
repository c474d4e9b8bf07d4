import { weakMapMemoize } from "@reduxjs/toolkit";

import { isOfflineJobQuery } from "@/store/offlineJobs";
import { truncatePages } from "@/store/pageTruncation";
import { countStoredBytes } from "@/store/persistence/countStoredBytes";

/** Stays under 1.5 MB with redux-persist's own fields. Android cannot read a row over 2 MB. */
const MAX_SNAPSHOT_BYTES = 1_450_000;

/** Reduces `entry` to its last successful response. Memoized, because measuring serializes it. */
const prepareEntry = weakMapMemoize((entry) => {
  const { endpointName, originalArgs, requestId, fulfilledTimeStamp } = entry;
  const data = truncatePages(entry.data);
  const query = {
    status: "fulfilled",
    endpointName,
    originalArgs,
    requestId,
    fulfilledTimeStamp,
    data,
  };
  return { query, byteCount: countStoredBytes(query) };
});

function listCandidates({ queries, provided }) {
  return Object.entries(queries).flatMap(([cacheKey, entry]) => {
    const tags = provided.keys[cacheKey] ?? [];
    if (entry.data === undefined || tags.some(({ type }) => type === "Transient")) return [];

    const { query, byteCount } = prepareEntry(entry);
    // The key is stored twice: with the query and with its tags.
    const overheadByteCount = countStoredBytes([cacheKey, cacheKey, tags]);
    return [{ cacheKey, query, tags, byteCount: byteCount + overheadByteCount }];
  });
}

/** Lower ranks are evicted last: the provinces, the upcoming jobs in order, then all else. */
function getRetentionRank(query, upcomingJobIds) {
  if (query.endpointName === "listProvinces") return -1;
  return isOfflineJobQuery(query, upcomingJobIds)
    ? upcomingJobIds.indexOf(query.originalArgs)
    : upcomingJobIds.length;
}

/**
 * Returns the part of RTK Query's `apiState` to persist, at most `MAX_SNAPSHOT_BYTES` long.
 * Among entries of one rank, the least recently fetched are evicted first.
 *
 * @param {string[]} upcomingJobIds The user's own jobs, soonest first.
 */
export function createCacheSnapshot(apiState, upcomingJobIds) {
  const candidates = listCandidates(apiState)
    .map((candidate) => ({ ...candidate, rank: getRetentionRank(candidate.query, upcomingJobIds) }))
    .sort(
      (left, right) =>
        left.rank - right.rank || right.query.fulfilledTimeStamp - left.query.fulfilledTimeStamp,
    );

  const snapshot = { queries: {}, mutations: {}, provided: { keys: {} } };
  let remainingBytes = MAX_SNAPSHOT_BYTES;
  for (const { cacheKey, query, tags, byteCount } of candidates) {
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    snapshot.queries[cacheKey] = query;
    snapshot.provided.keys[cacheKey] = tags;
  }
  return snapshot;
}
