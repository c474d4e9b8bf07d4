import { once } from "node:events";
import express from "express";
import { expect, onTestFinished, test } from "vitest";
import { createGorushGateway } from "../../src/adapters/gorushGateway.js";

function respondWithLogs(logs) {
  return (response) => response.json({ success: "ok", logs });
}

/** Starts a local HTTP server in place of gorush. `requests` collects each request's notifications. */
async function startGateway({ respond = respondWithLogs([]), timeoutMs } = {}) {
  const requests = [];
  const server = express()
    .post("/api/push", express.json({ limit: "5mb" }), (request, response) => {
      requests.push(request.body.notifications);
      respond(response);
    })
    .listen(0, "127.0.0.1");
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  await once(server, "listening");

  const url = `http://127.0.0.1:${server.address().port}`;
  return {
    requests,
    gateway: createGorushGateway({ url, iosTopic: "com.example.app", timeoutMs }),
  };
}

function buildPush(overrides) {
  return {
    tokens: ["token-0"],
    platform: "ios",
    title: "Title",
    body: "Body",
    data: { url: "yerime://jobs/1" },
    collapseId: "job:1",
    ...overrides,
  };
}

function buildTokens(count) {
  return Array.from({ length: count }, (_, index) => `token-${index}`);
}

function buildFailureLog(overrides) {
  return { type: "failed-push", platform: "ios", token: "token-0", ...overrides };
}

const SHARED_FIELDS = {
  tokens: ["token-0"],
  title: "Title",
  message: "Body",
  data: { body: { url: "yerime://jobs/1" } },
  priority: "high",
  sound: "default",
};

test("posts an iOS push with the topic and the collapse id", async () => {
  const { gateway, requests } = await startGateway();

  await gateway.send([buildPush()]);

  expect(requests).toEqual([
    [{ ...SHARED_FIELDS, platform: 1, topic: "com.example.app", collapse_id: "job:1" }],
  ]);
});

test("posts an Android push with the channel and without a topic", async () => {
  const { gateway, requests } = await startGateway();

  await gateway.send([buildPush({ platform: "android" })]);

  const android = { collapse_key: "job:1", notification: { channel_id: "updates", tag: "job:1" } };
  expect(requests).toEqual([[{ ...SHARED_FIELDS, platform: 2, android }]]);
});

test("puts at most 500 tokens in a notification", async () => {
  const { gateway, requests } = await startGateway();

  await gateway.send([buildPush({ tokens: buildTokens(1001) })]);

  expect(requests[0].map(({ tokens }) => tokens.length)).toEqual([500, 500, 1]);
});

test("puts at most 100 notifications in a request", async () => {
  const { gateway, requests } = await startGateway();

  await gateway.send([buildPush({ tokens: buildTokens(50_001) })]);

  expect(requests.map((notifications) => notifications.length)).toEqual([100, 1]);
});

test("sends each token once across batches", async () => {
  const { gateway, requests } = await startGateway();
  const tokens = buildTokens(50_001);

  await gateway.send([buildPush({ tokens })]);

  expect(requests.flat().flatMap((notification) => notification.tokens)).toEqual(tokens);
});

test("rejects when the gateway does not respond within the timeout", async () => {
  const { gateway } = await startGateway({ respond: () => {}, timeoutMs: 50 });

  await expect(gateway.send([buildPush()])).rejects.toMatchObject({ name: "TimeoutError" });
});

test("rejects on a 5xx response", async () => {
  const { gateway } = await startGateway({ respond: (response) => response.sendStatus(503) });

  await expect(gateway.send([buildPush()])).rejects.toThrow("status 503");
});

test.each([
  "BadDeviceToken",
  "Unregistered",
  "Requested entity was not found.",
  "The registration token is not a valid FCM registration token",
])("reports the token as invalid after %j", async (error) => {
  const { gateway } = await startGateway({
    respond: respondWithLogs([buildFailureLog({ error })]),
  });

  const result = await gateway.send([buildPush({ tokens: buildTokens(2) })]);

  expect(result).toEqual({ invalidTokens: ["token-0"], failedTokens: [] });
});

test.each(["ServiceUnavailable", "DeviceTokenNotForTopic"])(
  "reports the token as failed, not invalid, after %j",
  async (error) => {
    const { gateway } = await startGateway({
      respond: respondWithLogs([buildFailureLog({ error })]),
    });

    const result = await gateway.send([buildPush()]);

    expect(result).toEqual({ invalidTokens: [], failedTokens: ["token-0"] });
  },
);

test("reports every token of a platform as failed after a failure without a token", async () => {
  const log = buildFailureLog({
    platform: "android",
    token: "",
    error: "fcm service send message error",
  });
  const { gateway } = await startGateway({ respond: respondWithLogs([log]) });

  const result = await gateway.send([
    buildPush(),
    buildPush({ platform: "android", tokens: ["a", "b"] }),
  ]);

  expect(result.failedTokens).toEqual(["a", "b"]);
});
