import { api } from "@/store/api";
import { selectIsSessionActive } from "@/store/sessionSlice";

/** A response in flight may predate the socket event being handled, and would overwrite it. */
async function waitUntilSettled({ condition, getState }, endpoint, queryArg) {
  const selectQuery = endpoint.select(queryArg);
  const isSettled = () => !selectQuery(getState()).isLoading;
  if (!isSettled()) await condition(isSettled);
}

/** Fetches a query from a listener. Invalidating would delete it if it has no subscriber. */
export async function refetchQuery(listenerApi, endpoint, queryArg) {
  await waitUntilSettled(listenerApi, endpoint, queryArg);
  if (!selectIsSessionActive(listenerApi.getState())) return;

  await listenerApi.dispatch(endpoint.initiate(queryArg, { subscribe: false, forceRefetch: true }));
}

/** Applies the idempotent `recipe` to cached data now, and again to a response in flight. */
export async function patchQuery(listenerApi, endpoint, queryArg, recipe) {
  const applyRecipe = () =>
    listenerApi.dispatch(
      api.util.updateQueryData(endpoint.name, queryArg, (data) => {
        if (data) recipe(data);
      }),
    );

  applyRecipe();
  await waitUntilSettled(listenerApi, endpoint, queryArg);
  applyRecipe();
}
