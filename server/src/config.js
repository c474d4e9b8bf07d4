import { bool, cleanEnv, EnvError, host, makeValidator, str } from "envalid";

function createIntegerValidator(minimum, maximum = 2 ** 31 - 1) {
  return makeValidator((input) => {
    const value = Number(input);
    if (/^\d+$/.test(input) && value >= minimum && value <= maximum) return value;
    throw new EnvError(`must be an integer from ${minimum} to ${maximum}`);
  });
}

const positiveInteger = createIntegerValidator(1);
const port = createIntegerValidator(0, 65535);
// Five connections only listen, for tasks and for other processes' socket events.
const poolSize = createIntegerValidator(10);

const secret = makeValidator((input) => {
  if (input.length >= 32) return input;
  throw new EnvError("must have at least 32 characters");
});

/** Unlike envalid's `url`, this keeps the value, which may hold a password, out of the error. */
function createUrlValidator(...protocols) {
  return makeValidator((input) => {
    if (protocols.includes(URL.parse(input)?.protocol)) return input;
    throw new EnvError(`must be a URL that starts with ${protocols.join("// or ")}//`);
  });
}

const httpUrl = createUrlValidator("http:", "https:");
const smtpUrl = createUrlValidator("smtp:", "smtps:");
const OPTIONAL = { default: undefined };

const SETTINGS = {
  DATABASE_URL: str(),
  DATABASE_POOL_SIZE: poolSize({ default: 20 }),
  DATABASE_TIMEOUT_SECONDS: createIntegerValidator(1, 3600)({ default: 20 }),
  LOG_LEVEL: str({ default: "info", choices: ["debug", "info", "warn", "error", "silent"] }),

  AUTH_SECRET: secret(),
  SMTP_URL: smtpUrl(),
  MAIL_FROM: str(),

  HOST: host({ default: "127.0.0.1" }),
  PORT: port({ default: 3000 }),
  TRUST_PROXY: createIntegerValidator(0)({ default: 0 }),

  PUSH_GATEWAY_URL: httpUrl(OPTIONAL),
  PUSH_IOS_TOPIC: str({ default: "com.yerime.app" }),

  APP_STORE_BUNDLE_ID: str(OPTIONAL),
  APP_STORE_ROOT_CERTIFICATE_PATH: str(OPTIONAL),
  GOOGLE_PLAY_PACKAGE_NAME: str(OPTIONAL),
  GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: str(OPTIONAL),
  GOOGLE_PLAY_API_URL: httpUrl({ default: "https://androidpublisher.googleapis.com" }),
  ALLOW_SANDBOX_PURCHASES: bool({ default: false }),

  SWEEP_INTERVAL_SECONDS: createIntegerValidator(1, 3600)({ default: 60 }),
  TASK_LOCK_TIMEOUT_SECONDS: positiveInteger({ default: 120 }),

  LIMIT_SIGN_IN_REQUESTS_PER_IP: positiveInteger({ default: 2000 }),
  LIMIT_JOBS: positiveInteger({ default: 200 }),
  LIMIT_APPLICATIONS: positiveInteger({ default: 300 }),
  LIMIT_THREADS: positiveInteger({ default: 100 }),
  LIMIT_MESSAGES: positiveInteger({ default: 1000 }),
  LIMIT_UPLOADS: positiveInteger({ default: 200 }),
  LIMIT_PURCHASES: positiveInteger({ default: 300 }),
  LIMIT_REPORTS: positiveInteger({ default: 30 }),
  LIMIT_EXPORTS: positiveInteger({ default: 20 }),
};

/** The settings of a command that only uses the database. Its statements have no timeout. */
export const DATABASE_SETTING_NAMES = ["DATABASE_URL", "DATABASE_POOL_SIZE", "LOG_LEVEL"];

function assertNoErrors({ errors }) {
  const lines = Object.entries(errors).map(
    ([name, error]) => `  ${name}: ${error instanceof EnvError ? error.message : "is required"}`,
  );
  if (lines.length > 0) throw new Error(`Invalid environment variables:\n${lines.join("\n")}`);
}

function toCamelCase(name) {
  return name.toLowerCase().replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
}

/**
 * Returns the settings under camelCase keys: `DATABASE_URL` becomes `databaseUrl`. An empty
 * variable counts as unset, and an unset one takes its value from `defaults`.
 *
 * @throws {Error} Naming each of `settingNames` that is missing or invalid.
 */
export function loadConfig({
  environment = process.env,
  defaults = {},
  settingNames = Object.keys(SETTINGS),
} = {}) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const validators = Object.fromEntries(settingNames.map((name) => [name, SETTINGS[name]]));
  const values = cleanEnv({ ...defaults, ...variables }, validators, { reporter: assertNoErrors });
  return Object.fromEntries(settingNames.map((name) => [toCamelCase(name), values[name]]));
}
