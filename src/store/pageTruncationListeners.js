import { api } from "@/store/api";
import { appBackgrounded, appForegrounded } from "@/store/lifecycleActions";
import { hasExcessPages, truncatePages } from "@/store/pageTruncation";

/** A shorter time in the background, such as a phone call, keeps the scroll position. */
const MIN_BACKGROUND_DURATION_MS = 10 * 60 * 1000;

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
