import { parseArgs } from "node:util";
import { DATABASE_SETTING_NAMES, loadConfig } from "../src/config.js";
import { connectPool } from "../src/db/pool.js";
import { runEntryPoint } from "../src/lifecycle.js";
import { createLogger } from "../src/logger.js";
import { formatImportReport } from "../src/modules/venueImport/importReport.js";
import { importVenues } from "../src/modules/venueImport/venueImportService.js";

const USAGE = `Usage: npm run import-venues -- [--dry-run] [--encoding NAME] FILE

FILE is Overpass JSON, GeoJSON, or CSV with the columns kind, name, lat and lng.

  --dry-run        Print the report and change nothing
  --encoding NAME  The encoding of FILE, such as windows-1254 (default: utf-8)`;

const OPTIONS = {
  "dry-run": { type: "boolean" },
  encoding: { type: "string" },
  help: { type: "boolean" },
};

await runEntryPoint(async () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1) throw new Error(USAGE);

  const [filePath] = positionals;
  const { encoding, "dry-run": isDryRun } = values;
  const config = loadConfig({ settingNames: DATABASE_SETTING_NAMES });
  const pool = await connectPool(config, createLogger(config));
  const clock = { now: () => new Date() };
  try {
    const report = await importVenues({ pool, clock }, { filePath, encoding, isDryRun });
    console.log(formatImportReport(report));
    if (isDryRun) console.log("Dry run: nothing was changed.");
  } catch (cause) {
    throw new Error(`Nothing was imported from ${filePath}. ${cause.message}`, { cause });
  } finally {
    await pool.end();
  }
});
