import { act, fireEvent, screen } from "@testing-library/react-native";

import JobsScreen from "@/app/jobs/JobsScreen";
import JobTypeBadge from "@/components/common/JobTypeBadge";

import { throwProblem } from "../../fakeApi/responses";
import { buildAppliedJob, buildJob, buildOwnJob } from "../../fixtures/jobs";
import { renderScreen } from "../../support/renderScreen";
import { findButton, leavePending, pressButton, pullToRefresh } from "../../support/screenActions";

// Each render of a card renders one JobTypeBadge, so its calls count the card renders.
jest.mock("@/components/common/JobTypeBadge", () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual("@/components/common/JobTypeBadge").default),
}));

const renderOpenJobs = (jobs, options) => renderScreen(JobsScreen, { state: { jobs }, ...options });
const findCard = () => findButton(/Witness hearing/);

describe("a card", () => {
  test("shows the type, fee, venue, time and the owner's rating", async () => {
    await renderOpenJobs([buildJob()]);

    expect(await findCard()).toHaveTextContent(
      /Hearing.*₺2,500.*Ankara Adliyesi · Altındağ, Ankara.*Tomorrow 09:40 · 45 min.*Elif Aydın.*4\.9/,
    );
  });

  test.each([
    ["Be the first", buildJob()],
    ["3 applied", buildJob({ applicantCount: 3 })],
    ["Your post", buildOwnJob()],
    ["You applied", buildAppliedJob()],
    ["In 18 h", buildJob({ startAt: "2027-01-12T03:30:00+03:00" })],
    ["In 40 min", buildJob({ startAt: "2027-01-11T09:40:00+03:00" })],
    ["Now", buildJob({ startAt: "2027-01-11T08:30:00+03:00" })],
  ])("is marked %j when that applies", async (expectedText, job) => {
    await renderOpenJobs([job]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each(["2027-01-12T09:00:00+03:00", "2027-01-11T06:59:00+03:00"])(
    "has no urgency badge for the start %s",
    async (startAt) => {
      await renderOpenJobs([buildJob({ startAt })]);
      await findCard();

      expect(screen.queryByText(/^(Now|In \d+)/)).not.toBeOnTheScreen();
    },
  );

  test("opens Job Detail", async () => {
    const job = buildJob();
    const { getCurrentRoute } = await renderOpenJobs([job]);

    await pressButton(/Witness hearing/);

    expect(getCurrentRoute()).toEqual({ name: "JobDetail", params: { jobId: job.id } });
  });

  test("does not re-render on a keystroke in the search field", async () => {
    await renderOpenJobs([buildJob()]);
    await findCard();
    JobTypeBadge.mockClear();

    fireEvent.changeText(screen.getByRole("searchbox"), "w");

    expect(screen.getByRole("searchbox")).toHaveDisplayValue("w");
    expect(JobTypeBadge).not.toHaveBeenCalled();
  });

  test("does not re-render when a refresh adds a job above it", async () => {
    const { fakeApi } = await renderOpenJobs([buildJob()]);
    await findCard();
    JobTypeBadge.mockClear();
    fakeApi.state.jobs.unshift(buildJob({ type: "filing", title: "File a petition" }));

    await pullToRefresh();
    await screen.findByText("File a petition");

    const renderedTypes = JobTypeBadge.mock.calls.map(([props]) => props.type);
    expect(new Set(renderedTypes)).toEqual(new Set(["filing"]));
  });
});

describe("the list", () => {
  test("shows a skeleton while the first page loads", async () => {
    await renderOpenJobs([], { handlers: { "GET /jobs": leavePending } });

    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test('says "No jobs yet" when nobody has posted', async () => {
    await renderOpenJobs([]);

    expect(await screen.findByText("No jobs yet")).toBeOnTheScreen();
  });

  test("loads on Retry after a failure", async () => {
    const handlers = { "GET /jobs": () => throwProblem("internal_error") };
    const { fakeApi } = await renderOpenJobs([buildJob()], { handlers });
    await screen.findByText("Could not load");
    fakeApi.resetHandler("GET /jobs");

    await pressButton("Retry");

    expect(await findCard()).toBeOnTheScreen();
  });

  test("keeps its jobs when a refresh fails", async () => {
    const { fakeApi } = await renderOpenJobs([buildJob()]);
    await findCard();
    fakeApi.setHandler("GET /jobs", () => throwProblem("internal_error"));

    await pullToRefresh();

    expect(await findCard()).toBeOnTheScreen();
  });

  test("appends the next page at its end", async () => {
    const handlers = {
      "GET /jobs": ({ query }) =>
        query.cursor
          ? { items: [buildJob({ title: "File a petition" })], nextCursor: null }
          : { items: [buildJob()], nextCursor: "1" },
    };
    await renderOpenJobs([], { handlers });
    const lastCard = await findCard();

    await act(async () => fireEvent(lastCard, "endReached"));

    expect(await screen.findByText("File a petition")).toBeOnTheScreen();
    expect(await findCard()).toBeOnTheScreen();
  });

  test("shows an advertisement after the eighth card", async () => {
    await renderOpenJobs(
      Array.from({ length: 9 }, (_, index) => buildJob({ title: `Job ${index + 1}` })),
    );
    await screen.findByText("Advertisement");

    const rowTitles = screen
      .getAllByText(/^(Job \d|Advertisement)$/)
      .map(({ props }) => props.children);

    expect(rowTitles.slice(7)).toEqual(["Job 8", "Advertisement", "Job 9"]);
  });
});

test("the floating button opens the job form", async () => {
  const { getCurrentRoute } = await renderOpenJobs([]);

  await pressButton("Post job");

  expect(getCurrentRoute().name).toBe("JobForm");
});
