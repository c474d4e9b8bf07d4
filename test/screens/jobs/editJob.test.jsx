import { screen, waitFor } from "@testing-library/react-native";

import { throwProblem } from "../../fakeApi/responses";
import { createId } from "../../fixtures/ids";
import { buildGivenJob, buildOwnJob } from "../../fixtures/jobs";
import { fillField, pressButton, pressControl } from "../../support/screenActions";
import { renderJobForm } from "./renderJobForm";

describe("editing", () => {
  const renderEditForm = (job, options) =>
    renderJobForm({ params: { jobId: job.id }, state: { jobs: [job] }, ...options });

  test("changes one field and preserves the others", async () => {
    const job = buildOwnJob({
      feeKurus: 125_050,
      venueId: createId(),
      venuePoint: { lat: 39.93, lng: 32.85 },
    });
    const { fakeApi } = await renderEditForm(job);

    await fillField("Title", "Expert hearing");
    await pressButton("Save changes");
    await screen.findByText("Changes saved");

    expect(fakeApi.state.jobs).toEqual([{ ...job, title: "Expert hearing" }]);
  });

  test("goes back after the save without asking", async () => {
    const { getCurrentRoute } = await renderEditForm(buildOwnJob());

    await fillField("Fee", "3000");
    await pressButton("Save changes");

    await waitFor(() => expect(getCurrentRoute()).toEqual({ name: "Tabs" }));
  });

  test("says that applicants hear of changes", async () => {
    await renderEditForm(buildOwnJob({ applicantCount: 2 }));

    expect(screen.getByText(/Applicants are told/)).toBeOnTheScreen();
  });

  test("marks the date of an expired job at once", async () => {
    await renderEditForm(buildOwnJob({ isExpired: true, startAt: "2027-01-08T07:00:00.000Z" }));

    expect(await screen.findByText("Choose a date and time in the future.")).toBeOnTheScreen();
  });

  test("keeps the form when the job is no longer open", async () => {
    await renderEditForm(buildOwnJob(), {
      handlers: { "PUT /jobs/{id}": () => throwProblem("job_not_open") },
    });

    await fillField("Title", "Expert hearing");
    await pressButton("Save changes");

    expect(await screen.findByText("This job is no longer open.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Expert hearing");
  });
});

describe("posting again", () => {
  const sourceJob = buildGivenJob({
    type: "filing",
    status: "completed",
    startAt: "2026-12-01T06:40:00.000Z",
  });
  const renderRepeatForm = (params) =>
    renderJobForm({
      params: { sourceJobId: sourceJob.id, ...params },
      state: { jobs: [sourceJob] },
    });

  async function postJob(fakeApi) {
    await pressButton("Post job");
    await screen.findByText("Job posted");
    return fakeApi.getRequests("POST /jobs")[0].body;
  }

  test("copies the job to the chosen day", async () => {
    const { fakeApi } = await renderRepeatForm();

    await pressControl("radio", "Tomorrow");
    const body = await postJob(fakeApi);

    expect({ ...sourceJob, startAt: "2027-01-12T06:40:00.000Z" }).toMatchObject(body);
  });

  test("does not guess the date", async () => {
    await renderRepeatForm();

    await pressButton("Post job");

    expect(await screen.findByText("Choose a date.")).toBeOnTheScreen();
  });

  test("with a start time posts the next hearing", async () => {
    const startAt = "2027-04-06T07:20:00.000Z";
    const { fakeApi } = await renderRepeatForm({ startAt });

    const body = await postJob(fakeApi);

    expect(body).toMatchObject({ type: "hearing", title: sourceJob.title, startAt });
  });
});
