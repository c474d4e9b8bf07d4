const SESSION_STORAGE_KEY = "yerime.dev.sessionToken";

export const tokenStorage = {
  getToken: async () => localStorage.getItem(SESSION_STORAGE_KEY),
  setToken: async (token) => localStorage.setItem(SESSION_STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(SESSION_STORAGE_KEY),
};
