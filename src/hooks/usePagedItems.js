import { useMemo } from "react";

/** An item whose sort key changed between two requests can be on two pages. */
function flattenPages(pages) {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** Returns the items of an infinite query, unique by `id`, or undefined until a page has loaded. */
export function usePagedItems({ currentData }) {
  return useMemo(() => currentData && flattenPages(currentData.pages), [currentData]);
}
