import { expect, test } from "vitest";
import { createJobThread, createMessage, registerDevice } from "../support/messageFactories.js";
import { runPendingTasks } from "../support/tasks.js";
import { pushGateway } from "../support/testServer.js";

async function queueMessagePush() {
  const { owner: sender, applicant: recipient, thread } = await createJobThread();
  const token = await registerDevice(recipient);
  await createMessage(sender, thread, "File 2030/418");
  return { sender, recipient, thread, token };
}

test("a message push names the sender and links to the thread", async () => {
  const { sender, thread, token } = await queueMessagePush();

  await runPendingTasks();

  expect(pushGateway.getPushes(token)).toMatchObject([
    {
      title: `Av. ${sender.fullName}`,
      body: "Sent you a message",
      data: { url: `yerime://threads/${thread.id}` },
    },
  ]);
});

test("a message push carries no message text", async () => {
  const { token } = await queueMessagePush();

  await runPendingTasks();

  expect(JSON.stringify(pushGateway.getPushes(token)[0])).not.toContain("2030/418");
});

test("a message that is already read is not pushed", async () => {
  const { recipient, thread, token } = await queueMessagePush();
  await recipient.put(`/threads/${thread.id}/read`, { sequence: 1 });

  await runPendingTasks();

  expect(pushGateway.getPushes(token)).toEqual([]);
});

test("a message of a sender who has since been blocked is not pushed", async () => {
  const { sender, recipient, token } = await queueMessagePush();
  await recipient.put(`/me/blocks/${sender.id}`).expect(204);

  await runPendingTasks();

  expect(pushGateway.getPushes(token)).toEqual([]);
});
