import { describe, expect, test } from "vitest";
import {
  buildJobInput,
  createAssignedJob,
  createCancelledJob,
  createCompletedJob,
  createOpenJob,
  getTimeInHours,
} from "../support/jobFactories.js";
import { clock } from "../support/testServer.js";

async function fetchItem(user, job) {
  const response = await user.get(`/me/calendar/${job.id}`).expect(200);
  return response.body;
}

function postNote(user, job, text = "Block C") {
  return user.post(`/jobs/${job.id}/notes`, { text });
}

function postAlarm(user, job, minutesBefore = 30) {
  return user.post(`/jobs/${job.id}/alarms`, { minutesBefore });
}

describe("notes", () => {
  test("edits a note in its position", async () => {
    const { owner, job } = await createOpenJob();
    const { body: note } = await postNote(owner, job, "First");
    await postNote(owner, job, "Second");

    await owner.put(`/notes/${note.id}`, { text: "Edited" });

    const { notes } = await fetchItem(owner, job);
    expect(notes.map(({ text }) => text)).toEqual(["Edited", "Second"]);
  });

  test("deletes a note", async () => {
    const { owner, job } = await createOpenJob();
    const { body: note } = await postNote(owner, job);

    await owner.delete(`/notes/${note.id}`).expect(204);

    expect(await fetchItem(owner, job)).toMatchObject({ notes: [] });
  });

  test("creates one note for a repeated Idempotency-Key", async () => {
    const { owner, job } = await createOpenJob();

    await postNote(owner, job).set("Idempotency-Key", "note-1");
    await postNote(owner, job).set("Idempotency-Key", "note-1");

    const { notes } = await fetchItem(owner, job);
    expect(notes).toHaveLength(1);
  });

  test("refuses more than 500 characters", async () => {
    const { owner, job } = await createOpenJob();

    const response = await postNote(owner, job, "a".repeat(501));

    expect(response.body.errors).toMatchObject([{ field: "text", code: "too_long" }]);
  });

  test("refuses a 51st note", async () => {
    const { owner, job } = await createOpenJob();
    await Promise.all(Array.from({ length: 50 }, () => postNote(owner, job).expect(201)));

    const response = await postNote(owner, job);

    expect(response.body.code).toBe("note_limit_reached");
  });
});

describe("alarms", () => {
  test("stores 5 of 20 concurrent alarms", async () => {
    const { owner, job } = await createOpenJob();

    await Promise.all(Array.from({ length: 20 }, (_, index) => postAlarm(owner, job, index)));

    const { alarms } = await fetchItem(owner, job);
    expect(alarms).toHaveLength(5);
  });

  test("refuses a duplicate", async () => {
    const { owner, job } = await createOpenJob();
    await postAlarm(owner, job);

    const response = await postAlarm(owner, job);

    expect(response.body.code).toBe("alarm_duplicate");
  });

  test("refuses a time that has passed", async () => {
    const { owner, job } = await createOpenJob({ startAt: getTimeInHours(1) });

    const response = await postAlarm(owner, job, 60);

    expect(response.body.code).toBe("alarm_in_past");
  });

  test("refuses a cancelled job", async () => {
    const { owner, job } = await createCancelledJob();

    const response = await postAlarm(owner, job);

    expect(response.body.code).toBe("job_status_conflict");
  });

  test("refuses a job that was completed before its start", async () => {
    const { owner, job } = await createCompletedJob();

    const response = await postAlarm(owner, job);

    expect(response.body.code).toBe("job_status_conflict");
  });

  test("drops an alarm whose time has passed", async () => {
    const { owner, job } = await createOpenJob({ startAt: getTimeInHours(2) });
    await postAlarm(owner, job, 60);
    await postAlarm(owner, job, 30);

    clock.advance({ hours: 1 });

    expect(await fetchItem(owner, job)).toMatchObject({ alarms: [{ minutesBefore: 30 }] });
  });

  test("moves only the remaining alarms when the job is postponed", async () => {
    const { owner, job } = await createOpenJob({ startAt: getTimeInHours(2) });
    await postAlarm(owner, job, 60);
    await postAlarm(owner, job, 30);
    clock.advance({ hours: 1 });

    await owner.put(`/jobs/${job.id}`, buildJobInput()).expect(200);

    expect(await fetchItem(owner, job)).toMatchObject({ alarms: [{ minutesBefore: 30 }] });
  });

  test("deletes an alarm", async () => {
    const { owner, job } = await createOpenJob();
    const { body: alarm } = await postAlarm(owner, job);

    await owner.delete(`/alarms/${alarm.id}`).expect(204);

    expect(await fetchItem(owner, job)).toMatchObject({ alarms: [] });
  });

  test.each(["owner", "assignee"])("a cancellation deletes the alarms of the %s", async (role) => {
    const { job, ...users } = await createAssignedJob();
    await postAlarm(users[role], job).expect(201);

    await users.owner.post(`/jobs/${job.id}/cancel`);

    expect(await fetchItem(users[role], job)).toMatchObject({ alarms: [] });
  });
});

describe("the job's other party", () => {
  async function createPrivateRecords() {
    const { owner, assignee, job } = await createAssignedJob();
    const { body: note } = await postNote(assignee, job).expect(201);
    const { body: alarm } = await postAlarm(assignee, job).expect(201);
    return { owner, job, ids: { notes: note.id, alarms: alarm.id } };
  }

  test("reads neither notes nor alarms", async () => {
    const { owner, job } = await createPrivateRecords();

    expect(await fetchItem(owner, job)).toMatchObject({ notes: [], alarms: [] });
  });

  test.each([
    ["put", "notes", { text: "Changed" }],
    ["delete", "notes", undefined],
    ["delete", "alarms", undefined],
  ])("gets 404 for %s /%s/:id", async (method, resource, body) => {
    const { owner, ids } = await createPrivateRecords();

    const response = await owner[method](`/${resource}/${ids[resource]}`, body);

    expect(response.status).toBe(404);
  });
});
