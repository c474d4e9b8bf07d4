import { createCacheSnapshot } from "@/store/persistence/cacheSnapshot";

/** Two entries of this size fit in a snapshot; three do not. */
const LARGE_DATA = "x".repeat(600_000);

function buildApiState(entries) {
  const apiState = { queries: {}, provided: { keys: {} } };
  for (const { id, tags = [], ...entry } of entries) {
    apiState.queries[id] = {
      endpointName: "getJob",
      originalArgs: id,
      status: "fulfilled",
      fulfilledTimeStamp: 1,
      data: LARGE_DATA,
      ...entry,
    };
    apiState.provided.keys[id] = tags;
  }
  return apiState;
}

const listKeys = (snapshot) => Object.keys(snapshot.queries).sort();

test("evicts the least recently fetched entry first", () => {
  const apiState = buildApiState([
    { id: "old", fulfilledTimeStamp: 1 },
    { id: "newest", fulfilledTimeStamp: 3 },
    { id: "newer", fulfilledTimeStamp: 2 },
  ]);

  expect(listKeys(createCacheSnapshot(apiState, []))).toEqual(["newer", "newest"]);
});

test("evicts an upcoming job last, however old its entry is", () => {
  const apiState = buildApiState([
    { id: "upcoming", fulfilledTimeStamp: 1 },
    { id: "newer", fulfilledTimeStamp: 2 },
    { id: "newest", fulfilledTimeStamp: 3 },
  ]);

  expect(listKeys(createCacheSnapshot(apiState, ["upcoming"]))).toEqual(["newest", "upcoming"]);
});

test("keeps the soonest upcoming jobs if not all fit", () => {
  const apiState = buildApiState([{ id: "third" }, { id: "second" }, { id: "first" }]);

  const snapshot = createCacheSnapshot(apiState, ["first", "second", "third"]);

  expect(listKeys(snapshot)).toEqual(["first", "second"]);
});

test.each([
  ["that provides the Transient tag", { tags: [{ type: "Transient" }] }],
  ["that never had a successful response", { status: "rejected", data: undefined }],
])("omits an entry %s", (_, entry) => {
  const apiState = buildApiState([{ id: "omitted", ...entry }]);

  expect(listKeys(createCacheSnapshot(apiState, []))).toEqual([]);
});

test("keeps the first three pages of a list", () => {
  const data = { pages: ["a", "b", "c", "d"], pageParams: [null, "1", "2", "3"] };

  const snapshot = createCacheSnapshot(buildApiState([{ id: "list", data }]), []);

  expect(snapshot.queries.list.data).toEqual({
    pages: ["a", "b", "c"],
    pageParams: [null, "1", "2"],
  });
});
