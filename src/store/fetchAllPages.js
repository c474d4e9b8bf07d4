/**
 * Fetches the items of every page of a list, for a `queryFn` whose base query is `sendRequest`.
 * One failed page fails the whole list, so it is never partial.
 */
export async function fetchAllPages(sendRequest, url, params) {
  const items = [];
  let cursor = null;
  do {
    const { data: page, error } = await sendRequest({ url, params: { ...params, cursor } });
    if (error) return { error };
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { data: items };
}
