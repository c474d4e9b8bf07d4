// Starts the development server, then Metro, and stops both when either exits.
import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { createInterface } from "node:readline";

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "./expoCli.mjs";

const METRO_PORT = process.env.METRO_PORT ?? "8081";
const LISTENING_MESSAGE = /listening on (?<url>\S+)/;

const children = [];

function stopChildren() {
  for (const child of children) child.kill();
}

function startNodeProcess(commandArguments, options) {
  const child = spawn(process.execPath, commandArguments, options);
  children.push(child);
  return child.on("exit", (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

function startMetro(apiPort) {
  // NativeWind resolves its output against the working directory, which must be the project root.
  startNodeProcess([EXPO_CLI_PATH, "start", "--dev-client", "--port", METRO_PORT], {
    cwd: "dev",
    stdio: "inherit",
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: apiPort },
  });
}

function printInstructions() {
  console.log(`
  Browser preview  http://localhost:${METRO_PORT} (the first load takes about a minute)
  Sign in          Pick a demo member in the developer panel, or enter any e-mail address:
                   its code is printed here.
  Phone            Restart with HOST=0.0.0.0, then scan the QR code with a development build.
  Stop             Ctrl-C
`);
}

if (!existsSync("server/node_modules")) {
  console.error("The server's packages are not installed. Run `npm ci --prefix server` first.");
  process.exit(1);
}

process.on("SIGINT", stopChildren);
process.on("SIGTERM", stopChildren);

const server = startNodeProcess(["dev/main.js", ...process.argv.slice(2)], {
  cwd: "server",
  stdio: ["ignore", "pipe", "inherit"],
});

for await (const line of createInterface({ input: server.stdout })) {
  console.log(line);
  const apiUrl = LISTENING_MESSAGE.exec(line)?.groups.url;
  if (apiUrl) {
    printInstructions();
    startMetro(new URL(apiUrl).port);
  }
}
