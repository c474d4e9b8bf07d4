import { expect, test } from "vitest";
import { createAssignedJob } from "../support/jobFactories.js";
import { createJobThread, createMessage, fetchMessages } from "../support/messageFactories.js";
import { startSmtpServer } from "../support/smtpServer.js";
import { connectSocket, waitForEvent } from "../support/sockets.js";
import { pool } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";
import { startDatabaseProxy } from "./faultyServices.js";
import { startServerProcess } from "./serverProcess.js";

async function startBehindProxy(environment) {
  const database = await startDatabaseProxy();
  const server = await startServerProcess({ ...environment, DATABASE_URL: database.url });
  return { database, server };
}

function connectReconnectingSocket(user, { url }) {
  return connectSocket(user, { url, reconnection: true, reconnectionDelay: 100 });
}

async function fetchStatus(client, path) {
  const response = await client.get(path);
  return response.status;
}

test("requests, /health and socket events get 503", async () => {
  const { database, server } = await startBehindProxy();
  const { owner, job } = await createJobThread();
  const client = server.createClient(owner);
  const socket = await connectSocket(owner, { url: server.url });

  database.startOutage();

  const problem = { status: 503, code: "service_unavailable" };
  expect((await client.get("/jobs")).body).toMatchObject(problem);
  expect((await client.get("/health")).body).toMatchObject(problem);
  expect((await socket.emitWithAck("job:watch", { jobId: job.id })).error).toMatchObject(problem);
});

test("a connection that stops answering gives a 503 instead of hanging", async () => {
  const { database, server } = await startBehindProxy({ DATABASE_TIMEOUT_SECONDS: "3" });
  const client = server.createClient();

  // A request can miss the frozen connections by opening a new one.
  function fetchStatusAfterFreeze() {
    database.freezeConnections();
    return fetchStatus(client, "/health");
  }

  await expect.poll(fetchStatusAfterFreeze).toBe(503);
});

test("requests succeed again after the outage", async () => {
  const { database, server } = await startBehindProxy();
  const client = server.createClient(await createUser());
  database.startOutage();
  await client.get("/jobs").expect(503);

  database.endOutage();

  await expect.poll(() => fetchStatus(client, "/jobs")).toBe(200);
});

test("a connected client is made to reconnect, and finds the message sent during the gap", async () => {
  const { database, server } = await startBehindProxy();
  const { owner, applicant, thread } = await createJobThread();
  const reconnection = waitForEvent(await connectReconnectingSocket(applicant, server), "connect");
  database.startOutage();
  const message = await createMessage(owner, thread);

  database.endOutage();
  await reconnection;

  expect(await fetchMessages(server.createClient(applicant), thread)).toEqual([message]);
});

test("a client that connects during the outage keeps trying until it succeeds", async () => {
  const { database, server } = await startBehindProxy();
  const user = await createUser();
  const socket = await connectReconnectingSocket(user, server);
  database.startOutage();
  socket.disconnect().connect();
  await server.waitForOutput("service_unavailable");

  database.endOutage();

  await expect.poll(() => socket.connected).toBe(true);
});

test("tasks run again after an outage that began while one was running", async () => {
  const smtpServer = await startSmtpServer({
    beforeReply: () => smtpServer.messages.length === 1 && database.startOutage(),
  });
  const { database, server } = await startBehindProxy({ SMTP_URL: smtpServer.url });
  await createAssignedJob();
  await server.waitForOutput("Task runner exited");

  database.endOutage();
  const { assignee } = await createAssignedJob();

  await expect.poll(() => smtpServer.messages.map(({ to }) => to.text)).toContain(assignee.email);
});

test("live delivery resumes each time that PostgreSQL terminates the connections", async () => {
  const server = await startServerProcess({ PGAPPNAME: "terminated" });
  const { owner, applicant, thread } = await createJobThread();
  const socket = await connectReconnectingSocket(applicant, server);

  // A leak of one connection a round would exhaust the five that the pool has for queries.
  for (let round = 0; round < 5; round += 1) {
    const reconnection = waitForEvent(socket, "connect");
    await pool.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'terminated'`);
    await reconnection;
  }
  const delivery = waitForEvent(socket, "message:new");
  const message = await createMessage(owner, thread);

  expect(await delivery).toEqual(message);
});
