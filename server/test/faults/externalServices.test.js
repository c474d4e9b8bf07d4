import { generateKeyPairSync } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createAssignedJob } from "../support/jobFactories.js";
import { registerDevice } from "../support/messageFactories.js";
import { createNotifications } from "../support/notificationFactories.js";
import { startSmtpServer } from "../support/smtpServer.js";
import { connectSocket, recordEvents } from "../support/sockets.js";
import { buildEmail, createUser } from "../support/userFactories.js";
import { startPushGateway, startUnresponsiveServer } from "./faultyServices.js";
import { startServerProcess } from "./serverProcess.js";

// Workers shared with the unresponsive service would need over a minute for this many timeouts.
const BACKLOG_SIZE = 40;

/** Queues `BACKLOG_SIZE` mails, pushes and socket events; returns the socket's received events. */
async function queueBacklog(server) {
  const user = await createUser();
  await registerDevice(user);
  const events = recordEvents(await connectSocket(user, { url: server.url }), "notification:new");

  const job = await createNotifications([user], { sendsMail: true });
  for (let index = 1; index < BACKLOG_SIZE; index += 1) {
    await createNotifications([user], { job, sendsMail: true });
  }
  return events;
}

async function writeServiceAccount(tokenUri) {
  const directory = await mkdtemp(join(tmpdir(), "yerime-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const serviceAccount = {
    client_email: "billing@example.com",
    private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
    token_uri: tokenUri,
  };
  const filePath = join(directory, "serviceAccount.json");
  await writeFile(filePath, JSON.stringify(serviceAccount));
  return filePath;
}

describe("SMTP server", () => {
  test("an unresponsive one gives sign-in a 503", async () => {
    const { host } = await startUnresponsiveServer();
    const server = await startServerProcess({ SMTP_URL: `smtp://${host}` });

    const response = await server.createClient().post("/auth/code", { email: buildEmail() });

    expect(response.body).toMatchObject({ status: 503, code: "mail_unavailable" });
  });

  test("an unresponsive one delays neither pushes nor socket events", async () => {
    const { host } = await startUnresponsiveServer();
    const gateway = await startPushGateway();
    const server = await startServerProcess({
      SMTP_URL: `smtp://${host}`,
      PUSH_GATEWAY_URL: gateway.url,
    });

    const events = await queueBacklog(server);

    await expect.poll(() => gateway.deliveredTokens).toHaveLength(BACKLOG_SIZE);
    await expect.poll(() => events).toHaveLength(BACKLOG_SIZE);
  });

  test("a refused job mail is retried", async () => {
    const beforeReply = vi.fn().mockRejectedValueOnce(new Error("Try again later"));
    const smtpServer = await startSmtpServer({ beforeReply });
    await startServerProcess({ SMTP_URL: smtpServer.url });

    const { assignee } = await createAssignedJob();

    const listRecipients = () => smtpServer.messages.map(({ to }) => to.text);
    await expect.poll(listRecipients).toEqual([assignee.email, assignee.email]);
  });
});

describe("push gateway", () => {
  test("an unresponsive one delays neither mail nor socket events", async () => {
    const { host } = await startUnresponsiveServer();
    const smtpServer = await startSmtpServer();
    const server = await startServerProcess({
      SMTP_URL: smtpServer.url,
      PUSH_GATEWAY_URL: `http://${host}`,
    });

    const events = await queueBacklog(server);

    await expect.poll(() => smtpServer.messages).toHaveLength(BACKLOG_SIZE);
    await expect.poll(() => events).toHaveLength(BACKLOG_SIZE);
  });

  test("a refused push is retried", async () => {
    const gateway = await startPushGateway({
      getStatus: (requestCount) => (requestCount === 1 ? 503 : 200),
    });
    await startServerProcess({ PUSH_GATEWAY_URL: gateway.url });
    const user = await createUser();
    const token = await registerDevice(user);

    await createNotifications([user]);

    await expect.poll(() => gateway.deliveredTokens).toEqual([token]);
  });
});

test("an unresponsive store gives more concurrent purchases than the pool's size a 503", async () => {
  const { host } = await startUnresponsiveServer();
  const server = await startServerProcess({
    GOOGLE_PLAY_API_URL: `http://${host}`,
    GOOGLE_PLAY_PACKAGE_NAME: "com.example.app",
    GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: await writeServiceAccount(`http://${host}/token`),
  });
  const user = server.createClient(await createUser());
  const submitPurchase = () => user.post("/purchases", { platform: "android", receipt: "token" });

  const responses = await Promise.all(Array.from({ length: 12 }, submitPurchase));

  expect(responses.map(({ body }) => body.code)).toEqual(Array(12).fill("store_unavailable"));
});
