import { api } from "@/store/api";
import { appBackgrounded, appForegrounded } from "@/store/lifecycleActions";

const RETAINED_PAGE_COUNT = 3;
/** A shorter time in the background, such as a phone call, keeps the scroll position. */
const MIN_BACKGROUND_DURATION_MS = 10 * 60 * 1000;

function hasExcessPages(data) {
  return data?.pageParams?.length > RETAINED_PAGE_COUNT;
}

/** Returns the first pages of an infinite query's `data`. Any other `data` is returned as it is. */
export function truncatePages(data) {
  if (!hasExcessPages(data)) return data;
  return {
    pages: data.pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, RETAINED_PAGE_COUNT),
  };
}

function truncateCachedLists({ dispatch, getState }) {
  for (const { endpointName, originalArgs, data } of api.util.selectAllQueryEntries(getState())) {
    if (!hasExcessPages(data)) continue;
    dispatch(api.util.updateQueryData(endpointName, originalArgs, () => truncatePages(data)));
  }
}

/**
 * A refetch requests every loaded page in turn, and a tab keeps its list for the whole session, so
 * a long time in the background shortens every list.
 */
export function addPageTruncationListeners(startListening) {
  let backgroundedAt;

  startListening({
    actionCreator: appBackgrounded,
    effect(action, { extra: { clock } }) {
      backgroundedAt = clock.now();
    },
  });
  startListening({
    actionCreator: appForegrounded,
    effect(action, listenerApi) {
      const backgroundDurationMs = listenerApi.extra.clock.now() - backgroundedAt;
      if (backgroundDurationMs >= MIN_BACKGROUND_DURATION_MS) truncateCachedLists(listenerApi);
    },
  });
}
