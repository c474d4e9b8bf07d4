import { createAlarm, createNote } from "../../src/modules/calendar/calendarService.js";

export async function seedCalendar({ pool, clock }, { users, jobs }) {
  const target = { jobId: jobs.takenHearing.id, userId: users.elif.id, now: clock.now() };
  await createAlarm(pool, target, { minutesBefore: 30 });
  await createAlarm(pool, target, { minutesBefore: 120 });
  await createNote(pool, target, {
    text: "Duruşma salonu C blok, 4. katta. Önce baro odasından pul alınacak.",
  });
}
