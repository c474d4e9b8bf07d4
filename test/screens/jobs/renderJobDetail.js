import { screen } from "@testing-library/react-native";

import JobDetailScreen from "@/app/jobs/JobDetailScreen";

import { renderScreen } from "../../support/renderScreen";

/** Renders Job Detail for `job` and waits until it has loaded. */
export async function renderJobDetail(job, { state, ...options } = {}) {
  const result = await renderScreen(JobDetailScreen, {
    params: { jobId: job.id },
    state: { jobs: [job], ...state },
    ...options,
  });
  await screen.findByRole("heading", { name: job.title });
  return result;
}
