import { foregroundApp, goOffline, goOnline, openTab, restartApp } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { postJob } from "./support/jobs.js";
import { createJobThread, getOwnMessages, postMessage, sendMessage } from "./support/messages.js";

/** Makes the page's socket drop the first frame that confirms a message, and close instead. */
async function dropFirstAcknowledgement(page) {
  const droppedFrames = [];

  await page.routeWebSocket(/\/socket\.io\//, (socket) => {
    socket.connectToServer().onMessage((frame) => {
      if (droppedFrames.length > 0 || !frame.includes("clientMessageId")) return socket.send(frame);
      droppedFrames.push(frame);
      return socket.close();
    });
  });
  return droppedFrames;
}

test("an applicant and the owner have a live conversation", async ({ createUser, openApp }) => {
  const owner = await createUser();
  const applicant = await createUser();
  const job = await postJob(owner);
  await applicant.post(`/jobs/${job.id}/apply`, {});
  const ownerPage = await openApp(owner);
  const applicantPage = await openApp(applicant, { path: `jobs/${job.id}` });

  await applicantPage.getByRole("button", { name: /^Message/ }).click();
  await sendMessage(applicantPage, "Which courtroom is it?");
  await expect(getOwnMessages(applicantPage, "Sent")).toBeVisible();
  await expect(ownerPage.getByRole("tab", { name: /^Messages/ })).toContainText("1");

  await openTab(ownerPage, "Messages");
  await ownerPage
    .getByRole("button", { name: /Which courtroom is it\?.*1 unread message/ })
    .click();
  await expect(getOwnMessages(applicantPage, "Read")).toBeVisible();

  await sendMessage(ownerPage, "Second floor, room 12.");
  await expect(applicantPage.getByText("Second floor, room 12.")).toBeVisible();
});

test("offline messages arrive once and in order after a restart and a lost acknowledgement", async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const applicant = await createUser();
  const thread = await createJobThread({ owner, applicant });
  const path = `threads/${thread.id}`;
  const page = await openApp(owner, { path });
  await expect(page.getByText("No messages yet")).toBeVisible();
  await goOffline(page);
  for (const text of ["First", "Second", "Third"]) await sendMessage(page, text);
  // Backgrounding writes the throttled cache, which holds the thread.
  await foregroundApp(page);
  await restartApp(page, path);
  await expect(getOwnMessages(page, "Waiting")).toHaveCount(3);
  const droppedFrames = await dropFirstAcknowledgement(page);

  await goOnline(page);

  await expect(getOwnMessages(page, "Sent")).toHaveCount(3);
  expect(droppedFrames).toHaveLength(1);
  const { items: messages } = await applicant.get(`/${path}/messages`);
  expect(messages.map(({ text }) => text)).toEqual(["Third", "Second", "First"]);
});

test("a message that was missed offline appears after reconnecting", async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const applicant = await createUser();
  const thread = await createJobThread({ owner, applicant });
  const page = await openApp(owner, { path: `threads/${thread.id}` });
  await expect(page.getByText("No messages yet")).toBeVisible();
  await goOffline(page);
  await postMessage(applicant, thread, "We are third on the list.");

  await goOnline(page);

  await expect(page.getByText("We are third on the list.")).toBeVisible();
});
