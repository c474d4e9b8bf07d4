import { getButton, pickDateTime } from "../support/controls.js";
import { goOffline, openDeepLink } from "../support/device.js";
import { expect } from "../support/fixtures.js";
import { fillJobForm } from "../support/jobForm.js";
import { createCompletedJob } from "../support/jobs.js";
import { JOB_SAMPLES } from "../support/jobSamples.js";
import { defineScenario } from "../support/scenarios.js";
import { buildLongText } from "../support/text.js";

defineScenario("job-form", {
  setUp: async ({ createUser }) => ({ user: await createUser() }),
  navigate: (page) => getButton(page, "Post job").click(),
  getContent: (page) => page.getByRole("textbox", { name: "Title" }),
  states: {
    "missing-fields": async (page) => {
      await getButton(page, "Post job").click();
      await expect(page.getByText("Enter a title.")).toBeVisible();
    },
    "past-date": async (page) => {
      await fillJobForm(page, { title: "Witness hearing, 12th Labour Court", date: "2027-01-10" });
      await expect(page.getByText("Choose a date and time in the future.")).toBeVisible();
    },
    "sensitive-text": async (page) => {
      await pickDateTime(page, "Date", "2027-01-12");
      await page
        .getByRole("textbox", { name: "Description" })
        .fill(`0532 000 00 01 ${buildLongText(985)}`);
      await page.getByRole("status").filter({ hasText: "phone number" }).scrollIntoViewIfNeeded();
    },
    discard: async (page) => {
      await getButton(page, "Close").click();
      await expect(page.getByRole("alertdialog")).toBeVisible();
    },
    offline: async (page) => {
      await getButton(page, "Keep editing").click();
      await goOffline(page);
      await getButton(page, "Post job").click();
      await expect(page.getByText("Needs connection")).toBeVisible();
    },
  },
});

defineScenario("job-form-cities-error", {
  setUp: async ({ createUser }) => ({
    user: await createUser(),
    appOptions: {
      beforeLaunch: (page) => page.route("**/provinces", (route) => route.fulfill({ status: 500 })),
    },
  }),
  navigate: (page) => getButton(page, "Post job").click(),
  getContent: (page) => page.getByText("The list of cities could not be loaded."),
});

defineScenario("job-rate", {
  setUp: async ({ createUser }) => {
    const user = await createUser();
    const job = await createCompletedJob({ owner: user, assignee: await createUser() });
    return { user, createUser, path: `jobs/${job.id}` };
  },
  navigate: (page) => getButton(page, "Rate").click(),
  getContent: (page) => page.getByText("Tap a star"),
  hasOfflineState: true,
  states: {
    "missing-stars": async (page) => {
      await getButton(page, "Send rating").click();
      await expect(page.getByText("Choose from 1 to 5 stars.")).toBeVisible();
    },
    filled: async (page) => {
      await page
        .getByRole("textbox", { name: "Comment" })
        .fill("Well prepared, and sent the hearing record within the hour.");
      await page.getByRole("radio", { name: "5 stars" }).click();
      await expect(page.getByText("Excellent")).toBeVisible();
    },
    sent: async (page) => {
      await getButton(page, "Send rating").click();
      await expect(getButton(page, "Edit rating")).toBeVisible();
    },
    editing: async (page) => {
      await getButton(page, "Edit rating").click();
      await expect(getButton(page, "Save rating")).toBeVisible();
    },
    "long-text": async (page, { user, createUser }) => {
      const assignee = await createUser({ fullName: buildLongText(80) });
      const job = await createCompletedJob({ owner: user, assignee, ...JOB_SAMPLES.longText });
      await getButton(page, "Close").click();
      await openDeepLink(page, `jobs/${job.id}`);
      await getButton(page, "Rate").click();
      await page.getByRole("textbox", { name: "Comment" }).fill(buildLongText(500));
    },
  },
});
