import { beforeAll, describe, expect, test } from "vitest";
import { buildJobInput } from "../support/jobFactories.js";
import { createUser } from "../support/userFactories.js";

let user;

beforeAll(async () => {
  user = await createUser();
});

function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString("base64url");
}

describe("body", () => {
  test.each([
    ["title", "a\0b"],
    ["title", "a\ud800b"],
    ["title", 7],
    ["title", null],
    ["startAt", "2031-02-30T10:00:00Z"],
    ["startAt", "2031-06-30T23:59:60Z"],
    ["startAt", "0000-01-01T10:00:00Z"],
    ["startAt", "2031-01-01T10:00:00+23:00"],
    ["startAt", "2031-01-01T10:00:00"],
    ["feeKurus", "2500"],
    ["feeKurus", 2.5],
    ["venueId", "7"],
    ["unknownField", true],
  ])("names the field for %s %j", async (field, value) => {
    const response = await user.post("/jobs", buildJobInput({ [field]: value }));

    expect(response.body).toMatchObject({ code: "validation_failed", errors: [{ field }] });
  });

  test("names every invalid field, nested ones by their path", async () => {
    const input = buildJobInput({ title: undefined, venuePoint: { lat: 91, lng: 0 } });

    const response = await user.post("/jobs", input);

    expect(response.body.errors).toMatchObject([
      { field: "title", code: "required" },
      { field: "venuePoint.lat", code: "out_of_range" },
    ]);
  });

  test("counts an emoji as one character", async () => {
    const title = "📎".repeat(80);

    const response = await user.post("/jobs", buildJobInput({ title }));

    expect(response.body.title).toBe(title);
  });

  test.each(['{"title":', "null", "[]"])("refuses the JSON text %s", async (text) => {
    const response = await user.post("/jobs").type("json").send(text);

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: "body" }] });
  });

  test("refuses a body over 100 kB", async () => {
    const response = await user.post("/jobs", buildJobInput({ description: "a".repeat(102_400) }));

    expect(response.body).toMatchObject({ code: "payload_too_large", errors: [{ field: "body" }] });
  });

  test("refuses a body that is not JSON", async () => {
    const response = await user.post("/jobs").type("form").send({ title: "Hearing" });

    expect(response.body.code).toBe("unsupported_media_type");
  });
});

describe("parameters", () => {
  test.each([
    ["/jobs/7", "id"],
    ["/jobs/%E0%A4%A", "id"],
    ["/jobs?limit=0", "limit"],
    ["/jobs?limit=ten", "limit"],
    ["/jobs?limit=Infinity", "limit"],
    ["/jobs?q=a%00b", "q"],
    ["/jobs?q=a&q=b", "q"],
    ["/jobs?from=yesterday", "from"],
    ["/jobs?citty=Ankara", "citty"],
    ["/jobs?cursor=abc", "cursor"],
    [`/jobs?cursor=${encodeCursor(["2030-02-30T00:00:00Z", "7"])}`, "cursor"],
  ])("names the parameter for %s", async (path, field) => {
    const response = await user.get(path).expect(400);

    expect(response.body.errors[0].field).toBe(field);
  });

  test("treats an empty query value as absent", async () => {
    const response = await user.get("/jobs?city=&cursor=&limit=");

    expect(response.status).toBe(200);
  });

  test("names an invalid header", async () => {
    const response = await user
      .post("/jobs", buildJobInput())
      .set("Idempotency-Key", "k".repeat(101));

    expect(response.body.errors).toMatchObject([{ field: "Idempotency-Key", code: "too_long" }]);
  });
});

describe("routing", () => {
  test("returns 404 for a path that openapi.yaml lacks", async () => {
    const response = await user.get("/unknown");

    expect(response.body).toMatchObject({ status: 404, code: "not_found" });
  });

  test("returns 405 with the allowed methods", async () => {
    const response = await user.delete("/jobs").expect(405);

    expect(response.headers.allow).toBe("GET, POST");
  });
});
