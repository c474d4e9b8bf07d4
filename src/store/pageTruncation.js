const RETAINED_PAGE_COUNT = 3;

export function hasExcessPages(data) {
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
