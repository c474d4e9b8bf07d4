import { describe, expect, test } from "vitest";
import { fetchNotificationTypes } from "../support/jobFactories.js";
import { createNotifications } from "../support/notificationFactories.js";
import { fetchAllPages } from "../support/paging.js";
import { connectSocket, waitForEvent } from "../support/sockets.js";
import { runPendingTasks } from "../support/tasks.js";
import { createUser, createUsers } from "../support/userFactories.js";

async function fetchUnreadCount(user) {
  const response = await user.get("/me/unread-counts").expect(200);
  return response.body.notifications;
}

describe("the notification list", () => {
  test("shows the job, the actor and the data", async () => {
    const [user, actor] = await createUsers(2);
    const job = await createNotifications([user], {
      type: "review_received",
      actorId: actor.id,
      data: { stars: 5 },
    });

    const response = await user.get("/me/notifications");

    expect(response.body.items).toMatchObject([
      {
        job: { title: job.title },
        actor: { fullName: actor.fullName },
        data: { stars: 5 },
        readAt: null,
      },
    ]);
  });

  test("omits the notifications of other users", async () => {
    const [user, otherUser] = await createUsers(2);

    await createNotifications([otherUser]);

    expect(await fetchNotificationTypes(user)).toEqual([]);
  });

  test("pages from the newest to the oldest", async () => {
    const user = await createUser();
    for (const type of ["job_assigned", "job_reminder", "job_completed"]) {
      await createNotifications([user], { type });
    }

    const items = await fetchAllPages(user, "/me/notifications", { limit: 2 });

    expect(items.map(({ type }) => type)).toEqual([
      "job_completed",
      "job_reminder",
      "job_assigned",
    ]);
  });

  test("announces a new notification on the user's socket", async () => {
    const user = await createUser();
    const event = waitForEvent(await connectSocket(user), "notification:new");
    const job = await createNotifications([user]);

    await runPendingTasks();

    expect(await event).toEqual({ type: "job_assigned", jobId: job.id });
  });
});

describe("marking as read", () => {
  test("covers only the given job", async () => {
    const user = await createUser();
    const job = await createNotifications([user]);
    await createNotifications([user]);

    await user.post("/me/notifications/read", { jobId: job.id });

    expect(await fetchUnreadCount(user)).toBe(1);
  });

  test("covers every job without a jobId", async () => {
    const user = await createUser();
    await createNotifications([user]);
    await createNotifications([user]);

    await user.post("/me/notifications/read", {});

    expect(await fetchUnreadCount(user)).toBe(0);
  });

  test("leaves another user's notification of the same job unread", async () => {
    const [user, otherUser] = await createUsers(2);
    const job = await createNotifications([user, otherUser]);

    await user.post("/me/notifications/read", { jobId: job.id });

    expect(await fetchUnreadCount(otherUser)).toBe(1);
  });

  test("is announced on the user's socket", async () => {
    const user = await createUser();
    const job = await createNotifications([user]);
    const event = waitForEvent(await connectSocket(user), "notification:read");

    await user.post("/me/notifications/read", { jobId: job.id });

    expect(await event).toEqual({ jobId: job.id });
  });
});
