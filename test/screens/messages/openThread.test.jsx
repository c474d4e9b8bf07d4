import { act, screen, waitFor } from "@testing-library/react-native";

import PillButton from "@/components/common/PillButton";
import { useOpenThread } from "@/hooks/useOpenThread";
import { selectListedThreads } from "@/store/messagesApi";

import { createId } from "../../fixtures/ids";
import { buildMapThread, buildThread } from "../../fixtures/messages";
import { renderScreen } from "../../support/renderScreen";
import { waitForState } from "../../support/startTestStore";

function ContactButton({ route }) {
  const { openThread } = useOpenThread();
  return <PillButton label="Contact" onPress={() => openThread(route.params)} />;
}

test("creates a thread and opens it", async () => {
  const { fakeApi, user, getCurrentRoute } = await renderScreen(ContactButton, {
    params: { userId: createId(), jobId: createId() },
  });

  await user.press(screen.getByRole("button", { name: "Contact" }));

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: "Thread",
      params: { threadId: fakeApi.state.threads[0].id },
    }),
  );
});

test("opens the cached map thread offline, not a job thread with the same member", async () => {
  const jobThread = buildThread();
  const mapThread = buildMapThread({ counterpart: jobThread.counterpart });
  const { store, user, getCurrentRoute, setOnline } = await renderScreen(ContactButton, {
    params: { userId: mapThread.counterpart.id },
    state: { threads: [jobThread, mapThread] },
  });
  await act(() => waitForState(store, (state) => selectListedThreads(state).length > 0));
  await setOnline(false);

  await user.press(screen.getByRole("button", { name: "Contact" }));

  expect(getCurrentRoute()).toEqual({ name: "Thread", params: { threadId: mapThread.id } });
});

test("needs a connection to create a thread", async () => {
  const { user, setOnline } = await renderScreen(ContactButton, { params: { userId: createId() } });
  await setOnline(false);

  await user.press(screen.getByRole("button", { name: "Contact" }));

  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
});
