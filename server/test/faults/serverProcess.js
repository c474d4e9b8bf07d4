import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { beforeEach, expect, onTestFailed, onTestFinished } from "vitest";
import { DEVELOPMENT_SETTINGS } from "../../dev/developmentSettings.js";
import { createApiClient } from "../support/apiClient.js";
import { startSmtpServer } from "../support/smtpServer.js";
import { clock, databaseUrl, pool, resetDatabase } from "../support/testServer.js";

const MAIN_PATH = fileURLToPath(new URL("../../src/main.js", import.meta.url));

// Tests set their data up through the in-process test server, which runs no tasks. It shares its
// database with the processes, so it must also share their time.
beforeEach(async () => {
  await resetDatabase();
  clock.set(new Date());
});

/** Runs the production entry point on the test file's database, until the test ends. */
export function spawnServerProcess(environment) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: {
      ...process.env,
      ...DEVELOPMENT_SETTINGS,
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: "10",
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
      PUSH_GATEWAY_URL: "",
      ...environment,
    },
  });
  const serverProcess = {
    output: "",
    exitCode: once(child, "close").then(([exitCode]) => exitCode),
    /** Sends `signal`; resolves with the exit code. */
    kill(signal) {
      child.kill(signal);
      return serverProcess.exitCode;
    },
    waitForOutput: (text) => expect.poll(() => serverProcess.output).toContain(text),
  };

  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => (serverProcess.output += chunk));
  }
  onTestFinished(() => serverProcess.kill("SIGKILL"));
  onTestFailed(() => console.error(serverProcess.output.slice(-3000)));
  return serverProcess;
}

/** Spawns a process and waits until it listens. `createClient(user)` sends requests to it. */
export async function startServerProcess(environment = {}) {
  const { SMTP_URL = (await startSmtpServer()).url } = environment;
  const serverProcess = spawnServerProcess({ ...environment, SMTP_URL });
  await serverProcess.waitForOutput("Listening");

  const [, url] = /"url":"(.+?)"/.exec(serverProcess.output);
  const createClient = (user) => ({ ...user, ...createApiClient(url, user?.token) });
  return Object.assign(serverProcess, { url, createClient });
}

export function startServerProcesses(count, environment) {
  return Promise.all(Array.from({ length: count }, () => startServerProcess(environment)));
}

/** Counts the queued or running tasks named `name`. */
export async function countTasks(name) {
  const { rowCount } = await pool.query(
    "SELECT FROM graphile_worker.jobs WHERE task_identifier = $1",
    [name],
  );
  return rowCount;
}
