import { screen } from "@testing-library/react-native";

import { createFakeNotifications } from "../../../dev/fakes/fakeNotifications";
import { buildThread } from "../../fixtures/messages";
import { renderApp } from "../../support/renderApp";

test("a tap on a message push that launches the app opens the thread", async () => {
  const thread = buildThread();
  const notifications = createFakeNotifications();
  notifications.tap({ url: `yerime://threads/${thread.id}` });

  await renderApp({ state: { threads: [thread] }, services: { notifications } });

  expect(
    await screen.findByRole("heading", { name: `Av. ${thread.counterpart.fullName}` }),
  ).toBeVisible();
});
