import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

/**
 * Starts an SMTP server on loopback for the rest of the test. It adds each parsed message to
 * `messages`, then awaits `beforeReply`, whose rejection refuses the message.
 */
export async function startSmtpServer({ beforeReply, ...options } = {}) {
  const messages = [];

  async function receiveMessage(stream) {
    messages.push(await simpleParser(stream));
    await beforeReply?.();
  }

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, _session, callback) => receiveMessage(stream).then(callback, callback),
    ...options,
  });
  // A killed client resets its connection.
  server.on("error", () => {});
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  return { url: `smtp://127.0.0.1:${listener.address().port}`, messages };
}
