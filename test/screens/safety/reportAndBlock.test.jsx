import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import UserProfileScreen from "@/app/profile/UserProfileScreen";
import BlockedUsersScreen from "@/app/safety/BlockedUsersScreen";

import { throwProblem } from "../../fakeApi/responses";
import { buildMe, buildReview, buildUserProfile } from "../../fixtures/users";
import { renderScreen } from "../../support/renderScreen";

function renderProfile(otherUser, state) {
  return renderScreen(UserProfileScreen, {
    params: { userId: otherUser.id },
    state: { users: [otherUser], ...state },
  });
}

async function chooseMenuItem(user, name) {
  await user.press(await screen.findByRole("button", { name: "More" }));
  await user.press(await screen.findByRole("button", { name }));
}

async function sendReport(user, reason) {
  await user.press(await screen.findByRole("radio", { name: reason }));
  await user.press(screen.getByRole("button", { name: "Send report" }));
}

describe("a report", () => {
  test("of a user carries the reason and the details", async () => {
    const otherUser = buildUserProfile();
    const { user, fakeApi } = await renderProfile(otherUser);
    await chooseMenuItem(user, "Report member");
    await user.paste(await screen.findByLabelText("Details (optional)"), " Not on the roll. ");

    await sendReport(user, "Not a lawyer");

    expect(await screen.findByText("Report sent. Thank you.")).toBeOnTheScreen();
    expect(fakeApi.getRequests("POST /abuse-reports")[0].body).toEqual({
      targetType: "user",
      targetId: otherUser.id,
      reason: "not_a_lawyer",
      note: "Not on the roll.",
    });
  });

  test("of a review names that review", async () => {
    const otherUser = buildUserProfile();
    const review = buildReview({ targetId: otherUser.id });
    const { user, fakeApi } = await renderProfile(otherUser, { reviews: [review] });
    await user.press(await screen.findByRole("button", { name: "Report review" }));

    await sendReport(user, "Insult or harassment");

    await screen.findByText("Report sent. Thank you.");
    expect(fakeApi.getRequests("POST /abuse-reports")[0].body).toMatchObject({
      targetType: "review",
      targetId: review.id,
    });
  });

  test("is not offered for the user's own review", async () => {
    const otherUser = buildUserProfile();
    const review = buildReview({ targetId: otherUser.id, author: buildMe() });
    await renderProfile(otherUser, { reviews: [review] });

    await screen.findByText(review.comment);

    expect(screen.queryByRole("button", { name: "Report review" })).not.toBeOnTheScreen();
  });

  test("needs a reason", async () => {
    const { user } = await renderProfile(buildUserProfile());
    await chooseMenuItem(user, "Report member");

    await user.press(await screen.findByRole("button", { name: "Send report" }));

    expect(await screen.findByRole("alert", { name: "Choose a reason." })).toBeOnTheScreen();
  });

  test("keeps its input when it fails", async () => {
    const { user, fakeApi } = await renderProfile(buildUserProfile());
    fakeApi.setHandler("POST /abuse-reports", () => throwProblem("rate_limited"));
    await chooseMenuItem(user, "Report member");
    await user.paste(await screen.findByLabelText("Details (optional)"), "Sends adverts");

    await sendReport(user, "Spam or advertising");

    expect(await screen.findByText(/reached the limit/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Details (optional)")).toHaveDisplayValue("Sends adverts");
  });

  test("asks before discarding typed details", async () => {
    const { user } = await renderProfile(buildUserProfile());
    await chooseMenuItem(user, "Report member");
    await user.paste(await screen.findByLabelText("Details (optional)"), "Sends adverts");

    await user.press(screen.getByRole("button", { name: "Close" }));

    expect(await screen.findByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
  });
});

describe("a block", () => {
  test("makes the profile offer Unblock", async () => {
    const { user } = await renderProfile(buildUserProfile());
    await chooseMenuItem(user, "Block member");

    await user.press(await screen.findByRole("button", { name: "Block", busy: false }));

    expect(
      await screen.findByRole("button", { name: "Unblock Av. Deniz Şahin" }),
    ).toBeOnTheScreen();
  });

  test("says beforehand that it ends an assignment", async () => {
    const { user } = await renderProfile(buildUserProfile({ activeAssignmentCount: 1 }));

    await chooseMenuItem(user, "Block member");

    expect(
      await screen.findByText(
        "You have a job in progress together. Blocking ends that assignment.",
      ),
    ).toBeOnTheScreen();
  });

  test("warns in general terms when the assignments cannot be checked", async () => {
    const { user, fakeApi } = await renderProfile(buildUserProfile());
    await screen.findByRole("button", { name: "More" });
    fakeApi.setHandler("GET /users/{id}", () => throwProblem("internal_error"));

    await chooseMenuItem(user, "Block member");

    expect(await screen.findByText(/^If you have a job in progress together/)).toBeOnTheScreen();
  });
});

describe("Blocked members", () => {
  test("identifies a user by name and bar", async () => {
    const otherUser = buildUserProfile({ barCity: "İzmir", isBlocked: true });

    await renderScreen(BlockedUsersScreen, { state: { users: [otherUser] } });

    expect(await screen.findByText("Av. Deniz Şahin")).not.toHaveProp("numberOfLines");
    expect(screen.getByText("İzmir Bar")).toBeOnTheScreen();
  });

  test("removes a user who is unblocked", async () => {
    const otherUser = buildUserProfile({ isBlocked: true });
    const { user } = await renderScreen(BlockedUsersScreen, { state: { users: [otherUser] } });

    await user.press(await screen.findByRole("button", { name: "Unblock Av. Deniz Şahin" }));

    expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
  });

  test("sends one request for a double tap", async () => {
    const state = { users: [buildUserProfile({ isBlocked: true })] };
    const handlers = { "DELETE /me/blocks/{id}": () => new Promise(() => {}) };
    const { fakeApi } = await renderScreen(BlockedUsersScreen, { state, handlers });
    const button = await screen.findByRole("button", { name: /^Unblock/ });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await waitFor(() => expect(button).toBeBusy());
    expect(fakeApi.getRequests("DELETE /me/blocks/{id}")).toHaveLength(1);
  });
});
