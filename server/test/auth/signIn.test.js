import { describe, expect, test } from "vitest";
import { createApiClient } from "../support/apiClient.js";
import { getWrongCode, requestCode, signIn, verifyCode } from "../support/signIn.js";
import { anonymous, clock, mailer, pool, serverUrl } from "../support/testServer.js";
import { buildEmail, createUser, suspendUser } from "../support/userFactories.js";

describe("POST /auth/code", () => {
  test("mails a six-digit code", async () => {
    const email = buildEmail();

    await anonymous.post("/auth/code", { email }).expect(204);

    expect(mailer.messages).toMatchObject([
      { to: email, text: expect.stringMatching(/: \d{6}\n/) },
    ]);
  });

  test.each([
    ["tr-TR", "Yerime giriş kodunuz"],
    ["en-GB,en;q=0.9", "Your Yerime sign-in code"],
    ["de", "Your Yerime sign-in code"],
  ])("writes the mail for Accept-Language %s", async (language, subject) => {
    await anonymous.post("/auth/code", { email: buildEmail() }).set("Accept-Language", language);

    expect(mailer.messages[0].subject).toContain(subject);
  });

  test("responds identically for a registered and an unknown address", async () => {
    const user = await createUser();

    const registered = await anonymous.post("/auth/code", { email: user.email });
    const unknown = await anonymous.post("/auth/code", { email: buildEmail() });

    expect([unknown.status, unknown.text]).toEqual([registered.status, registered.text]);
  });

  test.each([
    "no-at-sign",
    "a@example",
    "a@example.com, b@example.com",
    "a@example.com\r\nBcc: b@example.com",
    "Name <a@example.com>",
    "a..b@example.com",
    "ınfo@example.com",
  ])("refuses the address %j", async (email) => {
    const response = await anonymous.post("/auth/code", { email });

    expect(response.body.errors).toMatchObject([{ field: "email", code: "invalid" }]);
    expect(mailer.messages).toEqual([]);
  });
});

describe("POST /auth/verify", () => {
  test("registers a new address as a user without a profile", async () => {
    const email = buildEmail();

    const { user } = await signIn(email);

    expect(user).toMatchObject({ email, hasProfile: false, fullName: null, ratingAvg: null });
  });

  test("returns a token for the existing user of the address", async () => {
    const user = await createUser();

    const { token } = await signIn(user.email);

    const response = await createApiClient(serverUrl, token).get("/me");
    expect(response.body).toMatchObject({ id: user.id, hasProfile: true });
  });

  test("signs a suspended user in, so that they can export or delete the account", async () => {
    const user = await createUser();
    await suspendUser(user);

    const session = await signIn(user.email);

    expect(session.user).toMatchObject({ id: user.id, isSuspended: true });
  });

  test.each(["  INFO@Example.com ", "İNFO@EXAMPLE.COM", "\u202ainfo@example.com\u202c"])(
    "reads %j as one address",
    async (email) => {
      const code = await requestCode(email);

      const response = await verifyCode("info@example.com", code);

      expect(response.body.user.email).toBe("info@example.com");
    },
  );

  test("accepts a code pasted with a space", async () => {
    const email = buildEmail();
    const code = await requestCode(email);

    const response = await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(200);
  });

  test.each([
    [599, 200],
    [600, 400],
  ])("after %i seconds responds with %i", async (seconds, status) => {
    const email = buildEmail();
    const code = await requestCode(email);
    clock.advance({ seconds });

    const response = await verifyCode(email, code);

    expect(response.status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])("after %i wrong codes responds to the right one with %i", async (attemptCount, status) => {
    const email = buildEmail();
    const code = await requestCode(email);
    for (let index = 0; index < attemptCount; index += 1) {
      await verifyCode(email, getWrongCode(code)).expect(400);
    }

    const response = await verifyCode(email, code);

    expect(response.status).toBe(status);
  });

  test("refuses the code of another address", async () => {
    const code = await requestCode(buildEmail());

    const response = await verifyCode(buildEmail(), code);

    expect(response.body.code).toBe("invalid_code");
  });

  test("refuses a code after a newer one is requested", async () => {
    const email = buildEmail();
    const firstCode = await requestCode(email);
    await requestCode(email);

    const response = await verifyCode(email, firstCode);

    expect(response.body.code).toBe("invalid_code");
  });

  test("accepts exactly one of 20 concurrent uses of a code", async () => {
    const email = buildEmail();
    const code = await requestCode(email);

    const responses = await Promise.all(Array.from({ length: 20 }, () => verifyCode(email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(400)]);
  });

  test("stores the hash of the token", async () => {
    const { token, user } = await signIn(buildEmail());

    const { rows } = await pool.query(
      "SELECT user_id FROM sessions WHERE token_hash = sha256(convert_to($1, 'UTF8'))",
      [token],
    );
    expect(rows).toEqual([{ user_id: user.id }]);
  });
});
