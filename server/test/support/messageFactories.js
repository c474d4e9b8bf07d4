import { randomUUID } from "node:crypto";
import { createJobWithApplications } from "./jobFactories.js";

/** Creates a job with one applicant and their thread, which is returned as the owner sees it. */
export async function createJobThread(options) {
  const { owner, job, applicants } = await createJobWithApplications(options);
  const [applicant] = applicants;
  const response = await owner
    .post("/threads", { userId: applicant.id, jobId: job.id })
    .expect(200);
  return { owner, applicant, job, thread: response.body };
}

export function buildMessageInput(text = "Good morning.") {
  return { clientMessageId: randomUUID(), text };
}

export async function createMessage(sender, thread, text) {
  const response = await sender
    .post(`/threads/${thread.id}/messages`, buildMessageInput(text))
    .expect(201);
  return response.body;
}

/** Returns `thread` as `user` now sees it. */
export async function fetchThread(user, thread) {
  const response = await user.get(`/threads/${thread.id}`).expect(200);
  return response.body;
}

/** Returns the newest 100 messages of `thread`, newest first. */
export async function fetchMessages(user, thread) {
  const response = await user.get(`/threads/${thread.id}/messages?limit=100`).expect(200);
  return response.body.items;
}

/** Registers a device for the session of `user` and returns its push token. */
export async function registerDevice(user, { token = randomUUID(), platform = "ios" } = {}) {
  await user.put("/me/push-token", { token, platform }).expect(204);
  return token;
}
