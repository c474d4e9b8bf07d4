import { act, screen } from "@testing-library/react-native";

import ProfileScreen from "@/app/profile/ProfileScreen";
import ReviewListScreen from "@/app/profile/ReviewListScreen";
import UserProfileScreen from "@/app/profile/UserProfileScreen";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { queueMessage } from "@/store/outboxSlice";

import { throwProblem } from "../../fakeApi/responses";
import { createId } from "../../fixtures/ids";
import { buildMe, buildReview, buildUserProfile, buildUserSummary } from "../../fixtures/users";
import { renderApp } from "../../support/renderApp";
import { renderScreen } from "../../support/renderScreen";

jest.mock("@/hooks/useIsShortWindow");

beforeEach(() => {
  useIsShortWindow.mockReturnValue(false);
});

describe("Profile", () => {
  test("shows the user's registration, rating and contact details", async () => {
    await renderScreen(ProfileScreen, { state: { me: buildMe({ phone: "+905320000001" }) } });

    for (const text of [
      "Ankara Bar · No. 54321",
      "4.9",
      "64 reviews",
      "selin@example.com",
      "+90 532 000 00 01",
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test("shows the name under a plain title in a short window", async () => {
    useIsShortWindow.mockReturnValue(true);

    await renderScreen(ProfileScreen);

    expect(await screen.findByRole("heading", { name: "Av. Selin Er" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Profile" })).toBeOnTheScreen();
  });

  test("presents a user without reviews as new", async () => {
    await renderScreen(ProfileScreen, {
      state: { me: buildMe({ ratingAvg: null, ratingCount: 0 }) },
    });

    expect(await screen.findByText("No reviews yet")).toBeOnTheScreen();
    expect(screen.getByText("New member")).toBeOnTheScreen();
  });

  test("attributes a deleted author's review to a former member", async () => {
    const author = buildUserSummary({ deleted: true, fullName: null, barCity: null });

    await renderScreen(ProfileScreen, { state: { reviews: [buildReview({ author })] } });

    expect(await screen.findByText("Former member")).toBeOnTheScreen();
  });

  test("lists the older reviews behind See all", async () => {
    const reviews = ["Newest", "Newer", "Oldest"].map((comment) => buildReview({ comment }));
    const { user } = await renderScreen(ProfileScreen, {
      state: { reviews },
      screens: { ReviewList: ReviewListScreen },
    });

    await user.press(await screen.findByRole("button", { name: "See all" }));

    expect(await screen.findByText("Oldest")).toBeOnTheScreen();
  });

  test("shows a failure to load the reviews as an error, not as an empty list", async () => {
    const handlers = { "GET /users/{id}/reviews": () => throwProblem("internal_error") };

    await renderScreen(ProfileScreen, { handlers });

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(screen.queryByText("No reviews yet")).not.toBeOnTheScreen();
  });

  test("signs out to Sign-in after a confirmation", async () => {
    const { user } = await renderApp({ url: "yerime://profile" });
    await user.press(await screen.findByRole("button", { name: "Sign out" }));

    await user.press(screen.getByRole("button", { name: "Sign out" }));

    expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
  });

  test("warns that signing out deletes unsent messages", async () => {
    const { user, store } = await renderScreen(ProfileScreen, { isOnline: false });
    await act(async () => store.dispatch(queueMessage({ threadId: createId(), text: "Hello" })));

    await user.press(screen.getByRole("button", { name: "Sign out" }));

    expect(
      await screen.findByText("1 message has not been sent and will be deleted."),
    ).toBeOnTheScreen();
  });
});

describe("another user's profile", () => {
  const renderProfileOf = (otherUser) =>
    renderScreen(UserProfileScreen, {
      params: { userId: otherUser.id },
      state: { users: [otherUser] },
    });

  test("shows the second bar and the registry number", async () => {
    await renderProfileOf(buildUserProfile({ barCity: "İstanbul", isSecondBar: true }));

    expect(await screen.findByText("İstanbul No. 2 Bar · No. 12345")).toBeOnTheScreen();
  });

  test.each([false, true])(
    "does not truncate a long name if isShortWindow is %p",
    async (isShortWindow) => {
      const fullName = "Ayşe Gülsüm Şehnaz Karaosmanoğlu Büyükçekmeceli";
      useIsShortWindow.mockReturnValue(isShortWindow);

      await renderProfileOf(buildUserProfile({ fullName }));

      expect(await screen.findByText(`Av. ${fullName}`)).not.toHaveProp("numberOfLines");
    },
  );

  test.each([
    [true, "Checked against the bar roll"],
    [false, "Not verified"],
  ])("with isVerified %p says %p", async (isVerified, expectedText) => {
    await renderProfileOf(buildUserProfile({ isVerified }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("says that a user who cannot be seen is unavailable", async () => {
    await renderScreen(UserProfileScreen, { params: { userId: createId() } });

    expect(await screen.findByText("This is no longer available.")).toBeOnTheScreen();
  });

  test("offers no Report or Block for the signed-in user", async () => {
    await renderProfileOf(buildMe());

    await screen.findByRole("heading", { name: "Av. Selin Er" });

    expect(screen.queryByRole("button", { name: "More" })).not.toBeOnTheScreen();
  });
});
