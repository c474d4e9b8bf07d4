import { createApi } from "@reduxjs/toolkit/query/react";
import { REHYDRATE } from "redux-persist";

import { sendApiRequest } from "@/store/baseQuery";

export const CACHE_STORAGE_KEY = "cache";

/** The `infiniteQueryOptions` of a list that the API pages by `cursor`. */
export const cursorPagingOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};

/**
 * The only path to the HTTP API. Each area adds its endpoints with `injectEndpoints`.
 * Cache entries stay for offline use and are persisted, unless they provide the tag "Transient".
 */
export const api = createApi({
  baseQuery: sendApiRequest,
  tagTypes: [
    "Application",
    "Attachment",
    "Block",
    "Calendar",
    "CalendarItem",
    "CaseDetails",
    "CityFeed",
    "CityFollow",
    "Entitlement",
    "Fee",
    "Job",
    "JobHistory",
    "JobList",
    "Me",
    "Presence",
    "Review",
    "Thread",
    "ThreadList",
    "Transient",
    "UnreadCount",
    "User",
    "Venue",
  ],
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  // The default would hold back every invalidation until a slow upload has finished.
  invalidationBehavior: "immediately",
  extractRehydrationInfo: (action, { reducerPath }) =>
    action.type === REHYDRATE && action.key === CACHE_STORAGE_KEY
      ? action.payload?.[reducerPath]
      : undefined,
  endpoints: () => ({}),
});
