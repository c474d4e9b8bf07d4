import { screen } from "@testing-library/react-native";

import { createPage, throwProblem } from "../../fakeApi/responses";
import { buildApplicant, buildGivenJob, buildOwnJob } from "../../fixtures/jobs";
import { buildUserProfile } from "../../fixtures/users";
import { findButton, leavePending, pressButton, pullToRefresh } from "../../support/screenActions";
import { renderJobDetail } from "./renderJobDetail";

const APPLICATIONS_ROUTE = "GET /jobs/{id}/applications";
const ASSIGN_ROUTE = "POST /jobs/{id}/assign";
const SECOND_APPLICATION = { applicant: buildUserProfile({ fullName: "Burak Öz" }) };

/** Renders the user's open job with one applicant for each item of `applicationOverrides`. */
async function renderApplicants(applicationOverrides = [{}], { jobOverrides, handlers } = {}) {
  const job = buildOwnJob({ applicantCount: applicationOverrides.length, ...jobOverrides });
  const applicants = applicationOverrides.map((overrides) =>
    buildApplicant({ jobId: job.id, ...overrides }),
  );
  return { job, applicants, ...(await renderJobDetail(job, { state: { applicants }, handlers })) };
}

describe("the applicant list", () => {
  test("says when nobody has applied", async () => {
    await renderApplicants([]);

    expect(screen.getByText("No applicants yet")).toBeOnTheScreen();
  });

  test("shows an applicant's rating, bar and message", async () => {
    await renderApplicants([{ message: "Available all morning." }]);

    expect(await screen.findByText("Available all morning.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Rated 4.9 from 64 reviews")).toBeOnTheScreen();
    expect(screen.getByText(/Ankara Bar/)).toBeOnTheScreen();
  });

  test.each([
    ["isAtVenue", "At venue"],
    ["hasScheduleConflict", "Has taken another job at this time."],
  ])("flags only the applicant with %s", async (flagName, expectedText) => {
    await renderApplicants([{ [flagName]: true }, SECOND_APPLICATION]);

    expect(await screen.findAllByText(expectedText)).toHaveLength(1);
  });

  test("loads further applicants on request", async () => {
    const handlers = {
      [APPLICATIONS_ROUTE]: ({ state, query }) =>
        createPage(state.applicants, { ...query, limit: 1 }),
    };
    await renderApplicants([{}, SECOND_APPLICATION], { handlers });

    await pressButton("Show more applicants");

    expect(await findButton("Assign Av. Burak Öz")).toBeOnTheScreen();
  });

  test("loads on Retry after a failure", async () => {
    const handlers = { [APPLICATIONS_ROUTE]: () => throwProblem("internal_error") };
    const { fakeApi } = await renderApplicants([{}], { handlers });
    await findButton("Retry");
    fakeApi.resetHandler(APPLICATIONS_ROUTE);

    await pressButton("Retry");

    expect(await findButton("Assign Av. Deniz Şahin")).toBeOnTheScreen();
  });

  test("is reloaded by pull to refresh", async () => {
    const { fakeApi, job } = await renderApplicants();
    await findButton("Assign Av. Deniz Şahin");
    fakeApi.state.applicants.push(buildApplicant({ jobId: job.id, ...SECOND_APPLICATION }));

    await pullToRefresh();

    expect(await findButton("Assign Av. Burak Öz")).toBeOnTheScreen();
  });

  test("opens a thread with an applicant", async () => {
    const { fakeApi, job, applicants } = await renderApplicants([{}], {
      handlers: { "POST /threads": leavePending },
    });

    await pressButton("Message Av. Deniz Şahin");

    expect(fakeApi.getRequests("POST /threads")).toMatchObject([
      { body: { userId: applicants[0].applicantId, jobId: job.id } },
    ]);
  });
});

describe("assigning", () => {
  test("shows the badge of a verified applicant", async () => {
    await renderApplicants([{ applicant: buildUserProfile({ isVerified: true }) }]);

    await pressButton("Assign Av. Deniz Şahin");

    expect(screen.getByLabelText("Verified lawyer")).toBeOnTheScreen();
  });

  test("first shows the applicant's bar and registry number", async () => {
    const { fakeApi } = await renderApplicants();

    await pressButton("Assign Av. Deniz Şahin");

    expect(screen.getByText("Ankara Bar")).toBeOnTheScreen();
    expect(screen.getByText("Registry number 12345")).toBeOnTheScreen();
    expect(fakeApi.getRequests(ASSIGN_ROUTE)).toHaveLength(0);
  });

  test("gives the job to the chosen applicant", async () => {
    await renderApplicants([{}, SECOND_APPLICATION]);

    await pressButton("Assign Av. Burak Öz");
    await pressButton("Assign");
    await screen.findByLabelText("Step 2 of 4: Assigned");

    expect(screen.getByText("Av. Burak Öz")).toBeOnTheScreen();
    expect(screen.queryByText("Av. Deniz Şahin")).not.toBeOnTheScreen();
  });

  test("refreshes the view on a 409", async () => {
    const { fakeApi, job } = await renderApplicants();
    await pressButton("Assign Av. Deniz Şahin");
    fakeApi.state.jobs = [
      buildGivenJob({ id: job.id, assignment: { assignee: SECOND_APPLICATION.applicant } }),
    ];

    await pressButton("Assign");

    expect(await screen.findByText("This job is already assigned.")).toBeOnTheScreen();
    expect(await screen.findByText("Av. Burak Öz")).toBeOnTheScreen();
  });

  test("can be retried from the dialog after a server failure", async () => {
    await renderApplicants([{}], {
      handlers: { [ASSIGN_ROUTE]: () => throwProblem("internal_error") },
    });
    await pressButton("Assign Av. Deniz Şahin");

    await pressButton("Assign");
    await screen.findByText(/went wrong on our side/);

    expect(screen.getByText("Assign Av. Deniz Şahin?")).toBeOnTheScreen();
  });

  test("is disabled on an expired job", async () => {
    await renderApplicants([{}], {
      jobOverrides: { isExpired: true, allowedActions: ["edit", "cancel"] },
    });

    expect(await findButton("Assign Av. Deniz Şahin")).toBeDisabled();
  });
});
