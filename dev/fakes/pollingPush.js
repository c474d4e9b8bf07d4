import { createFakePush } from "./fakePush";

const POLL_INTERVAL_MS = 2000;

/** Creates a fake Push that receives what the development server's fake gateway has recorded. */
export function createPollingPush({ httpClient, createUuid }) {
  const token = `fake-${createUuid()}`;
  const push = createFakePush({ token });

  async function pollGateway() {
    try {
      const { data } = await httpClient.get("/dev/pushes", { params: { token } });
      const deliveredIds = push.getPushes().map(({ id }) => id);
      data.items.filter(({ id }) => !deliveredIds.includes(id)).forEach(push.deliver);
    } catch {
      // The server is unreachable; the next poll delivers what it has recorded.
    }
    setTimeout(pollGateway, POLL_INTERVAL_MS);
  }

  setTimeout(pollGateway, POLL_INTERVAL_MS);
  return push;
}
