/** Creates a Push whose `deliver(push)` records a push and hands its `data` to the app. */
export function createFakePush({ token }) {
  const receiveHandlers = new Set();
  let recordedPushes = [];

  return {
    platform: "android",
    register: async () => token,
    // The token never changes.
    onTokenChange: () => ({ remove() {} }),
    onReceive(handler) {
      receiveHandlers.add(handler);
      return { remove: () => receiveHandlers.delete(handler) };
    },

    deliver(push) {
      recordedPushes = [...recordedPushes, push];
      for (const handler of receiveHandlers) handler(push.data);
    },
    getPushes: () => recordedPushes,
  };
}
