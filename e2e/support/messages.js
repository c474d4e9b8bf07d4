import { randomUUID } from "node:crypto";

import { getButton } from "./controls.js";
import { postJob } from "./jobs.js";

/** Posts a job, lets `applicant` apply and opens their thread. Other options override the job's fields. */
export async function createJobThread({ owner, applicant, ...overrides }) {
  const job = await postJob(owner, overrides);
  await applicant.post(`/jobs/${job.id}/apply`, {});
  return owner.post("/threads", { userId: applicant.id, jobId: job.id });
}

export function postMessage(sender, thread, text) {
  return sender.post(`/threads/${thread.id}/messages`, { clientMessageId: randomUUID(), text });
}

export function getComposer(page) {
  return page.getByRole("textbox", { name: "Message", exact: true });
}

/** Types `text` in the open thread and presses Send. */
export async function sendMessage(page, text) {
  await getComposer(page).fill(text);
  await getButton(page, "Send").click();
}

/** @param {"Waiting" | "Sent" | "Read" | "Not sent"} status */
export function getOwnMessages(page, status) {
  return page.getByRole("button", { name: new RegExp(`^You: .*, ${status}$`) });
}
