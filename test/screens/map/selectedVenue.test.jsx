import { act, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";

import { throwProblem } from "../../fakeApi/responses";
import { buildEntitlements } from "../../fixtures/memberships";
import { buildMe } from "../../fixtures/users";
import { buildPresence, buildVenue } from "../../fixtures/venues";
import { findPin, findVenueRow, getMapCamera, renderMapScreen } from "./mapScreenActions";

jest.mock("@/hooks/useIsNarrowWindow");

const venue = buildVenue({ openJobCount: 8 });
const presence = buildPresence(venue);

function renderSelectedVenue(state) {
  return renderMapScreen({
    params: { venueId: venue.id },
    state: { venues: [venue], presences: [presence], ...state },
  });
}

function findContactButton() {
  return screen.findByRole("button", { name: /^Contact Av. Deniz Şahin/ });
}

beforeEach(() => {
  useIsNarrowWindow.mockReturnValue(false);
});

describe("a selected venue", () => {
  test("is centred on the map", async () => {
    await renderSelectedVenue();

    await findContactButton();

    expect(getMapCamera().center).toEqual({ lat: venue.lat, lng: venue.lng });
  });

  test("is shown close enough for the pins of its present users", async () => {
    await renderSelectedVenue();

    expect(await findPin({ name: "Av. Deniz Şahin at Ankara Adliyesi" })).toBeOnTheScreen();
  });

  test("does not truncate a long name", async () => {
    const name = "T.C. Çankaya Kaymakamlığı Şehit Erkan Ataman Polis Merkezi Amirliği";

    await renderSelectedVenue({ venues: [{ ...venue, name }] });

    expect(await screen.findByRole("heading", { name })).not.toHaveProp("numberOfLines");
  });

  test("lists each present user with a rating and an end time", async () => {
    await renderSelectedVenue();

    expect(await screen.findByText("Av. Deniz Şahin")).toBeOnTheScreen();
    expect(screen.getByText("4.9")).toBeOnTheScreen();
    expect(screen.getByText("until 13:00")).toBeOnTheScreen();
  });

  test("offers no Contact button for the user's own presence", async () => {
    await renderSelectedVenue({ presences: [buildPresence(venue, { user: buildMe() })] });

    expect(await screen.findByText("You")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Contact/ })).not.toBeOnTheScreen();
  });

  test("opens the profile of a present user", async () => {
    const { getCurrentRoute, user } = await renderSelectedVenue();

    await user.press(await screen.findByText("Av. Deniz Şahin"));

    expect(getCurrentRoute()).toEqual({
      name: "UserProfile",
      params: { userId: presence.user.id },
    });
  });

  test("links to its open jobs", async () => {
    const { getCurrentRoute, user } = await renderSelectedVenue();

    await user.press(await screen.findByRole("link", { name: "8 open jobs" }));

    expect(getCurrentRoute()).toMatchObject({ name: "Jobs", params: { venue: { id: venue.id } } });
  });

  test("offers to post a job there when nobody is present", async () => {
    const { getCurrentRoute, user } = await renderSelectedVenue({ presences: [] });

    await user.press(await screen.findByRole("button", { name: "Post job here" }));

    expect(getCurrentRoute()).toMatchObject({
      name: "JobForm",
      params: { pickedLocation: { venueId: venue.id } },
    });
  });

  test("closes back to the venue list", async () => {
    const { user } = await renderSelectedVenue();

    await user.press(screen.getByRole("button", { name: "Back to venues" }));

    expect(await findVenueRow(venue)).toBeOnTheScreen();
  });
});

describe("Contact", () => {
  const entitlements = buildEntitlements(["mapContact"]);

  test("is an icon button in a narrow window", async () => {
    useIsNarrowWindow.mockReturnValue(true);

    await renderSelectedVenue();

    expect(await findContactButton()).not.toHaveTextContent(/Contact/);
  });

  test("opens Paywall without mapContact", async () => {
    const { getCurrentRoute, user } = await renderSelectedVenue();

    await user.press(await findContactButton());

    expect(getCurrentRoute()).toEqual({ name: "Paywall", params: { entitlement: "mapContact" } });
  });

  test("opens a thread with mapContact", async () => {
    const { fakeApi, getCurrentRoute, user } = await renderSelectedVenue({ entitlements });

    await user.press(await findContactButton());

    await waitFor(() => expect(getCurrentRoute().name).toBe("Thread"));
    expect(fakeApi.getRequests("POST /threads")[0].body).toEqual({ userId: presence.user.id });
  });

  test("removes a user who has left in the meantime", async () => {
    const { fakeApi, user } = await renderSelectedVenue({ entitlements });
    const contactButton = await findContactButton();
    fakeApi.state.presences = [];
    fakeApi.setHandler("POST /threads", () => throwProblem("user_not_present"));

    await user.press(contactButton);

    expect(await screen.findByText("This colleague is no longer visible here.")).toBeOnTheScreen();
    expect(await screen.findByText("Nobody is visible here now")).toBeOnTheScreen();
  });
});

if (Platform.OS === "android") {
  describe("Android back", () => {
    const pressBack = () => act(async () => BackHandler.addEventListener.mock.lastCall[1]());

    beforeEach(() => {
      jest.spyOn(BackHandler, "addEventListener");
    });

    test("clears the selection", async () => {
      const { user } = await renderMapScreen({ state: { venues: [venue] } });
      await user.press(await findVenueRow(venue));

      await pressBack();

      expect(await screen.findByRole("heading", { name: "Nearby" })).toBeOnTheScreen();
    });

    test("lowers a full-height sheet", async () => {
      const { user } = await renderMapScreen();
      await user.press(screen.getByRole("button", { name: "Expand list" }));

      await pressBack();

      expect(screen.getByRole("button", { name: "Expand list" })).toBeOnTheScreen();
    });
  });
}
