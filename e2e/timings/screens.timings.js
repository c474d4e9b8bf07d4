import { test } from "@playwright/test";

import { createDataset, getId, getOwnerNumber, getToken } from "../../server/bench/dataset.js";
import { getMedian, printTable } from "../../server/bench/statistics.js";
import { dropDatabase } from "../../server/dev/databaseAdministration.js";
import { startDevServer } from "../../server/dev/startDevServer.js";
import { createDevice, launchApp, openDeepLink, openTab } from "../support/device.js";
import { sendMessage } from "../support/messages.js";
import { installStopwatch, measureRenderTime } from "./stopwatch.js";

const ROUND_COUNT = 5;

const SMALL_INPUT = { userNumber: 21, threadNumber: 11, jobNumber: 3 };
// User 1 has 5,000 jobs, thread 1 has 20,000 messages, and job 1 has 500 applicants.
const LARGE_INPUT = { userNumber: 1, threadNumber: 1, jobNumber: 1 };

const getThreadPath = ({ threadNumber }) => `threads/${getId(threadNumber)}`;
const getJobPath = ({ jobNumber }) => `jobs/${getId(jobNumber)}`;

// Each step starts a new app, at `getLaunchPath` or else on the Messages tab, and times `run`.
const STEPS = {
  "Launch to Open jobs": { getLaunchPath: () => "jobs" },
  Search: { getLaunchPath: () => "jobs", run: (page) => page.getByRole("searchbox").fill("aile") },
  "My jobs": { getLaunchPath: () => "jobs", run: (page) => openTab(page, "My jobs") },
  "Job detail": { isOwner: true, run: (page, input) => openDeepLink(page, getJobPath(input)) },
  Map: { run: (page) => openTab(page, "Map") },
  Calendar: { run: (page) => openTab(page, "Calendar") },
  Profile: { run: (page) => openTab(page, "Profile") },
  Fees: { run: (page) => openDeepLink(page, "fees") },
  Activity: { run: (page) => openDeepLink(page, "notifications") },
  Thread: { run: (page, input) => openDeepLink(page, getThreadPath(input)) },
  "Send a message": { getLaunchPath: getThreadPath, run: (page) => sendMessage(page, "Geldim.") },
};

let dataset;
let server;

test.beforeAll(async () => {
  dataset = await createDataset(1);
  server = await startDevServer({ environment: { DATABASE_URL: dataset.databaseUrl, PORT: "0" } });
});

test.afterAll(async () => {
  await server.close();
  await dropDatabase(dataset.databaseUrl);
});

async function timeStep({ browser, baseURL }, { getLaunchPath, run, isOwner }, input) {
  const token = getToken(isOwner ? getOwnerNumber(dataset, input.jobNumber) : input.userNumber);
  const context = await createDevice(browser, { appUrl: baseURL, apiUrl: server.url, token });
  await installStopwatch(context);
  const page = await context.newPage();

  await launchApp(page, getLaunchPath?.(input) ?? "messages");
  await measureRenderTime(page);
  await run?.(page, input);
  const durationMs = await measureRenderTime(page);

  await context.close();
  return Math.round(durationMs);
}

test("times each screen on small and large accounts", async ({ browser, baseURL }) => {
  const rows = {};
  for (const [name, step] of Object.entries(STEPS)) {
    const small = [];
    const large = [];
    for (let round = 0; round < ROUND_COUNT; round += 1) {
      small.push(await timeStep({ browser, baseURL }, step, SMALL_INPUT));
      large.push(await timeStep({ browser, baseURL }, step, LARGE_INPUT));
    }
    rows[name] = { smallMs: getMedian(small), largeMs: getMedian(large) };
  }
  printTable("Median time from the input to the last change on screen", rows);
});
