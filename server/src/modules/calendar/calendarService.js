import { subMinutes } from "date-fns/subMinutes";
import { runInTransaction } from "../../db/transaction.js";
import { ApiError } from "../../http/apiError.js";
import { lockJobRow } from "../jobs/jobQueries.js";
import { lockActingUser } from "../users/userLocks.js";
import { insertAlarm } from "./alarmQueries.js";
import { findCalendarItem } from "./calendarQueries.js";
import { upsertNote } from "./noteQueries.js";

const MAX_ALARMS_PER_ITEM = 5;
const MAX_NOTES_PER_ITEM = 50;

/** @throws {ApiError} `not_found` if `target.jobId` is not on the calendar of `target.userId`. */
export async function getCalendarItem(database, target) {
  const item = await findCalendarItem(database, target);
  if (!item) throw new ApiError("not_found");
  return item;
}

async function lockCalendarItem(client, target) {
  await lockActingUser(client, target.userId);
  await lockJobRow(client, target.jobId);
  return getCalendarItem(client, target);
}

export function createNote(pool, target, { text, idempotencyKey }) {
  return runInTransaction(pool, async (client) => {
    const { notes } = await lockCalendarItem(client, target);
    const note = await upsertNote(client, { ...target, text, idempotencyKey });

    const otherNotes = notes.filter(({ id }) => id !== note.id);
    if (otherNotes.length >= MAX_NOTES_PER_ITEM) throw new ApiError("note_limit_reached");
    return note;
  });
}

export function createAlarm(pool, target, { minutesBefore }) {
  return runInTransaction(pool, async (client) => {
    const { state, status, startAt, alarms } = await lockCalendarItem(client, target);
    if (state !== "active" || status === "completed") throw new ApiError("job_status_conflict");
    if (subMinutes(startAt, minutesBefore) <= target.now) throw new ApiError("alarm_in_past");
    if (alarms.some((alarm) => alarm.minutesBefore === minutesBefore)) {
      throw new ApiError("alarm_duplicate");
    }
    if (alarms.length >= MAX_ALARMS_PER_ITEM) throw new ApiError("alarm_limit_reached");

    return insertAlarm(client, { ...target, minutesBefore });
  });
}
