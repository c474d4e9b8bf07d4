import { runInTransaction } from "../../db/transaction.js";
import { createFieldError } from "../../http/apiError.js";
import { assertCity, assertDistrict } from "../provinces/provinces.js";
import { lockActingUser } from "../users/userLocks.js";
import {
  getCityFollows,
  replaceCityFollows,
  updateCityAlertsEnabled,
} from "./cityFollowQueries.js";

function normalizeFollows(cities) {
  return cities.map(({ city, districts = [], types = [] }, index) => {
    assertCity(`cities.${index}.city`, city);
    if (cities.findIndex((follow) => follow.city === city) < index) {
      throw createFieldError(`cities.${index}.city`, "invalid", "must not repeat an earlier city");
    }
    for (const district of districts) assertDistrict(`cities.${index}.districts`, city, district);

    return { city, districts: [...new Set(districts)], types: [...new Set(types)] };
  });
}

/** Replaces the follows of `userId`, with or without the entitlement, and returns them. */
export function saveCityFollows({ pool, clock }, { userId, cities, alertsEnabled }) {
  const follows = normalizeFollows(cities);
  return runInTransaction(pool, async (client) => {
    await lockActingUser(client, userId);
    // Precedes the replacement because its row lock serializes concurrent saves.
    await updateCityAlertsEnabled(client, { userId, alertsEnabled });
    await replaceCityFollows(client, { userId, follows, now: clock.now() });
    return getCityFollows(client, userId);
  });
}
