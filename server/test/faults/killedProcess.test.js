import { expect, onTestFinished, test } from "vitest";
import {
  createAssignedJob,
  createJobWithApplications,
  createOpenJob,
  fetchJob,
  fetchNotificationTypes,
  getTimeInHours,
} from "../support/jobFactories.js";
import { buildMessageInput, createJobThread, fetchMessages } from "../support/messageFactories.js";
import { startSmtpServer } from "../support/smtpServer.js";
import { connectSocket } from "../support/sockets.js";
import { pool } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";
import { createDeferred, startPushGateway, startUnresponsiveServer } from "./faultyServices.js";
import { startServerProcess } from "./serverProcess.js";

const FAST_RECOVERY = { SWEEP_INTERVAL_SECONDS: "1", TASK_LOCK_TIMEOUT_SECONDS: "2" };

/** Sends 50 messages over a socket, and kills the process at the tenth acknowledgement. */
async function killDuringChat() {
  const server = await startServerProcess();
  const { owner, thread } = await createJobThread();
  const socket = await connectSocket(owner, { url: server.url });
  const inputs = Array.from({ length: 50 }, () => ({
    ...buildMessageInput(),
    threadId: thread.id,
  }));
  const acknowledgedMessages = [];

  for (const input of inputs) {
    socket.emit("message:send", input, ({ data }) => {
      if (acknowledgedMessages.push(data) === 10) server.kill("SIGKILL");
    });
  }
  await server.exitCode;
  return { owner, thread, inputs, acknowledgedMessages };
}

/** Blocks writes to `notifications`, so that a transaction stops after its first writes. */
async function lockNotifications() {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query("BEGIN; LOCK TABLE notifications IN SHARE MODE");

  async function countWaitingTransactions() {
    const { rowCount } = await client.query(
      "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))",
    );
    return rowCount;
  }
  return { countWaitingTransactions, unlock: () => client.query("ROLLBACK") };
}

async function insertFollowers(count) {
  await pool.query(
    `WITH followers AS (
       INSERT INTO users (email, full_name, created_at)
       SELECT 'follower' || index || '@example.com', 'Follower', now()
       FROM generate_series(1, $1) AS index
       RETURNING id
     ), follows AS (
       INSERT INTO city_follows (user_id, city, created_at) SELECT id, 'Ankara', now() FROM followers
     ), grants AS (
       INSERT INTO entitlement_grants SELECT id, 'cityAlerts', now() + interval '1 day' FROM followers
     )
     INSERT INTO sessions (user_id, token_hash, push_token, push_platform, created_at, last_used_at)
     SELECT id, uuid_send(id), id, 'android', now(), now() FROM followers`,
    [count],
  );
}

test("keeps every message that was acknowledged", async () => {
  const { owner, thread, acknowledgedMessages } = await killDuringChat();

  const messages = await fetchMessages(owner, thread);

  expect(messages).toEqual(expect.arrayContaining(acknowledgedMessages));
});

test("stores each message once and in order when the client resends them all", async () => {
  const { owner, thread, inputs } = await killDuringChat();
  const socket = await connectSocket(owner);

  await Promise.all(inputs.map((input) => socket.emitWithAck("message:send", input)));

  const messages = await fetchMessages(owner, thread);
  expect(messages.reverse()).toMatchObject(inputs);
});

test("rolls back a half-written assignment, so that a retry succeeds", async () => {
  const server = await startServerProcess();
  const { owner, job, applicants, applications } = await createJobWithApplications({
    startAt: getTimeInHours(72),
  });
  const assignJob = (client) =>
    client.post(`/jobs/${job.id}/assign`, { applicationId: applications[0].id });
  const { countWaitingTransactions, unlock } = await lockNotifications();
  const interruptedRequest = Promise.allSettled([assignJob(server.createClient(owner))]);
  await expect.poll(countWaitingTransactions).toBe(1);

  await server.kill("SIGKILL");
  await unlock();

  expect(await interruptedRequest).toMatchObject([{ status: "rejected" }]);
  expect(await fetchJob(applicants[0], job)).toMatchObject({
    status: "open",
    myApplication: { status: "pending" },
  });
  await assignJob(owner).expect(200);
  expect(await fetchNotificationTypes(applicants[0])).toEqual(["job_assigned"]);
});

test("another process sends the mail of an acknowledged assignment", async () => {
  const unresponsiveSmtp = await startUnresponsiveServer();
  const server = await startServerProcess({ SMTP_URL: `smtp://${unresponsiveSmtp.host}` });
  const { assignee } = await createAssignedJob({ owner: server.createClient(await createUser()) });
  await expect.poll(() => unresponsiveSmtp.sockets.size).toBeGreaterThan(0);
  const smtpServer = await startSmtpServer();

  await server.kill("SIGKILL");
  await startServerProcess({ ...FAST_RECOVERY, SMTP_URL: smtpServer.url });

  await expect.poll(() => smtpServer.messages[0]?.to.text).toBe(assignee.email);
});

test("another process finishes an interrupted fan-out", async () => {
  const followerCount = 1200;
  await insertFollowers(followerCount);
  const gateway = await startPushGateway({
    getStatus: (requestCount) => (requestCount === 1 ? 200 : createDeferred().promise),
  });
  const server = await startServerProcess({ PUSH_GATEWAY_URL: gateway.url });
  await createOpenJob();
  await expect.poll(() => gateway.requestCount).toBeGreaterThan(1);

  await server.kill("SIGKILL");
  gateway.getStatus = () => 200;
  await startServerProcess({ ...FAST_RECOVERY, PUSH_GATEWAY_URL: gateway.url });

  await expect.poll(() => new Set(gateway.deliveredTokens).size).toBe(followerCount);
});
