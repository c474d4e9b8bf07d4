import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve("expo/bin/cli"));

/** No command of this project needs an Expo account or a network. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env };

/** @throws {Error} If the command exits with a non-zero status. */
export function runExpoCommand(commandArguments, { cwd } = {}) {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd,
    env: EXPO_ENVIRONMENT,
    stdio: "inherit",
  });
}
