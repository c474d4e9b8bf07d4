export function createFakeClock(initialTime) {
  let time = initialTime;
  return {
    now: () => new Date(time),
    setTime(nextTime) {
      time = nextTime;
    },
  };
}

/** Stands in for AsyncStorage. `items` exposes what is on the disk. */
export function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
  };
}

export function createMemoryTokenStorage() {
  const storage = createMemoryStorage();
  return {
    getToken: () => storage.getItem("token"),
    setToken: (token) => storage.setItem("token", token),
    deleteToken: () => storage.removeItem("token"),
  };
}

export function createFakeNetwork() {
  let isConnected = true;
  let listener;
  return {
    subscribe(nextListener) {
      listener = nextListener;
      listener(isConnected);
    },
    setConnected(value) {
      isConnected = value;
      listener?.(isConnected);
    },
  };
}

export function createFakeDeepLinks(initialUrl = null) {
  let listener;
  return {
    getInitialUrl: async () => initialUrl,
    subscribe(nextListener) {
      listener = nextListener;
      return () => {
        listener = undefined;
      };
    },
    openUrl: (url) => listener(url),
  };
}
