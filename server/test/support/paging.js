/** Follows `nextCursor` to the end of the list at `path`, and returns the items of every page. */
export async function fetchAllPages(user, path, query) {
  const items = [];
  let cursor;
  do {
    const response = await user
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...response.body.items);
    cursor = response.body.nextCursor;
  } while (cursor);
  return items;
}
