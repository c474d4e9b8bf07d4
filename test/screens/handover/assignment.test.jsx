import { screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import JobDetailScreen from "@/app/jobs/JobDetailScreen";

import { buildAttachment, buildCaseDetails } from "../../fixtures/handover";
import { buildCompletionReport, buildGivenJob, buildTakenJob } from "../../fixtures/jobs";
import { pressButton } from "../../support/screenActions";
import { renderJobScreen } from "./renderJobScreen";

const renderJobDetail = (job, options) => renderJobScreen(JobDetailScreen, job, options);

describe("attendance", () => {
  test("shows the current time and fee before the assignee confirms", async () => {
    await renderJobDetail(buildTakenJob({ feeKurus: 300_000 }));

    await pressButton("I will attend");

    expect(screen.getByRole("heading", { name: "Will you attend?" })).toBeOnTheScreen();
    expect(screen.getByText("Tomorrow, 12 January · 09:40")).toBeOnTheScreen();
    expect(screen.getByText("₺3,000")).toBeOnTheScreen();
  });

  test("replaces the button with a confirmation", async () => {
    await renderJobDetail(buildTakenJob());

    await pressButton("I will attend");
    await pressButton("I will attend");

    expect(await screen.findByText("You confirmed that you will attend.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "I will attend" })).toBeNull();
  });

  test("records the assignee's arrival", async () => {
    await renderJobDetail(buildTakenJob({ allowedActions: ["check-in"] }));

    await pressButton("I have arrived");

    expect(await screen.findByText("You arrived at 09:00.")).toBeOnTheScreen();
  });

  test.each([
    ["Waiting for Av. Deniz Şahin to confirm attendance.", {}],
    [/has not confirmed attendance yet/, { startAt: "2027-01-11T11:00:00.000Z" }],
    [
      "Av. Deniz Şahin will attend.",
      { assignment: { acknowledgedAt: "2027-01-10T10:00:00.000Z" } },
    ],
    [
      "Av. Deniz Şahin arrived at 08:50.",
      { assignment: { checkedInAt: "2027-01-11T05:50:00.000Z" } },
    ],
  ])("tells the owner: %s", async (expectedText, overrides) => {
    await renderJobDetail(buildGivenJob(overrides));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("contact", () => {
  test("dials the counterpart's number", async () => {
    const { services } = await renderJobDetail(buildTakenJob());

    await pressButton(/^Call/);

    expect(services.systemActions.dialNumber).toHaveBeenCalledWith("+905320000001");
  });

  test("shows the number on a device that cannot place calls", async () => {
    const { services } = await renderJobDetail(buildTakenJob());
    services.systemActions.dialNumber.mockRejectedValue(new Error("No handler for tel: URLs."));

    await pressButton(/^Call/);

    expect(await screen.findByText(/The number is \+905320000001/)).toBeOnTheScreen();
  });

  test("offers no call without a phone number", async () => {
    await renderJobDetail(buildTakenJob({ assignment: { counterpartPhone: null } }));

    await screen.findByRole("button", { name: "Message" });

    expect(screen.queryByRole("button", { name: /^Call/ })).toBeNull();
  });
});

describe("contact in a narrow window", () => {
  beforeEach(() => {
    jest
      .spyOn(Dimensions, "get")
      .mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 1 });
  });
  afterEach(() => Dimensions.get.mockRestore());

  test("dials from a button with a visible label", async () => {
    const { user, services } = await renderJobDetail(buildTakenJob());

    await user.press(await screen.findByText("Call"));

    expect(services.systemActions.dialNumber).toHaveBeenCalledWith("+905320000001");
  });
});

describe("report", () => {
  const buildClaimedJob = (report) =>
    buildGivenJob({
      status: "done_claimed",
      assignment: { report: buildCompletionReport(report) },
    });

  test("lists only the hearing records of the active assignment", async () => {
    const attachments = [
      buildAttachment({ kind: "hearing_record", fileName: "Record.pdf" }),
      buildAttachment({ kind: "hearing_record", fileName: "Earlier.pdf", isShared: false }),
      buildAttachment({ fileName: "Petition.pdf" }),
    ];

    await renderJobDetail(buildClaimedJob(), { state: { attachments } });

    expect(await screen.findByRole("button", { name: /\.pdf/ })).toHaveAccessibleName(
      "Record.pdf, 184 KB",
    );
  });

  test("opens the job form at the date of the next hearing", async () => {
    const job = buildClaimedJob({ nextHearingAt: "2027-04-06T07:20:00.000Z" });
    const { getCurrentRoute } = await renderJobDetail(job);

    await pressButton("Post next hearing");

    expect(getCurrentRoute()).toEqual({
      name: "JobForm",
      params: { sourceJobId: job.id, startAt: "2027-04-06T07:20:00.000Z" },
    });
  });

  test("tells the owner that the job was marked done early", async () => {
    await renderJobDetail(buildClaimedJob({ isEarly: true }));

    expect(await screen.findByText("Marked done before the job's start time.")).toBeOnTheScreen();
  });

  test("keeps the report and the fee after a cancellation", async () => {
    await renderJobDetail(
      buildTakenJob({ status: "cancelled", assignment: { report: buildCompletionReport() } }),
    );

    expect(await screen.findByText("Both witnesses were heard.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Payment, ₺2,500, Unpaid" })).toBeOnTheScreen();
  });
});

describe("a completed job", () => {
  const RECORD_ROW_NAME = /^(Case details|Authorisation certificate)/;

  test("omits the records that were skipped", async () => {
    await renderJobDetail(buildGivenJob({ status: "completed" }));

    await screen.findByRole("button", { name: /^Files/ });

    await waitFor(() =>
      expect(screen.queryAllByRole("button", { name: RECORD_ROW_NAME })).toHaveLength(0),
    );
  });

  test("keeps the records that exist", async () => {
    const job = buildGivenJob({ status: "completed", assignment: { certificateStatus: "filed" } });

    await renderJobDetail(job, { state: { caseDetails: buildCaseDetails() } });

    await screen.findByText("2026/418 E.");
    expect(screen.getAllByRole("button", { name: RECORD_ROW_NAME })).toHaveLength(2);
  });
});

test("shares only the public fields and the deep link", async () => {
  const job = buildGivenJob();
  const { services } = await renderJobDetail(job, {
    state: { caseDetails: buildCaseDetails() },
  });

  await pressButton("Share");

  expect(services.systemActions.shareText.mock.lastCall[0].split("\n")).toEqual([
    "Hearing: Witness hearing, 12th Labour Court",
    "Ankara Adliyesi · Altındağ, Ankara",
    "Tuesday 12 January · 09:40",
    "Fee: ₺2,500",
    `Open in Yerime: yerime://jobs/${job.id}`,
  ]);
});

test("the owner still sees the attendance after rejecting an early claim", async () => {
  const assignment = {
    report: buildCompletionReport({ isEarly: true }),
    completionRejectionNote: "The hearing is tomorrow.",
  };

  await renderJobDetail(buildGivenJob({ assignment }));

  expect(await screen.findByText(/The hearing is tomorrow/)).toBeOnTheScreen();
  expect(screen.getByText(/confirm.* attendance/)).toBeOnTheScreen();
});
