import { pressButton } from "../support/controls.js";
import { goOffline, goOnline } from "../support/device.js";
import { CASE_DETAILS, chooseFile, OFFICE_PROFILE, uploadAttachment } from "../support/handover.js";
import { createAssignedJob } from "../support/jobs.js";
import { defineScenario } from "../support/scenarios.js";
import { buildLongText } from "../support/text.js";

const REPORT = {
  summary: "Both witnesses were heard. Two weeks granted to respond to the expert report.",
  nextHearingAt: "2027-04-06T10:20:00+03:00",
  expensesKurus: 8500,
};

function createHandoverSetUp(role) {
  return async ({ createUser }) => {
    const users = {
      owner: await createUser(OFFICE_PROFILE),
      assignee: await createUser(OFFICE_PROFILE),
    };
    const job = await createAssignedJob(users);
    await users.owner.put(`/jobs/${job.id}/case-details`, CASE_DETAILS);
    await uploadAttachment(users.owner, job, { fileName: "Tanık soruları.pdf" });
    return { ...users, job, user: users[role], path: `jobs/${job.id}` };
  };
}

function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Creates a state that presses `buttonNames` in order and waits for `expectedText`. */
function createState(buttonNames, expectedText) {
  return async (page) => {
    for (const name of buttonNames) await pressButton(page, name);
    await waitForText(page, expectedText);
  };
}

defineScenario("handover-assignee", {
  setUp: createHandoverSetUp("assignee"),
  getContent: (page) => page.getByText(CASE_DETAILS.fileNumber),
  states: {
    acknowledge: createState(["I will attend"], "Will you attend?"),
    certificate: createState(["Cancel", /^Authorisation certificate/], "You need this certificate"),
    report: createState(["Back", "Mark done"], "Completion report"),
    "report-invalid": async (page) => {
      await page.getByLabel("Expenses").fill("2bin");
      await createState(["Mark done"], "Enter one amount")(page);
    },
    "report-file": async (page) => {
      await page.getByLabel("Expenses").fill("85");
      await page.getByLabel("What happened").fill(REPORT.summary);
      await chooseFile(page, "Add files", { name: "Duruşma tutanağı.pdf" });
      await page.getByRole("button", { name: /^Delete/ }).waitFor();
    },
    "report-early": createState(["Mark done"], "Mark done early"),
    menu: createState(["Cancel", "Back", "More"], "Leave job"),
    unassign: createState(["Leave job"], "Leave this job?"),
    ended: async (page) => {
      await page.getByRole("radio", { name: "Not available" }).click();
      await createState(["Leave job"], "Your assignment has ended")(page);
    },
  },
});

defineScenario("handover-owner", {
  setUp: createHandoverSetUp("owner"),
  getContent: (page) => page.getByText(CASE_DETAILS.fileNumber),
  states: {
    "case-details": createState([/^Case details/], "Instructions"),
    certificate: async (page, { assignee, job }) => {
      await assignee.post(`/jobs/${job.id}/acknowledge`);
      await createState(["Back", /^Authorisation certificate/], "Attach signed copy")(page);
    },
    "certificate-form": createState(["Prepare certificate"], "Client's name"),
    "certificate-preview": createState(["Preview"], "Share PDF"),
    "certificate-attached": async (page, { owner, job }) => {
      await uploadAttachment(owner, job, { fileName: "Yetki belgesi.pdf", kind: "certificate" });
      await createState(["Close", "Back"], "Yetki belgesi.pdf")(page);
    },
    "marked-done": async (page, { assignee, job }) => {
      await uploadAttachment(assignee, job, {
        fileName: "Hearing record.pdf",
        kind: "hearing_record",
      });
      await assignee.post(`/jobs/${job.id}/mark-done`, REPORT);
      await createState(["Back"], "Hearing record.pdf")(page);
    },
    payment: createState([/^Payment/], "Total"),
    "not-done": createState(["Close", "Not done", "Send back"], "Tell your colleague"),
    "sent-back": async (page) => {
      await page.getByLabel("What is missing").fill("The second page of the record is missing.");
      await createState(["Send back"], "You marked this job as not done")(page);
    },
    reopened: async (page, { assignee, job }) => {
      await assignee.post(`/jobs/${job.id}/unassign`, { reason: "unavailable" });
      await page.getByText("is no longer assigned").waitFor();
    },
  },
});

defineScenario("handover-long-text", {
  async setUp({ createUser }) {
    const owner = await createUser();
    const assignee = await createUser({ ...OFFICE_PROFILE, fullName: buildLongText(80) });
    const title = buildLongText(80);
    const job = await createAssignedJob({ owner, assignee, title, feeKurus: 10_000_000 });
    await assignee.post(`/jobs/${job.id}/mark-done`, {
      ...REPORT,
      summary: buildLongText(2000),
      expensesKurus: 9_999_999,
    });
    return { user: owner, path: `jobs/${job.id}` };
  },
  getContent: (page) => page.getByRole("heading", { name: "Report" }),
  states: { payment: createState([/^Payment/], "Total") },
});

defineScenario("handover-case-details", {
  async setUp({ createUser }) {
    const users = { owner: await createUser(), assignee: await createUser() };
    const job = await createAssignedJob(users);
    return { ...users, job, user: users.assignee, path: `jobs/${job.id}` };
  },
  navigate: (page) => pressButton(page, /^Case details/),
  requestPath: /\/case-details$/,
  getContent: (page) => page.getByRole("heading", { name: "No case details" }),
  hasOfflineState: false,
  states: {
    "long-text": async (page, { owner, job }) => {
      await owner.put(`/jobs/${job.id}/case-details`, {
        court: buildLongText(120),
        fileNumber: buildLongText(60),
        representedSide: buildLongText(80),
        instructions: buildLongText(2000),
      });
      await page.getByText("Private to this job").waitFor();
    },
    offline: async (page, { owner, job }) => {
      await owner.put(`/jobs/${job.id}/case-details`, CASE_DETAILS);
      await waitForText(page, CASE_DETAILS.fileNumber);
      await goOffline(page);
      await waitForText(page, "Offline");
    },
    unavailable: async (page, { owner, job }) => {
      await owner.post(`/jobs/${job.id}/unassign`, { reason: "other" });
      await goOnline(page);
      await page.getByText("No longer available").waitFor();
    },
  },
});

defineScenario("handover-history", {
  async setUp({ createUser }) {
    const [owner, assignee] = [await createUser(), await createUser()];
    const job = await createAssignedJob({ owner, assignee });
    const path = `jobs/${job.id}`;
    await assignee.post(`/${path}/acknowledge`);
    await assignee.post(`/${path}/mark-done`, {});
    await owner.post(`/${path}/reject-completion`, { note: "The record is missing." });
    await assignee.post(`/${path}/unassign`, { reason: "other", note: buildLongText(500) });
    return { user: owner, path };
  },
  navigate: (page) => pressButton(page, "History"),
  requestPath: /\/history$/,
  getContent: (page) => page.getByText("Substitute assigned"),
});

defineScenario("handover-files", {
  setUp: createHandoverSetUp("owner"),
  navigate: (page) => pressButton(page, /^Files/),
  requestPath: /\/attachments$/,
  getContent: (page) => page.getByText("Tanık soruları.pdf"),
  states: {
    delete: createState([/^Delete/], "Delete this file?"),
    empty: createState(["Delete"], "Petitions, records and photos"),
    sources: createState(["Add files"], "Take a photo"),
    "camera-denied": async (page) => {
      await page.evaluate(() => localStorage.setItem("yerime.dev.cameraPermission", "denied"));
      await pressButton(page, "Take a photo");
      await waitForText(page, "Camera access is off");
    },
    "long-text": async (page, { assignee, job }) => {
      await pressButton(page, "Cancel");
      await uploadAttachment(assignee, job, { fileName: `${buildLongText(100)}.pdf` });
      await chooseFile(page, "Add files", { name: "Ekler.zip" });
      // The upload stays pending, because the route never answers.
      await page.route(/\/attachments\?kind=/, () => {});
      await chooseFile(page, "Add files", { name: "Bilirkişi raporu.pdf" });
      await page.getByRole("progressbar", { name: /^Uploading/ }).waitFor();
    },
  },
});

async function createFee(users, jobOverrides) {
  const job = await createAssignedJob({ ...users, ...jobOverrides });
  await users.assignee.post(`/jobs/${job.id}/mark-done`, { expensesKurus: 8550 });
  return job.assignment;
}

defineScenario("fees", {
  setUp: async ({ createUser }) => ({ user: await createUser(), path: "fees", createUser }),
  requestPath: /^\/me\/fees/,
  getContent: (page) => page.getByText("No fees yet"),
  states: {
    "long-text": async (page, { user, createUser }) => {
      const longNameOwner = await createUser({ fullName: buildLongText(80) });
      await createFee(
        { owner: longNameOwner, assignee: user },
        { title: buildLongText(80), venueName: buildLongText(120), feeKurus: 10_000_000 },
      );
      const users = { owner: await createUser(), assignee: user };
      const { id } = await createFee(users, {
        type: "file_review",
        title: "Copy of the expert report",
        feeKurus: 120_000,
      });
      await createFee(users);
      await user.put(`/assignments/${id}/payment`, { isSettled: true });
      await page.getByText("Received", { exact: true }).waitFor();
    },
    payment: createState([/Witness hearing/], "Mark received"),
  },
});
