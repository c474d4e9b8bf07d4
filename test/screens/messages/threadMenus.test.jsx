import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { buildMessage, buildOwnMessage, buildThread } from "../../fixtures/messages";
import { renderThread } from "./renderThread";

async function openMessageMenu(thread, message) {
  const app = await renderThread(thread, { messages: [message] });
  await app.user.longPress(await screen.findByRole("button", { name: /Message 1/ }));
  return app;
}

test("reports a received message", async () => {
  const thread = buildThread();
  const message = buildMessage(thread);
  const { fakeApi, user } = await openMessageMenu(thread, message);

  await user.press(await screen.findByRole("button", { name: "Report message" }));
  await user.press(await screen.findByRole("radio", { name: /Spam/ }));
  await user.press(screen.getByRole("button", { name: "Send report" }));

  await waitFor(() =>
    expect(fakeApi.getRequests("POST /abuse-reports")).toMatchObject([
      { body: { targetType: "message", targetId: message.id } },
    ]),
  );
});

test("offers no report of the user's own message", async () => {
  const thread = buildThread();

  await openMessageMenu(thread, buildOwnMessage(thread));

  await screen.findByRole("heading", { name: "Message options" });
  expect(screen.queryByRole("button", { name: "Report message" })).toBeNull();
});

test.each(["accessibilityTap", "accessibilityAction"])(
  "a screen reader's %s event opens the menu of a message",
  async (eventName) => {
    const thread = buildThread();
    await renderThread(thread, { messages: [buildMessage(thread)] });

    await fireEventAsync(await screen.findByRole("button", { name: /Message 1/ }), eventName);

    expect(await screen.findByRole("heading", { name: "Message options" })).toBeOnTheScreen();
  },
);

test("copies the text of a message", async () => {
  const thread = buildThread();
  const { services, user } = await openMessageMenu(thread, buildMessage(thread));

  await user.press(await screen.findByRole("button", { name: "Copy text" }));

  expect(services.systemActions.copyText).toHaveBeenCalledWith("Message 1");
});

test("makes the thread read-only after blocking the other member", async () => {
  const thread = buildThread();
  function blockUser() {
    thread.isReadOnly = true;
  }
  const { user } = await renderThread(thread, { handlers: { "PUT /me/blocks/{id}": blockUser } });

  await user.press(screen.getByRole("button", { name: /^More/ }));
  await user.press(await screen.findByRole("button", { name: "Block member" }));
  await user.press(await screen.findByRole("button", { name: "Block" }));

  expect(await screen.findByText(/can no longer send messages/)).toBeVisible();
});

test("opens the other member's profile from the title", async () => {
  const thread = buildThread();
  const { user, getCurrentRoute } = await renderThread(thread);

  await user.press(screen.getByRole("button", { name: "Av. Deniz Şahin" }));

  expect(getCurrentRoute()).toEqual({
    name: "UserProfile",
    params: { userId: thread.counterpart.id },
  });
});
