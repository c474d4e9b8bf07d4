import { enqueueTask } from "../../tasks/enqueueTask.js";
import { clearPushTokens, listPushDevices } from "./pushTokenQueries.js";

/**
 * @typedef {object} Push
 * @property {string[]} tokens
 * @property {"ios" | "android"} platform
 * @property {string} title
 * @property {string} body
 * @property {{ type: string, url: string }} data `url` is the deep link that a tap opens.
 * @property {string} collapseId At most 64 bytes. A device displays one push for each value.
 */

/**
 * @typedef {object} PushGateway
 * @property {(pushes: Push[]) => Promise<{ invalidTokens: string[], failedTokens: string[] }>} send
 *   `invalidTokens` are rejected permanently; `failedTokens` may succeed on a retry.
 */

/** Builds one push for each combination of platform and language in `devices`. */
function buildPushes(devices, { buildText, data, collapseId }) {
  const pushesByKey = {};
  for (const { token, platform, language } of devices) {
    const key = `${platform}:${language}`;
    pushesByKey[key] ??= { tokens: [], platform, ...buildText(language), data, collapseId };
    pushesByKey[key].tokens.push(token);
  }
  return Object.values(pushesByKey);
}

/** Returns the users who have a failed token and no delivered one. */
function listFailedUserIds(devices, { invalidTokens, failedTokens }) {
  const failedUserIds = new Set();
  const deliveredUserIds = new Set();
  for (const { userId, token } of devices) {
    if (failedTokens.includes(token)) failedUserIds.add(userId);
    else if (!invalidTokens.includes(token)) deliveredUserIds.add(userId);
  }
  return [...failedUserIds].filter((userId) => !deliveredUserIds.has(userId));
}

/**
 * Pushes to the devices on which `userIds` are signed in now, and drops invalid tokens.
 * Call it from a task: it throws if delivery failed for every user, so that the task is retried.
 *
 * @param {object} options
 * @param {(language: string) => { title: string, body: string }} options.buildText
 * @param {{ name: string, payload: object }} [options.retryTask] Required for several users. If
 *   only some fail, it is queued with those as `payload.userIds`, so the rest get no duplicate.
 */
export async function sendPush({ pool, pushGateway }, { userIds, retryTask, ...content }) {
  const devices = await listPushDevices(pool, userIds);
  if (devices.length === 0) return;

  const result = await pushGateway.send(buildPushes(devices, content));
  if (result.invalidTokens.length > 0) await clearPushTokens(pool, result.invalidTokens);

  const failedUserIds = listFailedUserIds(devices, result);
  if (failedUserIds.length === userIds.length) {
    throw new Error(`The push gateway delivered ${content.collapseId} to no device`);
  }
  if (failedUserIds.length > 0) {
    await enqueueTask(pool, retryTask.name, { ...retryTask.payload, userIds: failedUserIds });
  }
}
