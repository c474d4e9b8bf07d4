import { expect, test } from "vitest";
import { PROVINCES } from "../../src/modules/provinces/provinces.js";
import { followCities } from "../support/membershipFactories.js";
import { createUser } from "../support/userFactories.js";

async function fetchFollows(user) {
  const response = await user.get("/me/city-follows").expect(200);
  return response.body;
}

test("a new user follows no city and has not turned alerts off", async () => {
  expect(await fetchFollows(await createUser())).toEqual({ cities: [], alertsEnabled: true });
});

test("saves cities, filters and the switch without the entitlement", async () => {
  const user = await createUser();
  const narrowedFollow = { city: "İstanbul", districts: ["Kartal", "Şişli"], types: ["hearing"] };

  await followCities(user, [{ city: "Ankara" }, narrowedFollow], { alertsEnabled: false });

  expect(await fetchFollows(user)).toEqual({
    cities: [{ city: "Ankara", districts: [], types: [] }, narrowedFollow],
    alertsEnabled: false,
  });
});

test("replaces the earlier cities and filters", async () => {
  const user = await createUser();
  await followCities(user, [{ city: "Ankara" }, { city: "İzmir", districts: ["Konak"] }]);

  const response = await followCities(user, [{ city: "İzmir" }]);

  expect(response.body.cities).toEqual([{ city: "İzmir", districts: [], types: [] }]);
});

test("removes every city for an empty list", async () => {
  const user = await createUser();
  await followCities(user, [{ city: "Ankara" }]);

  const response = await followCities(user, []);

  expect(response.body.cities).toEqual([]);
});

test("accepts all 81 provinces with all their districts", async () => {
  const cities = PROVINCES.map(({ name, districts }) => ({ city: name, districts }));

  const response = await followCities(await createUser(), cities);

  expect(response.body.cities).toHaveLength(81);
});

test("does not merge two simultaneous saves", async () => {
  const user = await createUser();

  await Promise.all(["Ankara", "İzmir"].map((city) => followCities(user, [{ city }]).expect(200)));

  expect((await fetchFollows(user)).cities).toHaveLength(1);
});

test.each([
  ["an unknown city", [{ city: "Atlantis" }], "cities.0.city"],
  ["a repeated city", [{ city: "Bursa" }, { city: "Bursa" }], "cities.1.city"],
  ["a district of another city", [{ city: "Bursa", districts: ["Konak"] }], "cities.0.districts"],
  ["an unknown job type", [{ city: "Bursa", types: ["trial"] }], "cities.0.types.0"],
])("refuses %s", async (_description, cities, expectedField) => {
  const response = await followCities(await createUser(), cities);

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: expectedField }] });
});
