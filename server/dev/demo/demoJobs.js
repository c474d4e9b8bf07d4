import { addHours } from "date-fns/addHours";
import { min } from "date-fns/min";
import { subHours } from "date-fns/subHours";
import sql from "sql-template-tag";
import { queryRow } from "../../src/db/query.js";
import { saveCaseDetails } from "../../src/modules/handover/caseDetailsService.js";
import { markPayment } from "../../src/modules/handover/feeService.js";
import { applyToJob } from "../../src/modules/jobs/applicationService.js";
import { performJobAction } from "../../src/modules/jobs/jobActionService.js";
import { createJob } from "../../src/modules/jobs/jobCreationService.js";
import { rateJob } from "../../src/modules/reviews/reviewService.js";
import { getStartOfTurkeyDay } from "../../src/utils/turkeyTime.js";
import { DEMO_COMPLETED_JOBS, DEMO_JOBS, DEMO_OPEN_JOBS } from "./demoJobPostings.js";

const APPLICATION_MESSAGES = [
  "O gün aynı adliyede duruşmam var. Tutanağı öğlene kadar iletirim.",
  "Sabah saatlerinde müsaitim.",
];

const CASE_DETAILS = {
  fileNumber: "2026/418 E.",
  representedSide: "Davacı",
  instructions: "Bilirkişi raporuna karşı beyanda bulunmak için iki hafta süre isteyiniz.",
};

const REVIEWS_BY_OWNER = [
  { stars: 5, comment: "Dosyaya hazırlıklı girdi, tutanağı bir saat içinde iletti." },
  { stars: 5, comment: "Titiz ve ulaşılabilir bir meslektaş. Teşekkür ederim." },
  { stars: 4, comment: "Görev eksiksiz yapıldı." },
];

const REVIEWS_BY_ASSIGNEE = [
  { stars: 5, comment: "Talimatlar açıktı, ücret aynı gün ödendi." },
  { stars: 4, comment: "Belgeler zamanında ulaştı." },
];

/** Takes one demo job from its posting to its `status`, and returns the resulting job. */
async function seedJob(dependencies, { users, now }, demoJob) {
  const { pool, clock } = dependencies;
  const { dayOffset, time, input, applicants = [], status = "open" } = demoJob;
  const [hours, minutes] = time.split(":").map(Number);
  const startAt = addHours(getStartOfTurkeyDay(now), 24 * dayOffset + hours);
  startAt.setUTCMinutes(minutes);
  const postedAt = min([subHours(startAt, 72), subHours(now, 2)]);
  const ownerId = users[demoJob.owner].id;
  const venue = await queryRow(pool, sql`SELECT id FROM venues WHERE name = ${input.venueName}`);

  clock.set(postedAt);
  const job = await createJob(dependencies, {
    ownerId,
    input: { ...input, startAt, venueId: venue.id },
  });
  const buildTarget = (userId, date) => ({ jobId: job.id, userId, now: date });

  const applications = [];
  for (const [index, key] of applicants.entries()) {
    const target = buildTarget(users[key].id, addHours(postedAt, index / 4));
    const message = APPLICATION_MESSAGES[index];
    applications.push(await applyToJob(dependencies, target, { message }));
  }
  if (status === "open") return job;

  const performAction = (userId, date, action, actionInput) =>
    performJobAction(pool, { ...buildTarget(userId, date), action, input: actionInput });
  const [{ id: applicationId, applicantId: assigneeId }] = applications;
  const assignedAt = addHours(postedAt, 1);
  await saveCaseDetails(pool, buildTarget(ownerId, assignedAt), CASE_DETAILS);
  const assignedJob = await performAction(ownerId, assignedAt, "assign", { applicationId });
  if (status === "assigned") return assignedJob;
  if (status === "cancelled") return performAction(ownerId, addHours(postedAt, 2), "cancel");

  const claimedJob = await performAction(assigneeId, addHours(startAt, 2), "mark-done", {
    summary: "İşlem talimata uygun olarak yapıldı. Beyan için iki hafta süre verildi.",
    nextHearingAt: input.type === "hearing" ? addHours(startAt, 12 * 7 * 24) : null,
    expensesKurus: 8500,
  });
  if (status === "done_claimed") return claimedJob;
  return performAction(ownerId, addHours(startAt, 4), "confirm-done");
}

async function seedReviewsAndPayment(pool, job, index) {
  const now = addHours(job.startAt, 5);
  const parties = [
    { userId: job.ownerId, reviews: REVIEWS_BY_OWNER },
    { userId: job.assigneeId, reviews: REVIEWS_BY_ASSIGNEE },
  ];

  for (const { userId, reviews } of parties) {
    await rateJob(pool, { jobId: job.id, userId, now }, reviews[index % reviews.length]);
    if (index % 2 === 0) {
      await markPayment(
        pool,
        { assignmentId: job.assignment.id, userId, now },
        { isSettled: true },
      );
    }
  }
}

/** Creates the demo jobs, and returns those of `DEMO_JOBS` by key as `jobs`. */
export async function seedJobs(dependencies, { users }) {
  const context = { users, now: dependencies.clock.now() };

  // Oldest first, since notifications are listed in the order of their creation.
  for (const [index, demoJob] of [...DEMO_COMPLETED_JOBS.entries()].reverse()) {
    const job = await seedJob(dependencies, context, demoJob);
    await seedReviewsAndPayment(dependencies.pool, job, index);
  }
  for (const demoJob of DEMO_OPEN_JOBS) await seedJob(dependencies, context, demoJob);

  const jobs = {};
  for (const [key, demoJob] of Object.entries(DEMO_JOBS)) {
    jobs[key] = await seedJob(dependencies, context, demoJob);
  }
  return { jobs };
}
