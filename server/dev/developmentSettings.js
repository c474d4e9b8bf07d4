/** Defaults for the settings that production requires, so that development needs none. */
export const DEVELOPMENT_SETTINGS = {
  DATABASE_URL: "postgres://postgres:postgres@localhost:5432/yerime_dev",
  AUTH_SECRET: "development-only-secret-0123456789",
  SMTP_URL: "smtp://localhost",
  MAIL_FROM: "Yerime <no-reply@example.com>",
};

export function getDatabaseUrl() {
  return process.env.DATABASE_URL || DEVELOPMENT_SETTINGS.DATABASE_URL;
}
