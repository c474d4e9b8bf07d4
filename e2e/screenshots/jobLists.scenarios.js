import { getButton } from "../support/controls.js";
import { foregroundApp } from "../support/device.js";
import { expect } from "../support/fixtures.js";
import { createAssignedJob, postJob } from "../support/jobs.js";
import { exchangeReviews, JOB_SAMPLES } from "../support/jobSamples.js";
import { defineScenario } from "../support/scenarios.js";
import { buildLongText } from "../support/text.js";

async function openFilter(page, name) {
  await getButton(page, name).click();
  await expect(page.getByRole("dialog", { name })).toBeVisible();
}

defineScenario("jobs-open", {
  setUp: async ({ createUser, advanceTimeTo }) => {
    const firstOwner = await createUser();
    const secondOwner = await createUser();
    await exchangeReviews(secondOwner, firstOwner);
    const job = await postJob(firstOwner, JOB_SAMPLES.hearing);
    await secondOwner.post(`/jobs/${job.id}/apply`, {});
    await postJob(secondOwner, JOB_SAMPLES.fileReview);
    await postJob(firstOwner, JOB_SAMPLES.enforcement);
    return {
      advanceTimeTo,
      user: await createUser(),
      longNameOwner: await createUser({ fullName: buildLongText(80) }),
    };
  },
  requestPath: /^\/jobs$/,
  getContent: (page) => page.getByText(JOB_SAMPLES.fileReview.title),
  states: {
    "long-text": async (page, { user, longNameOwner }) => {
      const job = await postJob(longNameOwner, JOB_SAMPLES.longText);
      await user.post(`/jobs/${job.id}/apply`, {});
      await foregroundApp(page);
      await expect(page.getByText("You applied")).toBeVisible();
    },
    "city-filter": (page) => openFilter(page, "City"),
    "empty-city": async (page) => {
      await page.getByRole("radio", { name: "Erzurum" }).click();
      await expect(page.getByRole("button", { name: "Follow Erzurum" })).toBeVisible();
    },
    "type-filter": (page) => openFilter(page, "Type"),
    "date-filter": async (page) => {
      await page.getByRole("radio", { name: "Hearing" }).click();
      await openFilter(page, "Date");
    },
    "no-matches": async (page) => {
      await page.getByRole("radio", { name: "Next 7 days" }).click();
      await expect(page.getByText("No matching jobs")).toBeVisible();
    },
    empty: async (page, { advanceTimeTo }) => {
      await advanceTimeTo("2027-01-16T09:00:00+03:00");
      await getButton(page, "Clear filters").click();
      await expect(page.getByText("No jobs yet")).toBeVisible();
    },
  },
});

defineScenario("jobs-mine", {
  setUp: async ({ createUser }) => {
    const otherUser = await createUser();
    const user = await createUser();
    await createAssignedJob({ owner: otherUser, assignee: user, ...JOB_SAMPLES.hearing });
    const givenJob = await postJob(user, JOB_SAMPLES.filing);
    await otherUser.post(`/jobs/${givenJob.id}/apply`, {});
    const appliedJob = await postJob(otherUser, JOB_SAMPLES.fileReview);
    const application = await user.post(`/jobs/${appliedJob.id}/apply`, {});
    return { user, otherUser, application };
  },
  navigate: (page) => page.getByRole("tab", { name: "My jobs" }).click(),
  requestPath: /^\/me\/jobs$/,
  getContent: (page) => page.getByText("Needs your action"),
  states: {
    "long-text": async (page, { user }) => {
      const job = await postJob(user, JOB_SAMPLES.longText);
      await user.post(`/jobs/${job.id}/cancel`);
      await page.getByRole("radio", { name: "Given" }).click();
      await expect(page.getByRole("heading", { name: "Past" })).toBeVisible();
    },
    empty: async (page, { otherUser, application }) => {
      await otherUser.post(`/jobs/${application.jobId}/assign`, { applicationId: application.id });
      await page.getByRole("radio", { name: "Applied" }).click();
      await expect(page.getByText("No applications")).toBeVisible();
    },
  },
});
