import { expect, test, vi } from "vitest";
import { createNotifications } from "../support/notificationFactories.js";
import { runPendingTasks } from "../support/tasks.js";
import { mailer } from "../support/testServer.js";
import { createUser, createUsers } from "../support/userFactories.js";

test.each([
  ["en", "You were assigned a job: 5 March 10:00, Ankara"],
  ["tr", "Görevlendirildiniz: 5 Mart 10:00, Ankara"],
])("mails a user whose language is %s", async (language, subject) => {
  const user = await createUser({ language });
  await createNotifications([user], { sendsMail: true });

  await runPendingTasks();

  expect(mailer.messages).toMatchObject([{ to: user.email, subject }]);
});

test("identifies the job in the mail", async () => {
  await createNotifications([await createUser()], { sendsMail: true });

  await runPendingTasks();

  expect(mailer.messages[0].text).toContain(
    "Witness hearing\nHearing · Ankara Adliyesi · 5 March 10:00\nAltındağ, Ankara",
  );
});

test("sends no mail without sendsMail", async () => {
  await createNotifications([await createUser()]);

  await runPendingTasks();

  expect(mailer.messages).toEqual([]);
});

test("retries only the mail that failed", async () => {
  const users = await createUsers(2);
  await createNotifications(users, { sendsMail: true });
  vi.spyOn(mailer, "sendMail").mockRejectedValueOnce(new Error("SMTP timeout"));

  await runPendingTasks({ allowFailures: true });
  await runPendingTasks();

  expect(mailer.messages.map(({ to }) => to).sort()).toEqual(
    users.map(({ email }) => email).sort(),
  );
});

test("sends no mail to a user who has since been deleted", async () => {
  const user = await createUser();
  await createNotifications([user], { sendsMail: true });
  await user.delete("/me").expect(204);

  await runPendingTasks();

  expect(mailer.messages).toEqual([]);
});
