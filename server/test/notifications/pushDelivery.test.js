import { beforeEach, describe, expect, test, vi } from "vitest";
import { API_DOCUMENT } from "../../src/http/openapi.js";
import { NOTIFICATION_TITLES } from "../../src/modules/notifications/notificationTexts.js";
import { createApplication, createOpenJob } from "../support/jobFactories.js";
import { registerDevice } from "../support/messageFactories.js";
import { createNotifications } from "../support/notificationFactories.js";
import { runPendingTasks } from "../support/tasks.js";
import { pushGateway, resetDatabase } from "../support/testServer.js";
import { createSession, createUser, createUsers } from "../support/userFactories.js";

const countPushes = (token) => pushGateway.getPushes(token).length;

describe("content", () => {
  test.each([
    ["en", "You were assigned a job", "Hearing · Ankara Adliyesi · 5 March 10:00"],
    ["tr", "Görevlendirildiniz", "Duruşma · Ankara Adliyesi · 5 Mart 10:00"],
  ])("describes the job in %s and links to it", async (language, title, body) => {
    const user = await createUser({ language });
    const token = await registerDevice(user);
    const job = await createNotifications([user]);

    await runPendingTasks();

    expect(pushGateway.getPushes(token)).toMatchObject([
      { title, body, data: { url: `yerime://jobs/${job.id}` } },
    ]);
  });

  test("has a title for every NotificationType in both languages", () => {
    const { content } = API_DOCUMENT.paths["/me/notifications"].get.responses[200];
    const types = content["application/json"].schema.properties.items.items.properties.type.enum;

    const expectedTitle = { en: expect.any(String), tr: expect.any(String) };
    expect(NOTIFICATION_TITLES).toEqual(
      Object.fromEntries(types.map((type) => [type, expectedTitle])),
    );
  });
});

describe("tokens", () => {
  test("each signed-in device gets one push", async () => {
    const user = await createUser();
    const tokens = [
      await registerDevice(user),
      await registerDevice(await createSession(user), { platform: "android" }),
    ];
    await createNotifications([user]);

    await runPendingTasks();

    expect(tokens.map(countPushes)).toEqual([1, 1]);
  });

  test("the next user of a phone gets no push that was queued before the sign-out", async () => {
    const [firstUser, nextUser] = await createUsers(2);
    const token = await registerDevice(firstUser);
    await createNotifications([firstUser]);
    await firstUser.delete("/auth/session").expect(204);
    await registerDevice(nextUser, { token });

    await runPendingTasks();

    expect(countPushes(token)).toBe(0);
  });

  test("a token moves to the session that registered it last", async () => {
    const [firstUser, nextUser] = await createUsers(2);
    const token = await registerDevice(firstUser);
    await registerDevice(nextUser, { token });
    await createNotifications([firstUser]);
    const job = await createNotifications([nextUser]);

    await runPendingTasks();

    expect(pushGateway.getPushes(token)).toMatchObject([{ data: { jobId: job.id } }]);
  });

  test("concurrent registrations leave a token with one session", async () => {
    const users = await createUsers(8);
    await Promise.all(users.map((user) => registerDevice(user, { token: "shared-token" })));
    await createNotifications(users);

    await runPendingTasks();

    expect(countPushes("shared-token")).toBe(1);
  });

  test("an invalid token is not used again", async () => {
    const user = await createUser();
    const token = await registerDevice(user);
    const send = vi
      .spyOn(pushGateway, "send")
      .mockResolvedValue({ invalidTokens: [token], failedTokens: [] });
    await createNotifications([user]);
    await runPendingTasks();

    await createNotifications([user]);
    await runPendingTasks();

    expect(send).toHaveBeenCalledTimes(1);
  });
});

describe("failures", () => {
  beforeEach(resetDatabase);

  test("a request does not wait for the gateway", async () => {
    const { owner, job } = await createOpenJob();
    const token = await registerDevice(owner);

    await createApplication(await createUser(), job);
    const countAfterRequest = countPushes(token);
    await runPendingTasks();

    expect([countAfterRequest, countPushes(token)]).toEqual([0, 1]);
  });

  test("a gateway error is retried", async () => {
    const user = await createUser();
    const token = await registerDevice(user);
    await createNotifications([user]);
    vi.spyOn(pushGateway, "send").mockRejectedValueOnce(new Error("Status 503"));

    await runPendingTasks({ allowFailures: true });
    await runPendingTasks();

    expect(countPushes(token)).toBe(1);
  });

  test("a push that reached no device fails its task", async () => {
    const user = await createUser();
    const token = await registerDevice(user);
    await createNotifications([user]);
    vi.spyOn(pushGateway, "send").mockResolvedValueOnce({
      invalidTokens: [],
      failedTokens: [token],
    });

    const errors = await runPendingTasks({ allowFailures: true });

    expect(errors).toMatchObject([{ message: expect.stringContaining("to no device") }]);
  });

  test("a partial failure is retried for the failed users only", async () => {
    const users = await createUsers(2);
    const [failedToken] = await Promise.all(users.map((user) => registerDevice(user)));
    await createNotifications(users);
    const send = vi
      .spyOn(pushGateway, "send")
      .mockResolvedValueOnce({ invalidTokens: [], failedTokens: [failedToken] });

    await runPendingTasks();

    expect(send).toHaveBeenNthCalledWith(2, [expect.objectContaining({ tokens: [failedToken] })]);
  });
});
