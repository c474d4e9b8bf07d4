import { screen } from "@testing-library/react-native";

import { updateJob } from "../../fakeApi/jobState";
import { throwProblem } from "../../fakeApi/responses";
import { buildApplication, buildAppliedJob, buildJob } from "../../fixtures/jobs";
import {
  fillField,
  findButton,
  leavePending,
  pressButton,
  queryButton,
} from "../../support/screenActions";
import { renderJobDetail } from "./renderJobDetail";

const APPLY_ROUTE = "POST /jobs/{id}/apply";
const MESSAGE_LABEL = "Message (optional)";

async function openApplySheet(job = buildJob(), options) {
  const result = await renderJobDetail(job, options);
  await pressButton("Apply");
  return result;
}

describe("applying", () => {
  test("shows the pending application with its message", async () => {
    await openApplySheet();

    await fillField(MESSAGE_LABEL, "Available all morning.");
    await pressButton("Send application");

    expect(await screen.findByText("Pending")).toBeOnTheScreen();
    expect(screen.getByText("Available all morning.")).toBeOnTheScreen();
  });

  test("needs no message", async () => {
    await openApplySheet();

    await pressButton("Send application");

    expect(await screen.findByText("Application sent")).toBeOnTheScreen();
  });

  test("replaces Apply with Withdraw", async () => {
    await openApplySheet();

    await pressButton("Send application");

    expect(await findButton("Withdraw")).toBeOnTheScreen();
    expect(queryButton("Apply")).not.toBeOnTheScreen();
  });

  test("refuses a message over 300 characters", async () => {
    const { fakeApi } = await openApplySheet();

    await fillField(MESSAGE_LABEL, "a".repeat(301));
    await pressButton("Send application");

    expect(await screen.findByText("Use at most 300 characters.")).toBeOnTheScreen();
    expect(fakeApi.getRequests(APPLY_ROUTE)).toHaveLength(0);
  });

  test("keeps the message after a failure", async () => {
    await openApplySheet(buildJob(), {
      handlers: { [APPLY_ROUTE]: () => throwProblem("internal_error") },
    });

    await fillField(MESSAGE_LABEL, "Available all morning.");
    await pressButton("Send application");
    await screen.findByText(/went wrong on our side/);

    expect(screen.getByLabelText(MESSAGE_LABEL)).toHaveDisplayValue("Available all morning.");
  });

  test("keeps the message when the sheet is dismissed", async () => {
    await openApplySheet();
    await fillField(MESSAGE_LABEL, "Available all morning.");

    await pressButton("Close");
    await pressButton("Apply");

    expect(screen.getByLabelText(MESSAGE_LABEL)).toHaveDisplayValue("Available all morning.");
  });

  test("a second time is refused and shows the first application", async () => {
    const job = buildJob();
    const { fakeApi } = await openApplySheet(job);
    updateJob(fakeApi.state, job.id, { role: "applicant", myApplication: buildApplication() });

    await pressButton("Send application");

    expect(await screen.findByText("You have already applied to this job.")).toBeOnTheScreen();
    expect(await screen.findByText("Your application")).toBeOnTheScreen();
  });
});

describe("a schedule hint", () => {
  const takenJob = {
    type: "hearing",
    venueName: "Ankara Batı Adliyesi",
    startAt: "2027-01-12T07:00:00.000Z",
  };
  const overlapText = "This overlaps your 10:00 hearing at Ankara Batı Adliyesi.";

  test.each([
    ["overlap", overlapText],
    ["same_venue", "You are already at this venue that day, at 10:00."],
  ])("of the kind %s is shown before applying", async (kind, expectedText) => {
    await renderJobDetail(buildJob({ scheduleHint: { kind, ...takenJob } }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("about an overlap is repeated in the sheet without blocking it", async () => {
    await openApplySheet(buildJob({ scheduleHint: { kind: "overlap", ...takenJob } }));

    expect(screen.getByText(overlapText)).toBeOnTheScreen();
    expect(queryButton("Send application")).toBeEnabled();
  });
});

describe("an applicant", () => {
  test("can withdraw after a confirmation", async () => {
    await renderJobDetail(buildAppliedJob());

    await pressButton("Withdraw");
    await screen.findByText("Withdraw your application?");
    await pressButton("Withdraw");

    expect(await screen.findByText("Withdrawn")).toBeOnTheScreen();
  });

  test("who has withdrawn is offered Apply again", async () => {
    await renderJobDetail(
      buildAppliedJob({ role: "other", myApplication: { status: "withdrawn" } }),
    );

    expect(queryButton("Apply")).toBeOnTheScreen();
  });

  test("can message the owner about the job", async () => {
    const job = buildAppliedJob();
    const { fakeApi } = await renderJobDetail(job, { handlers: { "POST /threads": leavePending } });

    await pressButton("Message");

    expect(fakeApi.getRequests("POST /threads")).toMatchObject([
      { body: { userId: job.ownerId, jobId: job.id } },
    ]);
  });

  test("who was not chosen sees the rejection", async () => {
    await renderJobDetail(
      buildAppliedJob({ role: "other", status: "assigned", myApplication: { status: "rejected" } }),
    );

    expect(screen.getByText("Rejected")).toBeOnTheScreen();
  });

  test("is no longer told of another colleague once the job reopens", async () => {
    await renderJobDetail(
      buildAppliedJob({ role: "other", myApplication: { status: "rejected" } }),
    );

    expect(screen.getByText("You can apply again while the job is open.")).toBeOnTheScreen();
    expect(screen.queryByText(/Another colleague was chosen/)).not.toBeOnTheScreen();
  });
});
