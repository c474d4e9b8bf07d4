import { screen } from "@testing-library/react-native";

import AdRow from "@/app/memberships/AdRow";
import AppText from "@/components/common/AppText";
import { useEntitlements } from "@/hooks/useEntitlements";
import { useRowsWithAds } from "@/hooks/useRowsWithAds";

import { buildEntitlements } from "../../fixtures/memberships";
import { renderScreen } from "../../support/renderScreen";

/** Renders the load state of the entitlements and the indexes of the ad rows among `jobCount` jobs. */
function renderAdIndexes(jobCount, options) {
  const jobs = Array.from({ length: jobCount }, (_, id) => ({ id }));
  function AdIndexes() {
    const { isLoaded } = useEntitlements();
    const adIndexes = useRowsWithAds(jobs).flatMap((row, index) => (row.isAd ? [index] : []));
    return <AppText>{`${isLoaded ? "loaded" : "loading"} ${JSON.stringify(adIndexes)}`}</AppText>;
  }
  return renderScreen(AdIndexes, options);
}

test.each([
  [7, "[]"],
  [8, "[8]"],
  [20, "[8,17]"],
])("%i jobs have ads at the row indexes %s", async (jobCount, expectedIndexes) => {
  await renderAdIndexes(jobCount);

  expect(await screen.findByText(`loaded ${expectedIndexes}`)).toBeOnTheScreen();
});

test("there is no ad with the noAds entitlement", async () => {
  await renderAdIndexes(8, { state: { entitlements: buildEntitlements(["noAds"]) } });

  expect(await screen.findByText("loaded []")).toBeOnTheScreen();
});

test("there is no ad before the entitlements are known", async () => {
  await renderAdIndexes(8, { handlers: { "GET /me/entitlements": () => new Promise(() => {}) } });

  expect(screen.getByText("loading []")).toBeOnTheScreen();
});

test("ads return when noAds passes its expiry, before the server reports it", async () => {
  const entitlements = buildEntitlements(["noAds"], { expiresAt: "2027-01-11T05:59:00Z" });

  await renderAdIndexes(8, { state: { entitlements } });

  expect(await screen.findByText("loaded [8]")).toBeOnTheScreen();
});

test("Remove ads opens Paywall on No ads", async () => {
  const { user, getCurrentRoute } = await renderScreen(AdRow);

  await user.press(screen.getByRole("button", { name: "Remove ads" }));

  expect(getCurrentRoute()).toEqual({ name: "Paywall", params: { entitlement: "noAds" } });
});
