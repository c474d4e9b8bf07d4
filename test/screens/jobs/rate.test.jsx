import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import RateScreen from "@/app/jobs/RateScreen";

import { handlers as jobHandlers } from "../../fakeApi/jobsHandlers";
import { throwProblem, throwTimeout } from "../../fakeApi/responses";
import { buildGivenJob, buildTakenJob } from "../../fixtures/jobs";
import { buildReview } from "../../fixtures/users";
import { fillField, pressButton, pressControl, queryButton } from "../../support/screenActions";
import { renderJobDetail } from "./renderJobDetail";

const RATE_ROUTE = "POST /jobs/{id}/rate";
const COMMENT_LABEL = "Comment (optional)";

const buildRatedJob = (review) =>
  buildGivenJob({ status: "completed", allowedActions: [], myReview: buildReview(review) });

async function openRateScreen(job = buildGivenJob({ status: "completed" }), handlers) {
  const result = await renderJobDetail(job, { screens: { Rate: RateScreen }, handlers });
  await pressButton(job.myReview ? "Edit rating" : "Rate");
  await screen.findByLabelText(COMMENT_LABEL);
  return result;
}

describe("a new rating", () => {
  test.each([
    ["owner", "Deniz Şahin", buildGivenJob({ status: "completed" })],
    ["assignee", "Elif Aydın", buildTakenJob({ status: "completed" })],
  ])("by the %s is about %s", async (role, expectedName, job) => {
    await openRateScreen(job);

    expect(screen.getByText(`How was working with Av. ${expectedName}?`)).toBeOnTheScreen();
  });

  test("appears on Job Detail once it is sent", async () => {
    await openRateScreen();

    await pressControl("radio", "4 stars");
    await fillField(COMMENT_LABEL, "Well prepared.");
    await pressButton("Send rating");
    await screen.findByText("Your rating");

    expect(screen.getByLabelText("4 stars")).toBeOnTheScreen();
    expect(screen.getByText("Well prepared.")).toBeOnTheScreen();
  });

  test("requires stars", async () => {
    const { fakeApi } = await openRateScreen();

    await pressButton("Send rating");

    expect(await screen.findByText("Choose from 1 to 5 stars.")).toBeOnTheScreen();
    expect(fakeApi.getRequests(RATE_ROUTE)).toHaveLength(0);
  });

  if (Platform.OS === "ios") {
    test("announces missing stars to VoiceOver", async () => {
      await openRateScreen();

      await pressButton("Send rating");
      await screen.findByText("Choose from 1 to 5 stars.");

      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        "Choose from 1 to 5 stars.",
        { queue: true },
      );
    });
  }

  test("refuses a comment over 500 characters", async () => {
    await openRateScreen();

    await fillField(COMMENT_LABEL, "a".repeat(501));
    await pressButton("Send rating");

    expect(await screen.findByText("Use at most 500 characters.")).toBeOnTheScreen();
  });

  test("keeps its stars and comment after a failure", async () => {
    await openRateScreen(undefined, { [RATE_ROUTE]: () => throwProblem("internal_error") });

    await pressControl("radio", "4 stars");
    await fillField(COMMENT_LABEL, "Well prepared.");
    await pressButton("Send rating");
    await screen.findByText(/went wrong on our side/);

    expect(screen.getByRole("radio", { name: "4 stars" })).toBeChecked();
    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue("Well prepared.");
  });

  test("whose response was lost is retried as an edit", async () => {
    const { fakeApi } = await openRateScreen();
    fakeApi.setHandler(RATE_ROUTE, (request) => {
      jobHandlers[RATE_ROUTE](request);
      throwTimeout();
    });
    await pressControl("radio", "4 stars");
    await pressButton("Send rating");

    await pressButton("Save rating");

    expect(await screen.findByText("Rating updated")).toBeOnTheScreen();
  });
});

describe("an existing rating", () => {
  test("can be changed within 7 days", async () => {
    const { fakeApi } = await openRateScreen(buildRatedJob({ stars: 3, comment: "Arrived late." }));

    await pressControl("radio", "5 stars");
    await pressButton("Save rating");
    await screen.findByText("Rating updated");

    expect(fakeApi.state.jobs[0].myReview).toMatchObject({ stars: 5, comment: "Arrived late." });
  });

  test("is read-only after 7 days", async () => {
    await renderJobDetail(buildRatedJob({ editableUntil: "2027-01-11T08:59:00+03:00" }));

    expect(screen.getByText("Your rating")).toBeOnTheScreen();
    expect(queryButton("Edit rating")).not.toBeOnTheScreen();
  });
});
