import { renderScreen } from "../../support/renderScreen";

/** Renders `component` for `job`, which is also the fake API's only job. */
export function renderJobScreen(component, job, { state, ...options } = {}) {
  return renderScreen(component, {
    params: { jobId: job.id },
    state: { jobs: [job], ...state },
    ...options,
  });
}
