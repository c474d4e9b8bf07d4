import { screen } from "@testing-library/react-native";

import JobsScreen from "@/app/jobs/JobsScreen";

import { buildAppliedJob, buildGivenJob, buildOwnJob, buildTakenJob } from "../../fixtures/jobs";
import { renderScreen } from "../../support/renderScreen";
import { findButton, pressButton, pressControl } from "../../support/screenActions";

const renderMyJobs = (jobs) =>
  renderScreen(JobsScreen, { params: { segment: "mine" }, state: { jobs } });

test("shows one heading above each section", async () => {
  await renderMyJobs([
    buildTakenJob({ section: "needs_action", nextAction: "acknowledge" }),
    buildOwnJob({ section: "upcoming" }),
    buildAppliedJob({ section: "upcoming" }),
    buildGivenJob({ section: "past", status: "completed" }),
  ]);
  await screen.findByText("Past");

  const headings = screen.getAllByRole("heading").map(({ props }) => props.children);

  expect(headings).toEqual(["Jobs", "Needs your action", "Upcoming", "Past"]);
});

test.each([
  ["Review 1 applicant", buildOwnJob({ nextAction: "assign", applicantCount: 1 })],
  ["Choose from 2 applicants", buildOwnJob({ nextAction: "assign", applicantCount: 2 })],
  ["Change the date or cancel", buildOwnJob({ nextAction: "edit", isExpired: true })],
  ["Confirm that you will attend", buildTakenJob({ nextAction: "acknowledge" })],
  ["Mark the job as done", buildTakenJob({ nextAction: "mark-done" })],
  [
    "Confirm that it is done",
    buildGivenJob({ nextAction: "confirm-done", status: "done_claimed" }),
  ],
  ["Rate your colleague", buildGivenJob({ nextAction: "rate", status: "completed" })],
])("names the next action %j", async (expectedText, job) => {
  await renderMyJobs([job]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ["Open", "Given", buildOwnJob()],
  ["Expired", "Given", buildOwnJob({ isExpired: true })],
  ["Assigned", "Taken", buildTakenJob()],
  ["Pending", "Applied", buildAppliedJob()],
])("labels a card %s and %s", async (status, relation, job) => {
  await renderMyJobs([job]);

  expect(await findButton(/Witness hearing/)).toHaveTextContent(
    new RegExp(`^${status}${relation}`),
  );
});

test("a relation chip hides the other jobs", async () => {
  await renderMyJobs([
    buildOwnJob({ title: "Given hearing" }),
    buildTakenJob({ title: "Taken hearing" }),
  ]);
  await screen.findByText("Given hearing");

  await pressControl("radio", "Taken");

  expect(await screen.findByText("Taken hearing")).toBeOnTheScreen();
  expect(screen.queryByText("Given hearing")).not.toBeOnTheScreen();
});

test("the empty state leads to Open jobs", async () => {
  await renderMyJobs([]);

  await pressButton("Browse open jobs");

  expect(screen.getByRole("tab", { name: "Open jobs" })).toBeSelected();
});

test("is readable offline without having been opened", async () => {
  const { setOnline } = await renderScreen(JobsScreen, { state: { jobs: [buildTakenJob()] } });
  await screen.findByText("No jobs yet");
  await setOnline(false);

  await pressControl("tab", "My jobs");

  expect(await findButton(/Witness hearing/)).toBeOnTheScreen();
});
