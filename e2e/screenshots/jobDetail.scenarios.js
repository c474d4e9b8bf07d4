import { randomUUID } from "node:crypto";

import { getButton } from "../support/controls.js";
import { foregroundApp, openDeepLink } from "../support/device.js";
import { expect } from "../support/fixtures.js";
import { createAssignedJob, postJob } from "../support/jobs.js";
import { exchangeReviews, JOB_SAMPLES } from "../support/jobSamples.js";
import { defineScenario } from "../support/scenarios.js";
import { buildLongText } from "../support/text.js";
import { createVenue, startPresence } from "../support/venues.js";

const APPLICATION_MESSAGE =
  "I have a hearing on the same floor at 11:00 and can send the record by noon.";

/** Returns a state that presses the button `name` and waits for an overlay with `role`. */
const openOverlay = (name, role) => async (page) => {
  await getButton(page, name).click();
  await expect(page.getByRole(role)).toBeVisible();
};

defineScenario("job-detail-applicant", {
  setUp: async ({ createUser }) => {
    const owner = await createUser({ barCity: "İstanbul" });
    const user = await createUser();
    await exchangeReviews(user, owner);
    await createAssignedJob({ owner, assignee: user, startAt: "2027-01-12T11:00:00+03:00" });
    const job = await postJob(owner, {
      ...JOB_SAMPLES.hearing,
      venuePoint: { lat: 39.9305, lng: 32.8525 },
    });
    return {
      user,
      owner,
      job,
      path: `jobs/${job.id}`,
      otherUser: await createUser({ fullName: buildLongText(80) }),
    };
  },
  requestPath: /^\/jobs\/[^/]+$/,
  getContent: (page) => page.getByText("You are already at this venue"),
  states: {
    menu: openOverlay("More", "dialog"),
    "apply-with-overlap": async (page, { user, owner, job }) => {
      await getButton(page, "Close").click();
      await createAssignedJob({
        owner,
        assignee: user,
        venueName: "Ankara Batı Adliyesi",
        startAt: job.startAt,
      });
      await foregroundApp(page);
      await getButton(page, "Apply").click();
      await expect(page.getByRole("dialog")).toContainText("This overlaps");
    },
    pending: async (page) => {
      await page.getByRole("textbox", { name: "Message" }).fill(APPLICATION_MESSAGE);
      await getButton(page, "Send application").click();
      await expect(getButton(page, "Withdraw")).toBeVisible();
    },
    withdraw: openOverlay("Withdraw", "alertdialog"),
    rejected: async (page, { owner, otherUser, job }) => {
      await getButton(page, "Keep it").click();
      const application = await otherUser.post(`/jobs/${job.id}/apply`, {});
      await owner.post(`/jobs/${job.id}/assign`, { applicationId: application.id });
      await expect(page.getByText("Rejected")).toBeVisible();
    },
    assigned: async (page, data) => {
      data.takenJob = await createAssignedJob({
        owner: data.owner,
        assignee: data.user,
        ...JOB_SAMPLES.fileReview,
      });
      await openDeepLink(page, `jobs/${data.takenJob.id}`);
      await expect(getButton(page, "I will attend")).toBeVisible();
    },
    "awaiting-owner": async (page, { user, takenJob }) => {
      await user.post(`/jobs/${takenJob.id}/mark-done`, { summary: "The report has been copied." });
      await expect(page.getByText(/^Waiting for .* to confirm/)).toBeVisible();
    },
    "long-text": async (page, { otherUser }) => {
      const job = await postJob(otherUser, JOB_SAMPLES.longText);
      await openDeepLink(page, `jobs/${job.id}`);
      await expect(page.getByRole("heading", { name: job.title })).toBeVisible();
    },
    unavailable: async (page) => {
      await openDeepLink(page, `jobs/${randomUUID()}`);
      await expect(getButton(page, "Back to jobs")).toBeVisible();
    },
  },
});

defineScenario("job-detail-owner", {
  setUp: async ({ server, createUser, advanceTimeTo }) => {
    const user = await createUser();
    const applicants = [
      await createUser({ phone: "0532 000 00 01" }),
      await createUser(),
      await createUser({ fullName: buildLongText(80) }),
    ];
    await exchangeReviews(applicants[1], applicants[0]);
    await server.dependencies.pool.query("UPDATE users SET verified_at = now()");
    const venue = await createVenue(server);
    await startPresence(applicants[0], venue);
    const job = await postJob(user, { ...JOB_SAMPLES.hearing, venueId: venue.id });
    await createAssignedJob({
      owner: applicants[2],
      assignee: applicants[1],
      startAt: job.startAt,
    });
    const messages = [APPLICATION_MESSAGE, "Available all morning.", buildLongText(300)];
    for (const [index, applicant] of applicants.entries()) {
      await applicant.post(`/jobs/${job.id}/apply`, { message: messages[index] });
    }
    return { user, applicants, job, advanceTimeTo, path: `jobs/${job.id}` };
  },
  navigate: (page) => expect(page.getByRole("heading", { name: "3 applicants" })).toBeVisible(),
  requestPath: /^\/jobs\/[^/]+\/applications$/,
  hasOfflineState: false,
  getContent: (page) => page.getByText(APPLICATION_MESSAGE),
  states: {
    "long-text": (page) =>
      page
        .getByRole("button", { name: /^Assign / })
        .last()
        .scrollIntoViewIfNeeded(),
    assign: openOverlay("Assign Av. Deniz Şahin", "alertdialog"),
    assigned: async (page) => {
      await getButton(page, "Assign").click();
      await expect(page.getByRole("img", { name: "Step 2 of 4" })).toBeInViewport();
    },
    "marked-done": async (page, { applicants, job }) => {
      await applicants[0].post(`/jobs/${job.id}/mark-done`, {
        summary: "Both witnesses were heard. Two weeks granted to respond to the expert report.",
        nextHearingAt: "2027-04-06T10:20:00+03:00",
        expensesKurus: 8500,
      });
      await expect(getButton(page, "Confirm done")).toBeVisible();
    },
    completed: async (page) => {
      await getButton(page, "Confirm done").click();
      await expect(getButton(page, "Rate")).toBeVisible();
    },
    empty: async (page, data) => {
      data.unassignedJob = await postJob(data.user, {
        ...JOB_SAMPLES.fileReview,
        startAt: "2027-01-11T09:45:00+03:00",
      });
      await openDeepLink(page, `jobs/${data.unassignedJob.id}`);
      await expect(page.getByText("No applicants yet")).toBeVisible();
    },
    expired: async (page, { unassignedJob, advanceTimeTo }) => {
      await advanceTimeTo(unassignedJob.expiresAt);
      await foregroundApp(page);
      await expect(getButton(page, "Change date")).toBeVisible();
    },
    edit: async (page) => {
      await getButton(page, "Change date").click();
      await expect(getButton(page, "Save changes")).toBeVisible();
    },
    cancel: async (page) => {
      await getButton(page, "Close").click();
      await openOverlay("Cancel job", "alertdialog")(page);
    },
    cancelled: async (page) => {
      await getButton(page, "Cancel job").click();
      await expect(page.getByText("This job was cancelled.")).toBeVisible();
    },
  },
});
