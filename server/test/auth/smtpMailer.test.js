import { expect, test, vi } from "vitest";
import { createSmtpMailer } from "../../src/adapters/smtpMailer.js";
import { startSmtpServer } from "../support/smtpServer.js";

const MAIL_FROM = "Yerime <no-reply@example.com>";
const MESSAGE = { to: "elif@example.com", subject: "Giriş kodunuz", text: "Çağlayan, İstanbul\n" };

test("delivers Turkish text from MAIL_FROM", async () => {
  const smtpServer = await startSmtpServer();

  await createSmtpMailer({ smtpUrl: smtpServer.url, mailFrom: MAIL_FROM }).sendMail(MESSAGE);

  expect(smtpServer.messages).toMatchObject([
    {
      ...MESSAGE,
      from: { value: [{ name: "Yerime", address: "no-reply@example.com" }] },
      to: { text: MESSAGE.to },
    },
  ]);
});

test("authenticates with the percent-encoded credentials of SMTP_URL", async () => {
  const onAuth = vi.fn((_credentials, _session, callback) => callback(null, { user: "mailer" }));
  const { url } = await startSmtpServer({ authOptional: false, onAuth });
  const smtpUrl = url.replace("//", "//mailer:p%40ss@");

  await createSmtpMailer({ smtpUrl, mailFrom: MAIL_FROM }).sendMail(MESSAGE);

  expect(onAuth.mock.calls[0][0]).toMatchObject({ username: "mailer", password: "p@ss" });
});

test("rejects when the SMTP server refuses the message", async () => {
  const { url } = await startSmtpServer({ beforeReply: () => Promise.reject(new Error("Full")) });

  const delivery = createSmtpMailer({ smtpUrl: url, mailFrom: MAIL_FROM }).sendMail(MESSAGE);

  await expect(delivery).rejects.toThrow("Full");
});
