import { screen } from "@testing-library/react-native";

import JobDetailScreen from "@/app/jobs/JobDetailScreen";

import { updateJob } from "../../fakeApi/jobState";
import { throwProblem } from "../../fakeApi/responses";
import { buildCaseDetails } from "../../fixtures/handover";
import { buildGivenJob, buildTakenJob } from "../../fixtures/jobs";
import { pressButton } from "../../support/screenActions";
import { renderJobScreen } from "./renderJobScreen";

describe("unassign", () => {
  async function openUnassignSheet(job, menuItemName) {
    const view = await renderJobScreen(JobDetailScreen, job, {
      state: { caseDetails: buildCaseDetails() },
    });
    await screen.findByText("2026/418 E.");
    await pressButton("More");
    await pressButton(menuItemName);
    return view;
  }

  test("requires a reason", async () => {
    await openUnassignSheet(buildTakenJob(), "Leave job");

    await pressButton("Leave job");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Choose a reason\./);
  });

  test("does not offer the assignee the no-show reason", async () => {
    await openUnassignSheet(buildTakenJob(), "Leave job");

    expect(screen.getAllByRole("radio")).toHaveLength(3);
    expect(screen.queryByRole("radio", { name: "Did not attend" })).toBeNull();
  });

  test("sends the owner's reason and note", async () => {
    const { user, fakeApi } = await openUnassignSheet(buildGivenJob(), "Remove substitute");

    await user.press(screen.getByRole("radio", { name: "Did not attend" }));
    await user.paste(screen.getByLabelText("Note (optional)"), " Not reachable. ");
    await pressButton("Remove substitute");

    await screen.findByText("The job is open again");
    expect(fakeApi.getRequests("POST /jobs/{id}/unassign")[0].body).toEqual({
      reason: "no_show",
      note: "Not reachable.",
    });
  });

  test("hides the case details and the phone number from the assignee who left", async () => {
    const { user } = await openUnassignSheet(buildTakenJob(), "Leave job");

    await user.press(screen.getByRole("radio", { name: "Conflict of interest" }));
    await pressButton("Leave job");

    expect(await screen.findByText(/Your assignment has ended/)).toBeOnTheScreen();
    expect(screen.queryByText("2026/418 E.")).toBeNull();
    expect(screen.queryByRole("button", { name: /^Call/ })).toBeNull();
  });
});

describe("a job that its assignee has left", () => {
  const job = buildGivenJob({
    status: "open",
    assignment: { endedAt: "2027-01-11T05:00:00.000Z" },
  });

  test("tells the owner who is no longer assigned", async () => {
    await renderJobScreen(JobDetailScreen, job);

    expect(await screen.findByText(/^Av. Deniz Şahin is no longer assigned/)).toBeOnTheScreen();
  });

  test("links to the history, which holds the reason", async () => {
    const { getCurrentRoute } = await renderJobScreen(JobDetailScreen, job);

    await pressButton("History");

    expect(getCurrentRoute()).toEqual({ name: "JobHistory", params: { jobId: job.id } });
  });
});

describe("Not done", () => {
  const REJECTION_ROUTE = "POST /jobs/{id}/reject-completion";

  async function writeRejection(note) {
    const job = buildGivenJob({ status: "done_claimed" });
    const view = await renderJobScreen(JobDetailScreen, job);
    await pressButton("Not done");
    await view.user.paste(screen.getByLabelText("What is missing"), note);
    return { ...view, job };
  }

  test("refuses a blank note", async () => {
    await writeRejection("  ");

    await pressButton("Send back");

    expect(await screen.findByText("Tell your colleague what is missing.")).toBeOnTheScreen();
  });

  test("shows the note on the job", async () => {
    await writeRejection("No record.");

    await pressButton("Send back");

    expect(
      await screen.findByText("You marked this job as not done: “No record.”"),
    ).toBeOnTheScreen();
  });

  test("keeps the note when the request fails", async () => {
    const { fakeApi } = await writeRejection("No record.");
    fakeApi.setHandler(REJECTION_ROUTE, () => throwProblem("internal_error"));

    await pressButton("Send back");

    await screen.findByText(/Something went wrong on our side/);
    expect(screen.getByLabelText("What is missing")).toHaveDisplayValue("No record.");
  });

  test("reveals the refreshed job after a conflict", async () => {
    const { fakeApi, job } = await writeRejection("No record.");
    updateJob(fakeApi.state, job.id, { status: "completed", autoCompleteAt: null });
    fakeApi.setHandler(REJECTION_ROUTE, () => throwProblem("job_status_conflict"));

    await pressButton("Send back");

    expect(await screen.findByRole("button", { name: "Rate" })).toBeOnTheScreen();
  });
});
