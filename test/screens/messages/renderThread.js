import { act, fireEvent, screen } from "@testing-library/react-native";
import { TEST_ID } from "react-native-gifted-chat";

import ThreadScreen from "@/app/messages/ThreadScreen";

import { renderScreen } from "../../support/renderScreen";

/** gifted-chat renders its content after the first layout event. */
export async function layOutChat() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  fireEvent(await screen.findByTestId(TEST_ID.WRAPPER), "layout", { nativeEvent: { layout } });
}

export function getComposer() {
  return screen.getByLabelText("Message");
}

/** Renders the screen of `thread`. Other options are those of `renderScreen`. */
export async function renderThread(thread, { messages = [], ...options } = {}) {
  const app = await renderScreen(ThreadScreen, {
    params: { threadId: thread.id },
    state: { threads: [thread], messages },
    ...options,
  });
  await layOutChat();

  async function sendText(text) {
    fireEvent.changeText(getComposer(), text);
    await app.user.press(screen.getByRole("button", { name: "Send" }));
  }

  function receiveMessage(message) {
    messages.push(message);
    return act(async () => app.services.socketServer.emit("message:new", message));
  }

  return { ...app, sendText, receiveMessage };
}
