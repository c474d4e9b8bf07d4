import { randomUUID } from "node:crypto";

/** Creates a PushGateway that records pushes instead of delivering them. */
export function createFakePushGateway() {
  const recordedPushes = [];

  return {
    async send(pushes) {
      for (const { tokens, ...content } of pushes) {
        recordedPushes.push(...tokens.map((token) => ({ id: randomUUID(), token, ...content })));
      }
      return { invalidTokens: [], failedTokens: [] };
    },

    /** Returns the pushes that were sent to `token`, oldest first. */
    getPushes(token) {
      return recordedPushes.filter((push) => push.token === token);
    },
  };
}
