const MAX_TOKENS_PER_NOTIFICATION = 500;
const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const DEFAULT_TIMEOUT_MS = 15_000;
const PLATFORM_CODES = { ios: 1, android: 2 };
// The app creates this channel.
const ANDROID_CHANNEL_ID = "updates";

// gorush reports only error text: the APNs `reason`, or the message of the FCM error.
const INVALID_TOKEN_ERROR =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|entity was not found|not a valid FCM/i;

function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

function buildPlatformFields({ platform, collapseId }, iosTopic) {
  // On Android, `topic` would also broadcast to the FCM topic of that name.
  if (platform === "ios") return { topic: iosTopic, collapse_id: collapseId };

  // `collapse_key` merges undelivered pushes, and `tag` replaces a displayed one.
  const notification = { channel_id: ANDROID_CHANNEL_ID, tag: collapseId };
  return { android: { collapse_key: collapseId, notification } };
}

function buildNotifications(push, iosTopic) {
  return splitIntoChunks(push.tokens, MAX_TOKENS_PER_NOTIFICATION).map((tokens) => ({
    tokens,
    platform: PLATFORM_CODES[push.platform],
    title: push.title,
    message: push.body,
    // expo-notifications on iOS exposes only the `body` key as `content.data`.
    data: { body: push.data },
    priority: "high",
    sound: "default",
    ...buildPlatformFields(push, iosTopic),
  }));
}

function classifyFailures(logs, pushes) {
  const result = { invalidTokens: [], failedTokens: [] };
  for (const { token, platform, error } of logs) {
    if (!token) {
      // The whole call to the platform's service failed.
      const platformPushes = pushes.filter((push) => push.platform === platform);
      result.failedTokens.push(...platformPushes.flatMap((push) => push.tokens));
    } else if (INVALID_TOKEN_ERROR.test(error)) {
      result.invalidTokens.push(token);
    } else {
      result.failedTokens.push(token);
    }
  }
  return result;
}

/**
 * Creates a client of the gorush server at `url`. gorush reports failed tokens only if it runs with
 * `core.sync: true` and `log.hide_token: false`.
 *
 * @param {{ url: string, iosTopic: string, timeoutMs?: number }} options `iosTopic` is the bundle id.
 * @returns {import("../modules/push/pushService.js").PushGateway}
 */
export function createGorushGateway({ url, iosTopic, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const endpoint = new URL("/api/push", url);

  async function postNotifications(notifications) {
    const response = await fetch(endpoint, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`The push gateway responded with status ${response.status}`);
    }
    const { logs } = await response.json();
    return logs?.filter((log) => log.type === "failed-push") ?? [];
  }

  return {
    async send(pushes) {
      const notifications = pushes.flatMap((push) => buildNotifications(push, iosTopic));
      const failureLogs = [];
      for (const batch of splitIntoChunks(notifications, MAX_NOTIFICATIONS_PER_REQUEST)) {
        failureLogs.push(...(await postNotifications(batch)));
      }
      return classifyFailures(failureLogs, pushes);
    },
  };
}
