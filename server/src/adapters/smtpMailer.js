import nodemailer from "nodemailer";

// A sign-in request waits for the SMTP server, and the app's own timeout is 15 s.
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    /** Resolves when the SMTP server has accepted the message. */
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom, to, subject, text });
    },
  };
}
