import { describe, expect, onTestFinished, test } from "vitest";
import {
  createDatabase,
  createUniqueDatabaseUrl,
  dropDatabase,
} from "../../dev/databaseAdministration.js";
import { buildPurchaseInput } from "../account/accountFixture.js";
import { createAssignedJob } from "../support/jobFactories.js";
import { startSmtpServer } from "../support/smtpServer.js";
import { connectSocket, waitForEvent } from "../support/sockets.js";
import { databaseUrl } from "../support/testServer.js";
import { buildEmail, createUser } from "../support/userFactories.js";
import { createDeferred, startDatabaseProxy } from "./faultyServices.js";
import { countTasks, spawnServerProcess, startServerProcess } from "./serverProcess.js";

describe("start-up", () => {
  test("exits and names a missing setting", async () => {
    const server = spawnServerProcess({ AUTH_SECRET: "" });

    expect(await server.exitCode).toBe(1);
    expect(server.output).toBe("Invalid environment variables:\n  AUTH_SECRET: is required\n");
  });

  test("exits with one line when the database is unreachable", async () => {
    const database = await startDatabaseProxy();
    database.startOutage();

    const server = spawnServerProcess({ DATABASE_URL: database.url });

    expect(await server.exitCode).toBe(1);
    expect(server.output).toMatch(
      /^Cannot connect to PostgreSQL at 127\.0\.0\.1:.*DATABASE_URL.*\n$/,
    );
  });

  test("exits when the database is not migrated", async () => {
    const emptyDatabaseUrl = createUniqueDatabaseUrl(databaseUrl, "yerime_test");
    await createDatabase(emptyDatabaseUrl);
    onTestFinished(() => dropDatabase(emptyDatabaseUrl));

    const server = spawnServerProcess({ DATABASE_URL: emptyDatabaseUrl });

    expect(await server.exitCode).toBe(1);
    expect(server.output).toContain('Run "npm run migrate"');
  });

  test("has neither the development routes nor the fake store", async () => {
    const server = await startServerProcess();
    const user = server.createClient(await createUser());

    const signIn = await user.post("/dev/sessions", { email: user.email });
    const purchase = await user.post("/purchases", buildPurchaseInput(user));

    expect([signIn.body.code, purchase.body.code]).toEqual(["not_found", "receipt_invalid"]);
  });
});

describe("SIGTERM", () => {
  /** Starts a process whose SMTP server holds its reply until the process is shutting down. */
  async function startWithSlowSmtp() {
    const reply = createDeferred();
    const smtpServer = await startSmtpServer({ beforeReply: () => reply.promise });
    const server = await startServerProcess({ SMTP_URL: smtpServer.url });

    async function terminateDuringDelivery() {
      await expect.poll(() => smtpServer.messages).toHaveLength(1);
      server.kill("SIGTERM");
      await server.waitForOutput("Shutting down");
      reply.resolve();
      return server.exitCode;
    }
    return { server, terminateDuringDelivery };
  }

  test("finishes a running request", async () => {
    const { server, terminateDuringDelivery } = await startWithSlowSmtp();

    const [response, exitCode] = await Promise.all([
      server.createClient().post("/auth/code", { email: buildEmail() }),
      terminateDuringDelivery(),
    ]);

    expect([response.status, exitCode]).toEqual([204, 0]);
  });

  test("finishes a running task", async () => {
    const { terminateDuringDelivery } = await startWithSlowSmtp();
    await createAssignedJob();

    const exitCode = await terminateDuringDelivery();

    expect([await countTasks("mailNotification"), exitCode]).toEqual([0, 0]);
  });

  test("closes sockets in a way that makes clients reconnect", async () => {
    const server = await startServerProcess();
    const socket = await connectSocket(await createUser(), { url: server.url });
    const disconnection = waitForEvent(socket, "disconnect");

    const exitCode = await server.kill("SIGTERM");

    expect([await disconnection, exitCode]).toEqual(["transport close", 0]);
  });

  test("exits during a database outage", async () => {
    const database = await startDatabaseProxy();
    const server = await startServerProcess({ DATABASE_URL: database.url });
    database.startOutage();
    await server.createClient().get("/health").expect(503);

    const exitCode = await server.kill("SIGTERM");

    expect(exitCode).toBe(0);
  });
});
