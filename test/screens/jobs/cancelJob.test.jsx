import { screen } from "@testing-library/react-native";

import { buildGivenJob, buildOwnJob } from "../../fixtures/jobs";
import { pressButton } from "../../support/screenActions";
import { renderJobDetail } from "./renderJobDetail";

describe("Cancel job", () => {
  test("cancels after a confirmation", async () => {
    await renderJobDetail(buildOwnJob());

    await pressButton("Cancel job");
    await screen.findByText("Cancel this job?");
    await pressButton("Cancel job");

    expect(await screen.findByText("This job was cancelled.")).toBeOnTheScreen();
  });

  test("sends nothing when the confirmation is dismissed", async () => {
    const { fakeApi } = await renderJobDetail(buildOwnJob());

    await pressButton("Cancel job");
    await pressButton("Keep job");

    expect(fakeApi.getRequests("POST /jobs/{id}/cancel")).toHaveLength(0);
  });

  test("names the assignee who will be told", async () => {
    await renderJobDetail(buildGivenJob());

    await pressButton("Cancel job");

    expect(screen.getByText(/^Av. Deniz Şahin will be told not to attend/)).toBeOnTheScreen();
  });
});
