import { expect, test } from "vitest";
import { DEVELOPMENT_SETTINGS } from "../dev/developmentSettings.js";
import { DATABASE_SETTING_NAMES, loadConfig } from "../src/config.js";
import { OPERATIONS_MANUAL } from "./support/operationsManual.js";

function loadWith(environment) {
  return loadConfig({ environment, defaults: DEVELOPMENT_SETTINGS });
}

test("names every missing required setting", () => {
  expect(() => loadConfig({ environment: { SMTP_URL: "" } })).toThrow(
    /DATABASE_URL: is required\n.*AUTH_SECRET: is required\n.*SMTP_URL: is required\n.*MAIL_FROM: is/,
  );
});

test.each([
  ["AUTH_SECRET", "short"],
  ["PORT", "80a"],
  ["TRUST_PROXY", "true"],
  ["DATABASE_POOL_SIZE", "5"],
  ["LIMIT_JOBS", "0"],
  ["PUSH_GATEWAY_URL", "gorush:8088"],
])("refuses %s=%s", (name, value) => {
  expect(() => loadWith({ [name]: value })).toThrow(`${name}: must`);
});

test("keeps an invalid SMTP_URL's password out of the error", () => {
  expect(() => loadWith({ SMTP_URL: "user:hunter2@example.com" })).toThrow(
    /SMTP_URL: must be a URL that starts with smtp:\/\/ or smtps:\/\/$/,
  );
});

test("listens on loopback, trusts no proxy and refuses sandbox purchases by default", () => {
  expect(loadWith({})).toMatchObject({
    host: "127.0.0.1",
    trustProxy: 0,
    allowSandboxPurchases: false,
  });
});

test("requires only DATABASE_URL for a database command", () => {
  const environment = { DATABASE_URL: "postgres://localhost/yerime" };

  const config = loadConfig({ environment, settingNames: DATABASE_SETTING_NAMES });

  expect(config.databaseUrl).toBe(environment.DATABASE_URL);
});

test("docs/operations.md lists every setting", () => {
  const names = Object.keys(loadWith({})).map((key) => key.replace(/[A-Z]/g, "_$&").toUpperCase());

  expect(names.filter((name) => !OPERATIONS_MANUAL.includes(`\`${name}\``))).toEqual([]);
});
