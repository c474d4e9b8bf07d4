import { act, screen } from "@testing-library/react-native";

import CompletionReportScreen from "@/app/handover/CompletionReportScreen";
import { selectReportDraft } from "@/store/reportDraftsSlice";

import { throwProblem } from "../../fakeApi/responses";
import { buildCompletionReport, buildTakenJob } from "../../fixtures/jobs";
import { pickDateTime } from "../../support/fieldActions";
import { pressButton } from "../../support/screenActions";
import { renderJobScreen } from "./renderJobScreen";

const MARK_DONE_ROUTE = "POST /jobs/{id}/mark-done";
const SUMMARY_LABEL = "What happened (optional)";
const EXPENSES_LABEL = "Expenses (optional)";

async function renderReport(overrides) {
  const job = buildTakenJob({ startAt: "2027-01-11T05:30:00.000Z", ...overrides });
  const view = await renderJobScreen(CompletionReportScreen, job, {
    screens: { CompletionReport: CompletionReportScreen },
  });
  await screen.findByLabelText(SUMMARY_LABEL);
  return { ...view, job };
}

test("sends the summary, the expenses in kuruş and the next hearing in Turkey time", async () => {
  const { user, fakeApi } = await renderReport();
  await user.paste(screen.getByLabelText(SUMMARY_LABEL), " Adjourned. ");
  await user.paste(screen.getByLabelText(EXPENSES_LABEL), "1.250,5");
  await pickDateTime("Date", "2027-04-06");
  await pickDateTime("Time", "10:20");

  await pressButton("Mark done");

  await screen.findByText("Marked as done");
  expect(fakeApi.getRequests(MARK_DONE_ROUTE)[0].body).toEqual({
    summary: "Adjourned.",
    expensesKurus: 125_050,
    nextHearingAt: "2027-04-06T07:20:00.000Z",
  });
});

test("accepts an empty report and goes back", async () => {
  const { getCurrentRoute } = await renderReport();

  await pressButton("Mark done");

  await screen.findByText("Marked as done");
  expect(getCurrentRoute().name).toBe("Tabs");
});

test("goes back to the job when its status has changed", async () => {
  const { fakeApi, getCurrentRoute } = await renderReport();
  fakeApi.setHandler(MARK_DONE_ROUTE, () => throwProblem("job_status_conflict"));

  await pressButton("Mark done");

  await screen.findByText(/This job has changed/);
  expect(getCurrentRoute().name).toBe("Tabs");
});

test("asks before marking a job done ahead of its start", async () => {
  const { fakeApi } = await renderReport({ startAt: "2027-01-12T06:40:00.000Z" });

  await pressButton("Mark done");

  expect(await screen.findByRole("button", { name: "Mark done early" })).toBeOnTheScreen();
  expect(fakeApi.getRequests(MARK_DONE_ROUTE)).toEqual([]);
});

test.each([
  ["2bin", "Enter one amount, such as 85 or 120.50."],
  ["100.000,01", "Expenses can be at most ₺100,000."],
])("refuses the expenses %j", async (text, expectedError) => {
  const { user } = await renderReport();
  await user.paste(screen.getByLabelText(EXPENSES_LABEL), text);

  await pressButton("Mark done");

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test("refuses a next hearing without a time", async () => {
  await renderReport();
  await pickDateTime("Date", "2027-04-06");

  await pressButton("Mark done");

  expect(await screen.findByText("Choose both the date and the time.")).toBeOnTheScreen();
});

test("points to a field error from the footer", async () => {
  await renderReport();
  await pickDateTime("Date", "2027-04-06");

  await pressButton("Mark done");

  expect(
    await screen.findByText("Some details are not valid. Check them and try again."),
  ).toBeOnTheScreen();
});

test("refuses a next hearing in the past", async () => {
  await renderReport();
  await pickDateTime("Date", "2027-01-11");
  await pickDateTime("Time", "08:00");

  await pressButton("Mark done");

  expect(await screen.findByText("Choose a date and time in the future.")).toBeOnTheScreen();
});

test("restores the draft when the screen is opened again", async () => {
  const { user, navigationRef, job } = await renderReport();
  await user.paste(screen.getByLabelText(SUMMARY_LABEL), "First witness heard.");
  await pressButton("Back");

  await act(async () => navigationRef.navigate("CompletionReport", { jobId: job.id }));

  expect(await screen.findByLabelText(SUMMARY_LABEL)).toHaveDisplayValue("First witness heard.");
});

test("saves no draft before the first edit", async () => {
  const { store, job } = await renderReport();

  expect(selectReportDraft(store.getState(), job.id)).toBeUndefined();
});

test("removes the draft once the report is sent", async () => {
  const { user, store, job } = await renderReport();
  await user.paste(screen.getByLabelText(SUMMARY_LABEL), "Adjourned.");

  await pressButton("Mark done");

  await screen.findByText("Marked as done");
  expect(selectReportDraft(store.getState(), job.id)).toBeUndefined();
});

test("starts from the rejected report after Not done", async () => {
  await renderReport({
    assignment: {
      report: buildCompletionReport({ expensesKurus: 8550 }),
      completionRejectionNote: "No record.",
    },
  });

  expect(screen.getByLabelText(SUMMARY_LABEL)).toHaveDisplayValue("Both witnesses were heard.");
  expect(screen.getByLabelText(EXPENSES_LABEL)).toHaveDisplayValue("85.50");
});
