import ErrorState from "@/components/common/ErrorState";

/** Renders `children(data)` for an RTK Query result. Cached data takes precedence over an error. */
export default function QueryContent({ query, skeleton, children }) {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
