import { screen } from "@testing-library/react-native";

import JobFormScreen from "@/app/jobs/JobFormScreen";

import { renderScreen } from "../../support/renderScreen";

/** Renders the job form and waits until its fields and the provinces have loaded. */
export async function renderJobForm(options) {
  const result = await renderScreen(JobFormScreen, options);
  await screen.findByText("Ankara", { includeHiddenElements: true });
  return result;
}
