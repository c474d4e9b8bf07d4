import { screen } from "@testing-library/react-native";

import UserRow from "@/components/common/UserRow";

import { buildUserSummary } from "../../fixtures/users";
import { renderElement } from "../../support/renderElement";

test("a user without reviews is shown as a new member", async () => {
  await renderElement(<UserRow user={buildUserSummary({ ratingAvg: null, ratingCount: 0 })} />);

  expect(screen.getByText("New member")).toBeOnTheScreen();
});

test("a deleted user is shown as a former member without a rating", async () => {
  await renderElement(<UserRow user={buildUserSummary({ deleted: true, fullName: null })} />);

  expect(screen.getByText("Former member")).toBeOnTheScreen();
  expect(screen.queryByText("4.9")).toBeNull();
});

test("a verified user's name is announced with the badge", async () => {
  await renderElement(
    <UserRow user={buildUserSummary({ fullName: "Burak Öz", isVerified: true })} />,
  );

  expect(screen.getByLabelText("Av. Burak Öz, Verified lawyer")).toBeOnTheScreen();
});
