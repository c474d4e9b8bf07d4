import { add } from "date-fns/add";
import supertest from "supertest";
import { afterEach, describe, expect, test, vi } from "vitest";
import { createApp } from "../../src/http/createApp.js";
import { getWrongCode, requestCode, verifyCode } from "../support/signIn.js";
import { anonymous, config, dependencies, mailer, resetDatabase } from "../support/testServer.js";
import { buildEmail } from "../support/userFactories.js";

// Rate limit windows follow the system time.
function advanceSystemTime(duration) {
  vi.setSystemTime(add(new Date(), duration));
}

afterEach(() => vi.useRealTimers());

async function sendConcurrently(count, sendRequest) {
  const responses = await Promise.all(Array.from({ length: count }, () => sendRequest()));
  return responses.map(({ status }) => status).sort();
}

async function submitWrongCodes(email, attemptCounts) {
  for (const attemptCount of attemptCounts) {
    const wrongCode = getWrongCode(await requestCode(email));
    await sendConcurrently(attemptCount, () => verifyCode(email, wrongCode));
  }
}

describe("codes per address", () => {
  test("mails 5 codes for 20 concurrent requests", async () => {
    const email = buildEmail();

    const statuses = await sendConcurrently(20, () => anonymous.post("/auth/code", { email }));

    expect(statuses).toEqual([...Array(5).fill(204), ...Array(15).fill(429)]);
    expect(mailer.messages).toHaveLength(5);
  });

  test("mails a code again after an hour", async () => {
    const email = buildEmail();
    await sendConcurrently(6, () => anonymous.post("/auth/code", { email }));
    advanceSystemTime({ hours: 1 });

    const response = await anonymous.post("/auth/code", { email });

    expect(response.status).toBe(204);
  });

  test("does not count codes that the SMTP server refused", async () => {
    const email = buildEmail();
    const sendMail = vi.spyOn(mailer, "sendMail").mockRejectedValue(new Error("Refused"));
    await sendConcurrently(5, () => anonymous.post("/auth/code", { email }).expect(503));
    sendMail.mockRestore();

    const response = await anonymous.post("/auth/code", { email });

    expect(response.status).toBe(204);
  });
});

describe("wrong codes per address", () => {
  test.each([
    { attemptCounts: [5, 5, 4], status: 200 },
    { attemptCounts: [5, 5, 5], status: 429 },
  ])(
    "responds with $status after $attemptCounts wrong codes",
    async ({ attemptCounts, status }) => {
      const email = buildEmail();
      await submitWrongCodes(email, attemptCounts);

      const response = await verifyCode(email, await requestCode(email));

      expect(response.status).toBe(status);
    },
  );

  test("compares only 5 of 20 concurrent attempts with one code", async () => {
    const email = buildEmail();
    await submitWrongCodes(email, [20, 20, 4]);

    const response = await verifyCode(email, await requestCode(email));

    expect(response.status).toBe(200);
  });

  test("accepts a code again after a day", async () => {
    const email = buildEmail();
    await submitWrongCodes(email, [5, 5, 5]);
    advanceSystemTime({ hours: 24 });

    const response = await verifyCode(email, await requestCode(email));

    expect(response.status).toBe(200);
  });
});

describe("requests per IP address", () => {
  test("serves 100 addresses behind one IP address", async () => {
    const requestNewCode = () => anonymous.post("/auth/code", { email: buildEmail() });

    const statuses = await sendConcurrently(100, requestNewCode);

    expect(statuses).toEqual(Array(100).fill(204));
  });

  test("refuses requests over the limit, whatever X-Forwarded-For says", async () => {
    await resetDatabase();
    config.limitSignInRequestsPerIp = 1;
    await requestCode(buildEmail());

    const response = await anonymous
      .post("/auth/code", { email: buildEmail() })
      .set("X-Forwarded-For", "203.0.113.7");

    expect(response.body.code).toBe("rate_limited");
  });

  test("counts by X-Forwarded-For behind a trusted proxy", async () => {
    Object.assign(config, { trustProxy: 1, limitSignInRequestsPerIp: 1 });
    const app = createApp(dependencies, []);

    const statuses = [];
    for (const ipAddress of ["203.0.113.1", "203.0.113.2", "203.0.113.1"]) {
      const request = supertest(app).post("/auth/code").set("X-Forwarded-For", ipAddress);
      statuses.push((await request.send({ email: buildEmail() })).status);
    }

    expect(statuses).toEqual([204, 204, 429]);
  });
});
