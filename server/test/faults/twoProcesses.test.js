import { subHours } from "date-fns/subHours";
import { expect, test } from "vitest";
import { readSignInCode } from "../../dev/fakeMailer.js";
import {
  createApplication,
  createClaimedJob,
  createOpenJob,
  fetchNotificationTypes,
} from "../support/jobFactories.js";
import { buildMessageInput, createJobThread, registerDevice } from "../support/messageFactories.js";
import { startSmtpServer } from "../support/smtpServer.js";
import { connectSocket, waitForEvent } from "../support/sockets.js";
import { runPendingTasks } from "../support/tasks.js";
import { clock } from "../support/testServer.js";
import { buildEmail, createUser } from "../support/userFactories.js";
import { startPushGateway } from "./faultyServices.js";
import { countTasks, startServerProcesses } from "./serverProcess.js";

/** Posts `body` to each of `servers` 10 times at once; returns the number of successes. */
async function countConcurrentSuccesses(servers, path, body) {
  const responses = await Promise.all(
    servers.flatMap((server) =>
      Array.from({ length: 10 }, () => server.createClient().post(path, body)),
    ),
  );
  return responses.filter(({ ok }) => ok).length;
}

test("a message reaches a socket on the other process", async () => {
  const [first, second] = await startServerProcesses(2);
  const { owner, applicant, thread } = await createJobThread();
  const senderSocket = await connectSocket(owner, { url: first.url });
  const delivery = waitForEvent(await connectSocket(applicant, { url: second.url }), "message:new");
  const input = { ...buildMessageInput(), threadId: thread.id };

  senderSocket.emit("message:send", input);

  expect(await delivery).toMatchObject(input);
});

test("a job change reaches the owner's sockets on both processes", async () => {
  const { owner, job } = await createOpenJob();
  await runPendingTasks();
  const servers = await startServerProcesses(2);
  const sockets = await Promise.all(servers.map(({ url }) => connectSocket(owner, { url })));
  const changes = Promise.all(sockets.map((socket) => waitForEvent(socket, "job:changed")));

  await createApplication(servers[0].createClient(await createUser()), job);

  expect(await changes).toEqual([{ jobId: job.id }, { jobId: job.id }]);
});

test("signing out on one process ends the session on the other", async () => {
  const [first, second] = await startServerProcesses(2);
  const user = await createUser();
  const disconnection = waitForEvent(await connectSocket(user, { url: second.url }), "disconnect");

  await first.createClient(user).delete("/auth/session");

  expect(await disconnection).toBe("io server disconnect");
  expect((await second.createClient(user).get("/me")).status).toBe(401);
});

test("an address gets 5 codes in total", async () => {
  const smtpServer = await startSmtpServer();
  const servers = await startServerProcesses(2, { SMTP_URL: smtpServer.url });

  const successCount = await countConcurrentSuccesses(servers, "/auth/code", {
    email: buildEmail(),
  });

  expect([successCount, smtpServer.messages.length]).toEqual([5, 5]);
});

test("a mailed code signs in once in total", async () => {
  const smtpServer = await startSmtpServer();
  const servers = await startServerProcesses(2, { SMTP_URL: smtpServer.url });
  const email = buildEmail();
  await servers[0].createClient().post("/auth/code", { email });
  const code = readSignInCode(smtpServer.messages[0]);

  const successCount = await countConcurrentSuccesses(servers, "/auth/verify", { email, code });

  expect(successCount).toBe(1);
});

test("each overdue job is completed, notified and pushed once", async () => {
  const jobCount = 5;
  clock.set(subHours(new Date(), 73));
  const assignee = await createUser();
  await Promise.all(Array.from({ length: jobCount }, () => createClaimedJob({ assignee })));
  await runPendingTasks();
  const token = await registerDevice(assignee);
  const gateway = await startPushGateway();

  const environment = { PUSH_GATEWAY_URL: gateway.url, SWEEP_INTERVAL_SECONDS: "1" };
  const servers = await startServerProcesses(2, environment);
  await expect.poll(() => gateway.deliveredTokens.length).toBeGreaterThanOrEqual(jobCount);
  await Promise.all(servers.map((server) => server.kill("SIGTERM")));

  const types = await fetchNotificationTypes(assignee);
  expect(types.filter((type) => type === "job_completed")).toHaveLength(jobCount);
  expect(gateway.deliveredTokens).toEqual(Array(jobCount).fill(token));
  expect(await countTasks("pushNotification")).toBe(0);
});
