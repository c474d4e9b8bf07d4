import { act, screen } from "@testing-library/react-native";

import JobDetailScreen from "@/app/jobs/JobDetailScreen";

import { updateJob } from "../../fakeApi/jobState";
import { throwProblem } from "../../fakeApi/responses";
import { createId } from "../../fixtures/ids";
import { buildGivenJob, buildJob, buildOwnJob, buildTakenJob } from "../../fixtures/jobs";
import { buildUserProfile } from "../../fixtures/users";
import { renderScreen } from "../../support/renderScreen";
import { findButton, leavePending, pressButton, queryButton } from "../../support/screenActions";
import { renderJobDetail } from "./renderJobDetail";

describe("content", () => {
  test("shows every field of the job", async () => {
    await renderJobDetail(buildJob());

    const expectedTexts = [
      "Hearing",
      "Open",
      "₺2,500",
      "Tomorrow, 12 January · 09:40",
      "About 45 min",
      "Ankara Adliyesi",
      "Altındağ, Ankara",
      "Two witnesses will be heard.",
    ];
    expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  test("the owner's summary opens their profile", async () => {
    const job = buildJob();
    const { getCurrentRoute } = await renderJobDetail(job);

    await pressButton(/Elif Aydın/);

    expect(getCurrentRoute()).toEqual({ name: "UserProfile", params: { userId: job.ownerId } });
  });

  test("a deleted owner is a former member without a profile link", async () => {
    const owner = buildUserProfile({ deleted: true, fullName: null, barCity: null });

    await renderJobDetail(buildJob({ owner, status: "cancelled" }));

    expect(screen.getByText("Former member")).toBeOnTheScreen();
    expect(queryButton(/Former member/)).not.toBeOnTheScreen();
  });

  test("a venue with a point opens the map", async () => {
    const job = buildJob({ venuePoint: { lat: 39.93, lng: 32.85 } });
    const { getCurrentRoute } = await renderJobDetail(job);

    await pressButton("Ankara Adliyesi, Altındağ, Ankara");

    expect(getCurrentRoute()).toEqual({ name: "JobLocation", params: { jobId: job.id } });
  });

  test.each([
    ["Assigned to you", buildTakenJob()],
    ["Awaiting your confirmation", buildGivenJob({ status: "done_claimed" })],
    [
      "Waiting for Av. Elif Aydın to confirm. Confirms automatically in 2 days 21 hours.",
      buildTakenJob({ status: "done_claimed" }),
    ],
    ["This job was cancelled.", buildTakenJob({ status: "cancelled" })],
    ["This job is no longer open to applications.", buildJob({ status: "assigned" })],
    [
      "This job has expired and no longer takes applications.",
      buildJob({ isExpired: true, allowedActions: [] }),
    ],
  ])("explains the status with %j", async (expectedText, job) => {
    await renderJobDetail(job);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ["Step 1 of 4: Open", buildOwnJob()],
    ["Step 2 of 4: Assigned", buildTakenJob()],
    ["Step 4 of 4: Confirmed", buildGivenJob({ status: "completed" })],
  ])("announces %j", async (expectedLabel, job) => {
    await renderJobDetail(job);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe("actions", () => {
  test("offers nothing that the server does not allow", async () => {
    await renderJobDetail(buildJob({ allowedActions: [] }));

    expect(queryButton("Apply")).not.toBeOnTheScreen();
  });

  test.each([
    ["Edit", "JobForm", "jobId", buildOwnJob()],
    ["Change date", "JobForm", "jobId", buildOwnJob({ isExpired: true })],
    ["Post again", "JobForm", "sourceJobId", buildOwnJob({ status: "cancelled" })],
    [/^Notes and alarms/, "CalendarItem", "jobId", buildTakenJob()],
    ["Rate", "Rate", "jobId", buildTakenJob({ status: "completed" })],
  ])("%s opens %s with %s", async (buttonName, routeName, paramName, job) => {
    const { getCurrentRoute } = await renderJobDetail(job);

    await pressButton(buttonName);

    expect(getCurrentRoute()).toEqual({ name: routeName, params: { [paramName]: job.id } });
  });

  test.each([
    ["another member", ["Report job", "Block member"], buildJob()],
    ["the owner of an assigned job", ["Post again", "Report member"], buildGivenJob()],
  ])("the menu of %s offers %j", async (viewer, expectedItems, job) => {
    await renderJobDetail(job);

    await pressButton("More");

    expectedItems.forEach((name) => expect(queryButton(name)).toBeOnTheScreen());
  });
});

describe("loading", () => {
  test("shows a skeleton", async () => {
    const handlers = { "GET /jobs/{id}": leavePending };

    await renderScreen(JobDetailScreen, { params: { jobId: createId() }, handlers });

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("recovers on Retry", async () => {
    const job = buildJob();
    const { fakeApi } = await renderScreen(JobDetailScreen, {
      params: { jobId: job.id },
      state: { jobs: [job] },
      handlers: { "GET /jobs/{id}": () => throwProblem("internal_error") },
    });
    await screen.findByText("Could not load");
    fakeApi.resetHandler("GET /jobs/{id}");

    await pressButton("Retry");

    expect(await findButton("Apply")).toBeOnTheScreen();
  });

  test("an unknown job leads back to the list", async () => {
    const { getCurrentRoute } = await renderScreen(JobDetailScreen, {
      params: { jobId: createId() },
    });

    await pressButton("Back to jobs");

    expect(getCurrentRoute()).toEqual({ name: "Tabs", params: { screen: "Jobs" } });
  });

  test("a change on the server appears without a refresh", async () => {
    const job = buildJob();
    const { fakeApi, services } = await renderJobDetail(job);
    updateJob(fakeApi.state, job.id, { feeKurus: 300_000 });

    await act(async () => services.socketServer.emit("job:changed", { jobId: job.id }));

    expect(await screen.findByText("₺3,000")).toBeOnTheScreen();
  });
});
