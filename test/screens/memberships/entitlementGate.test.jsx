import { screen, waitFor } from "@testing-library/react-native";

import PaywallScreen from "@/app/memberships/PaywallScreen";
import PillButton from "@/components/common/PillButton";
import { useEntitlementGate } from "@/hooks/useEntitlementGate";
import { useEntitlements } from "@/hooks/useEntitlements";

import { buildEntitlements } from "../../fixtures/memberships";
import { renderScreen } from "../../support/renderScreen";

/** Presses a button whose `action` needs mapContact. */
async function pressGatedButton(activeNames) {
  const action = jest.fn();
  function GatedScreen() {
    const runWithEntitlement = useEntitlementGate();
    const { isLoaded } = useEntitlements();
    return (
      isLoaded && (
        <PillButton label="Contact" onPress={() => runWithEntitlement("mapContact", action)} />
      )
    );
  }

  const { user, getCurrentRoute } = await renderScreen(GatedScreen, {
    screens: { Paywall: PaywallScreen },
    state: { entitlements: buildEntitlements(activeNames) },
  });
  await user.press(await screen.findByRole("button", { name: "Contact" }));
  return { action, user, getCurrentRoute };
}

test("runs the action at once with the entitlement", async () => {
  const { action } = await pressGatedButton(["mapContact"]);

  expect(action).toHaveBeenCalledTimes(1);
});

test("opens Paywall on the missing entitlement", async () => {
  const { getCurrentRoute } = await pressGatedButton(["noAds"]);

  expect(getCurrentRoute()).toEqual({ name: "Paywall", params: { entitlement: "mapContact" } });
});

test("continues the action after the purchase", async () => {
  const { action, user } = await pressGatedButton([]);

  await user.press(await screen.findByRole("button", { name: /^Subscribe for/ }));

  await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
});

test("drops the action if Paywall is closed without a purchase", async () => {
  const { action, user } = await pressGatedButton([]);

  await user.press(await screen.findByRole("button", { name: "Close" }));

  expect(await screen.findByRole("button", { name: "Contact" })).toBeOnTheScreen();
  expect(action).not.toHaveBeenCalled();
});
