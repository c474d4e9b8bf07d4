import { useListProvincesQuery } from "@/store/usersApi";

const NO_PROVINCES = [];

/** Returns the provinces in Turkish alphabetical order. `error` is set only if none are cached. */
export function useProvinces() {
  const { data, error, refetch } = useListProvincesQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });

  return {
    /** @type {import("@/generated/api").components["schemas"]["Province"][]} */
    provinces: data?.items ?? NO_PROVINCES,
    isLoading: !data && !error,
    error: data ? undefined : error,
    retry: refetch,
  };
}
