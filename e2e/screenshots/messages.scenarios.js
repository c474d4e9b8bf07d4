import { getButton } from "../support/controls.js";
import { goOffline, goOnline, openDeepLink } from "../support/device.js";
import {
  createJobThread,
  getComposer,
  getOwnMessages,
  postMessage,
  sendMessage,
} from "../support/messages.js";
import { defineScenario } from "../support/scenarios.js";
import { buildLongText } from "../support/text.js";

async function createLongTextThread({ user, createUser }) {
  const applicant = await createUser({ fullName: buildLongText(80) });
  const thread = await createJobThread({ owner: user, applicant, title: buildLongText(80) });
  await postMessage(
    applicant,
    thread,
    `https://example.com/${"dosya".repeat(16)} ${buildLongText(899)}`,
  );
  return thread;
}

defineScenario("thread-list", {
  setUp: async ({ createUser }) => ({ user: await createUser(), path: "messages", createUser }),
  requestPath: /^\/threads$/,
  getContent: (page) => page.getByRole("heading", { name: "No messages yet" }),
  hasOfflineState: false,
  states: {
    async threads(page, { user, createUser }) {
      const conversations = [
        { title: "Petition filing", text: "Payment sent. Have a good week.", isOwn: true },
        { title: "Preliminary hearing", text: "Yes, I can look at the file before noon." },
        { title: "Witness hearing", text: "I am outside the courtroom, we are third on the list." },
      ];
      for (const { title, text, isOwn } of conversations) {
        const applicant = await createUser();
        await postMessage(
          isOwn ? user : applicant,
          await createJobThread({ owner: user, applicant, title }),
          text,
        );
        await page.getByText(text).waitFor();
      }
    },
    async "long-text"(page, data) {
      await createLongTextThread(data);
      await page.getByText("https://example.com/").waitFor();
    },
    async offline(page) {
      await goOffline(page);
      await page.getByRole("status").getByText("Offline").waitFor();
    },
  },
});

defineScenario("thread", {
  async setUp({ createUser }) {
    const user = await createUser();
    const applicant = await createUser();
    const thread = await createJobThread({ owner: user, applicant });
    return { user, applicant, thread, path: `threads/${thread.id}`, createUser };
  },
  requestPath: /^\/threads\/.+\/messages$/,
  getContent: (page) => page.getByText("No messages yet"),
  hasOfflineState: false,
  states: {
    async messages(page, { user, applicant, thread }) {
      await postMessage(
        user,
        thread,
        "Good morning. The questions for both witnesses are on the job page.",
      );
      await applicant.put(`/threads/${thread.id}/read`, { sequence: 1 });
      await postMessage(applicant, thread, "Good morning, I have read them.");
      await postMessage(applicant, thread, "I am outside the courtroom, we are third on the list.");
      await sendMessage(page, "Good luck.");
      await getOwnMessages(page, "Sent").waitFor();
    },
    async "message-menu"(page) {
      await page.getByText("I have read them").click({ delay: 1000 });
      await getButton(page, "Report message").waitFor();
    },
    async offline(page) {
      await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
      await goOffline(page);
      await sendMessage(page, "Thank you. Please ask for two weeks.");
      await getOwnMessages(page, "Waiting").waitFor();
    },
    async "read-only"(page, { user, applicant }) {
      await applicant.put(`/me/blocks/${user.id}`);
      await goOnline(page);
      await getOwnMessages(page, "Not sent").waitFor();
      await getComposer(page).waitFor({ state: "hidden" });
    },
    async "long-text"(page, data) {
      const thread = await createLongTextThread(data);
      await openDeepLink(page, `threads/${thread.id}`);
      await page.getByText("https://example.com/").waitFor();
      await getComposer(page).fill(buildLongText(1020));
    },
  },
});
