import { act, screen, waitFor } from "@testing-library/react-native";

import AppText from "@/components/common/AppText";
import { useLiveJob } from "@/hooks/useLiveJob";
import { useGetJobQuery } from "@/store/jobsApi";

import { buildJob } from "../../fixtures/jobs";
import { buildNotification } from "../../fixtures/notifications";
import { renderScreen } from "../../support/renderScreen";

function LiveJobTitle({ route }) {
  useLiveJob(route.params.jobId);
  return <AppText>{useGetJobQuery(route.params.jobId).data?.title}</AppText>;
}

async function renderLiveJob() {
  const job = buildJob();
  const state = { jobs: [job], notifications: [buildNotification({ job })] };
  const app = await renderScreen(LiveJobTitle, { params: { jobId: job.id }, state });
  await screen.findByText(job.title);
  return { ...app, job };
}

test.each([
  ["job:changed", ({ socketServer }, jobId) => socketServer.emit("job:changed", { jobId })],
  ["a push", ({ push }, jobId) => push.deliver({ data: { type: "job_changed", jobId } })],
  [
    "a reconnection of the socket",
    ({ socketServer }) => socketServer.getSocket().disconnect().connect(),
  ],
])("refreshes the open job after %s", async (_description, announceChange) => {
  const { job, services } = await renderLiveJob();
  job.title = "Changed title";

  await act(async () => announceChange(services, job.id));

  expect(await screen.findByText("Changed title")).toBeVisible();
});

test("watches the open job", async () => {
  const { job, services } = await renderLiveJob();

  expect(services.socketServer.getPayloads("job:watch")).toEqual([{ jobId: job.id }]);
});

test("marks the notifications of the open job as read", async () => {
  const { fakeApi } = await renderLiveJob();

  await waitFor(() => expect(fakeApi.state.notifications[0].readAt).not.toBeNull());
});
