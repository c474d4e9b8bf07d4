import { screen } from "@testing-library/react-native";

import JobHistoryScreen from "@/app/handover/JobHistoryScreen";

import { buildJobEvent } from "../../fixtures/handover";
import { buildGivenJob } from "../../fixtures/jobs";
import { renderJobScreen } from "./renderJobScreen";

const renderHistory = (event) =>
  renderJobScreen(JobHistoryScreen, buildGivenJob(), {
    state: { jobEvents: [buildJobEvent(event)] },
  });

test("shows who ended an assignment and why", async () => {
  await renderHistory({
    action: "unassign",
    reason: "conflict_of_interest",
    note: "I act for the employer.",
  });

  expect(await screen.findByText("Av. Deniz Şahin · Yesterday 15:00")).toBeOnTheScreen();
  expect(screen.getByText("Conflict of interest")).toBeOnTheScreen();
  expect(screen.getByText("I act for the employer.")).toBeOnTheScreen();
});

test("labels an event without an actor as automatic", async () => {
  await renderHistory({ action: "confirm-done", actor: undefined });

  expect(await screen.findByText(/^Automatically/)).toBeOnTheScreen();
});
