import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createAssignedJob, createCompletedJob } from "../support/jobFactories.js";
import { buildProfileInput, createUser, createUsers } from "../support/userFactories.js";

const IBAN = "TR330006100519786457841326";

describe("PUT /me", () => {
  test("creates the profile of a new user", async () => {
    const user = await createUser({ hasProfile: false });
    const input = buildProfileInput({ barCity: "İstanbul", isSecondBar: true });

    const response = await user.put("/me", input);

    expect(response.body).toMatchObject({ ...input, hasProfile: true, isVerified: false });
  });

  test("clears the optional fields that the body omits", async () => {
    const user = await createUser({ phone: "05320000001", iban: IBAN });

    const response = await user.put("/me", buildProfileInput());

    expect(response.body).toMatchObject({ phone: null, iban: null });
  });

  test.each([
    ["fullName", "  Elif   Aydın ", "Elif Aydın"],
    ["fullName", "Av. Elif Aydın", "Elif Aydın"],
    ["fullName", "AVUKAT Elif Aydın", "Elif Aydın"],
    ["fullName", "Avni Avcı", "Avni Avcı"],
    ["barRegistryNo", " 54.321 ", "54321"],
    ["phone", "0532 000 00 01", "+905320000001"],
    ["phone", "(532) 000 0001", "+905320000001"],
    ["phone", "+90 532 000 00 01", "+905320000001"],
    ["phone", "905320000001", "+905320000001"],
    ["phone", "\u202a0532\u00a0000 00 01\u202c", "+905320000001"],
    ["phone", "  ", null],
    ["iban", "tr33 0006 1005 1978 6457 8413 26", IBAN],
    ["taxNumber", "123 456 7890", "1234567890"],
  ])("stores %s %j as %j", async (field, input, expected) => {
    const user = await createUser();

    const response = await user.put("/me", buildProfileInput({ [field]: input }));

    expect(response.body[field]).toBe(expected);
  });

  test.each([
    ["fullName", "", "required"],
    ["fullName", "Av.", "invalid"],
    ["fullName", "a".repeat(81), "too_long"],
    ["barCity", "Atlantis", "invalid"],
    ["homeCity", "istanbul", "invalid"],
    ["barRegistryNo", "12a", "invalid"],
    ["phone", "0532 000", "invalid"],
    ["phone", "0532 000 00 01 ext. 5", "invalid"],
    ["iban", "TR340006100519786457841326", "invalid"],
    ["taxNumber", "12345", "invalid"],
    ["isVerified", true, "invalid"],
  ])("refuses %s %j as %s", async (field, input, code) => {
    const user = await createUser();

    const response = await user.put("/me", buildProfileInput({ [field]: input }));

    expect(response.body.errors[0]).toMatchObject({ field, code });
  });

  test("refuses a second bar in a province that has only one", async () => {
    const user = await createUser();

    const response = await user.put(
      "/me",
      buildProfileInput({ barCity: "İzmir", isSecondBar: true }),
    );

    expect(response.body.errors).toMatchObject([{ field: "isSecondBar" }]);
  });
});

describe("GET /users/:id", () => {
  test("returns the public profile", async () => {
    const [viewer, user] = await createUsers(2);

    const response = await viewer.get(`/users/${user.id}`);

    const { fullName, barCity, barRegistryNo } = user;
    expect(response.body).toMatchObject({ fullName, barCity, barRegistryNo, isBlocked: false });
  });

  test("omits the private fields", async () => {
    const viewer = await createUser();
    const user = await createUser({ phone: "05320000001", iban: IBAN, taxNumber: "1234567890" });

    const response = await viewer.get(`/users/${user.id}`).expect(200);

    expect(response.text).not.toMatch(/@example|5320000001|TR33|1234567890/);
  });

  test("counts the assignments in progress between the two users, in both directions", async () => {
    const [viewer, user] = await createUsers(2);
    await createAssignedJob({ owner: viewer, assignee: user });
    await createAssignedJob({ owner: user, assignee: viewer });
    await createCompletedJob({ owner: viewer, assignee: user });
    await createAssignedJob({ owner: user });

    const response = await viewer.get(`/users/${user.id}`);

    expect(response.body.activeAssignmentCount).toBe(2);
  });

  test("returns 404 for an unknown id", async () => {
    const viewer = await createUser();

    const response = await viewer.get(`/users/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});

describe("GET /provinces", () => {
  async function fetchProvinces() {
    const user = await createUser({ hasProfile: false });
    const response = await user.get("/provinces").expect(200);
    return response.body.items;
  }

  test("lists 81 provinces with 973 districts", async () => {
    const provinces = await fetchProvinces();

    expect(provinces).toHaveLength(81);
    expect(provinces.flatMap(({ districts }) => districts)).toHaveLength(973);
  });

  test("sorts by the Turkish alphabet", async () => {
    const provinces = await fetchProvinces();

    const names = provinces.map(({ name }) => name).join(" ");
    expect(names).toMatch(/Çorum Denizli .* Isparta İstanbul .* Sivas Şanlıurfa/);
  });
});
