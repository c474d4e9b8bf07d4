import { describe, expect, test } from "vitest";
import { connectSocket, waitForEvent } from "../support/sockets.js";
import { runSweeps } from "../support/tasks.js";
import { anonymous, clock, pool } from "../support/testServer.js";
import { createSession, createUser } from "../support/userFactories.js";

async function fetchStatuses(clients) {
  const responses = await Promise.all(clients.map((client) => client.get("/me")));
  return responses.map(({ status }) => status);
}

test.each(["Bearer unknown", "Bearer", "Basic dXNlcg=="])(
  "refuses the header %j",
  async (header) => {
    const response = await anonymous.get("/me").set("Authorization", header);

    expect(response.body.code).toBe("unauthorized");
  },
);

describe("DELETE /auth/session", () => {
  test("revokes only the current session", async () => {
    const user = await createUser();
    const otherDevice = await createSession(user);

    await user.delete("/auth/session").expect(204);

    expect(await fetchStatuses([user, otherDevice])).toEqual([401, 200]);
  });

  test("disconnects the session's socket", async () => {
    const user = await createUser();
    const disconnection = waitForEvent(await connectSocket(user), "disconnect");

    await user.delete("/auth/session");

    expect(await disconnection).toBe("io server disconnect");
  });
});

describe("DELETE /auth/other-sessions", () => {
  test("revokes only the user's other sessions", async () => {
    const user = await createUser();
    const otherDevice = await createSession(user);
    const otherUser = await createUser();

    await user.delete("/auth/other-sessions").expect(204);

    expect(await fetchStatuses([user, otherDevice, otherUser])).toEqual([200, 401, 200]);
  });

  test("disconnects the other sessions' sockets", async () => {
    const user = await createUser();
    const disconnection = waitForEvent(
      await connectSocket(await createSession(user)),
      "disconnect",
    );

    await user.delete("/auth/other-sessions");

    expect(await disconnection).toBe("io server disconnect");
  });
});

describe("expiry", () => {
  test("refuses a session after 90 days without use", async () => {
    const user = await createUser();

    clock.advance({ days: 90 });

    expect(await fetchStatuses([user])).toEqual([401]);
  });

  test("counts the 90 days from the last use", async () => {
    const user = await createUser();
    clock.advance({ days: 89 });
    await user.get("/me");

    clock.advance({ days: 89 });

    expect(await fetchStatuses([user])).toEqual([200]);
  });

  test("the sweep deletes only expired sessions", async () => {
    const user = await createUser();
    clock.advance({ days: 90 });
    const newDevice = await createSession(user);

    await runSweeps();

    const { rows } = await pool.query("SELECT id FROM sessions WHERE user_id = $1", [user.id]);
    expect(rows).toEqual([{ id: newDevice.sessionId }]);
  });
});

test.each([
  { stored: "en", header: "tr", expected: "tr" },
  { stored: "tr", header: "en-US,tr;q=0.5", expected: "en" },
  { stored: "tr", header: "*", expected: "tr" },
])(
  "stores $expected after $stored for Accept-Language $header",
  async ({ stored, header, expected }) => {
    const user = await createUser({ language: stored });

    await user.get("/me").set("Accept-Language", header);

    const { rows } = await pool.query("SELECT language FROM users WHERE id = $1", [user.id]);
    expect(rows).toEqual([{ language: expected }]);
  },
);
