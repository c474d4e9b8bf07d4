import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import JobsScreen from "@/app/jobs/JobsScreen";

import { buildJob, buildTakenJob } from "../../fixtures/jobs";
import { renderScreen } from "../../support/renderScreen";
import { renderJobDetail } from "./renderJobDetail";

beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } }));

test("the segments replace the title of Jobs", async () => {
  await renderScreen(JobsScreen);
  await screen.findByText("No jobs yet");

  expect(screen.getByRole("tab", { name: "My jobs" })).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: "Jobs" })).not.toBeOnTheScreen();
});

test("Job Detail names only the current step", async () => {
  await renderJobDetail(buildTakenJob());

  expect(screen.getByLabelText("Step 2 of 4: Assigned")).toHaveTextContent("Step 2 of 4: Assigned");
});

test("Job Detail shortens the start time", async () => {
  await renderJobDetail(buildJob());

  expect(screen.getByText("Tomorrow 09:40")).toBeOnTheScreen();
});
