/** Removes the fragment from the address, so that a reload is a plain cold start. */
function consumeFragmentUrl() {
  const path = window.location.hash.slice(1);
  window.history.replaceState(null, "", window.location.pathname);
  return path ? `yerime://${path}` : null;
}

/** Treats the address `/#jobs/ID` as the deep link `yerime://jobs/ID`. */
export const deepLinks = {
  getInitialUrl: async () => consumeFragmentUrl(),
  subscribe(listener) {
    const handleHashChange = () => listener(consumeFragmentUrl());
    window.addEventListener("hashchange", handleHashChange);
    return () => window.removeEventListener("hashchange", handleHashChange);
  },
};
