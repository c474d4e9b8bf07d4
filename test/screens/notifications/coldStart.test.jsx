import { screen } from "@testing-library/react-native";

import { createFakeNotifications } from "../../../dev/fakes/fakeNotifications";
import { buildMessages, buildThread } from "../../fixtures/messages";
import { renderApp } from "../../support/renderApp";
import { layOutChat } from "../messages/renderThread";

test("a tap on a message push that launches the app opens the thread", async () => {
  const thread = buildThread();
  const notifications = createFakeNotifications();
  notifications.tap({ url: `yerime://threads/${thread.id}` });

  await renderApp({
    state: { threads: [thread], messages: buildMessages(thread, 1) },
    services: { notifications },
  });
  await layOutChat();

  expect(await screen.findByText("Message 1")).toBeVisible();
});
