import { screen } from "@testing-library/react-native";

import { renderScreen } from "../../support/renderScreen";

/**
 * Renders `component` for `job`. Besides the result of `renderScreen`, it returns `pressButton`,
 * which waits for the button with an accessible name and presses it.
 */
export async function renderJobScreen(component, job, { state, ...options } = {}) {
  const view = await renderScreen(component, {
    params: { jobId: job.id },
    state: { jobs: [job], ...state },
    ...options,
  });
  const pressButton = async (name) => view.user.press(await screen.findByRole("button", { name }));

  return { ...view, pressButton };
}
