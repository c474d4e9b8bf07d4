import { parseArgs } from "node:util";
import { runEntryPoint, waitForShutdownSignal } from "../src/lifecycle.js";
import { createUniqueDatabaseUrl, dropDatabase } from "./databaseAdministration.js";
import { getDatabaseUrl } from "./developmentSettings.js";
import { readSignInCode } from "./fakeMailer.js";
import { startDevServer } from "./startDevServer.js";

const COMMAND_OPTIONS = {
  "no-seed": { type: "boolean" },
  "temporary-database": { type: "boolean" },
};

function printSignInCode(message) {
  const code = readSignInCode(message);
  if (code) console.log(`Sign-in code for ${message.to}: ${code}`);
}

async function runServer({ databaseUrl, shouldSeed }) {
  const environment = { ...process.env, DATABASE_URL: databaseUrl };
  const server = await startDevServer({ environment, shouldSeed, onMail: printSignInCode });
  console.log(`Yerime API listening on ${server.url}`);

  await waitForShutdownSignal(server.dependencies.logger);
  await server.close();
}

await runEntryPoint(async () => {
  const { values: options } = parseArgs({ options: COMMAND_OPTIONS });
  const shouldSeed = !options["no-seed"];
  if (!options["temporary-database"])
    return runServer({ databaseUrl: getDatabaseUrl(), shouldSeed });

  const databaseUrl = createUniqueDatabaseUrl(getDatabaseUrl(), "yerime_temporary");
  await runServer({ databaseUrl, shouldSeed }).finally(() => dropDatabase(databaseUrl));
});
