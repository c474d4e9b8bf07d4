import { screen } from "@testing-library/react-native";

import { buildGivenJob } from "../../fixtures/jobs";
import { findButton, leavePending, pressButton } from "../../support/screenActions";
import { renderJobDetail } from "./renderJobDetail";

describe("Confirm done", () => {
  test("offers Rate without waiting for the job to be refetched", async () => {
    const { fakeApi } = await renderJobDetail(buildGivenJob({ status: "done_claimed" }));
    fakeApi.setHandler("GET /jobs/{id}", leavePending);

    await pressButton("Confirm done");

    expect(await findButton("Rate")).toBeOnTheScreen();
  });

  test('says "Needs connection" offline', async () => {
    const { setOnline } = await renderJobDetail(buildGivenJob({ status: "done_claimed" }));
    await setOnline(false);

    await pressButton("Confirm done");

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  });

  test.each([
    ["2027-01-14T06:00:00+03:00", "Confirms automatically in 2 days 21 hours"],
    ["2027-01-11T09:45:00+03:00", "Confirms automatically in 45 minutes"],
    ["2027-01-11T08:59:00+03:00", "Confirms automatically in a moment"],
  ])("counts down to the deadline %s", async (autoCompleteAt, expectedText) => {
    await renderJobDetail(buildGivenJob({ status: "done_claimed", autoCompleteAt }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
