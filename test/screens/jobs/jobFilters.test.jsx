import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import JobsScreen from "@/app/jobs/JobsScreen";
import { selectJobFilters } from "@/store/jobFiltersSlice";

import { createId } from "../../fixtures/ids";
import { buildJob } from "../../fixtures/jobs";
import { buildMe } from "../../fixtures/users";
import { pickDateTime } from "../../support/fieldActions";
import { renderScreen } from "../../support/renderScreen";
import { findButton, pressButton, pressControl } from "../../support/screenActions";

const VENUE = { id: createId(), name: "Ankara Adliyesi" };

async function renderFilters(options) {
  const result = await renderScreen(JobsScreen, {
    state: { jobs: [buildJob({ venueId: VENUE.id })] },
    ...options,
  });
  await findButton(/Witness hearing/);
  return { ...result, getLastQuery: () => result.fakeApi.getRequests("GET /jobs").at(-1).query };
}

async function selectFilter(chipName, optionName) {
  await pressButton(chipName);
  await pressControl("radio", optionName);
}

const typeSearch = (text) => fireEvent.changeText(screen.getByRole("searchbox"), text);

test.each([
  ["City", "İzmir", { city: "İzmir" }],
  ["Type", "File review", { type: "file_review" }],
  ["Date", "Tomorrow", { from: "2027-01-11T21:00:00.000Z", to: "2027-01-12T21:00:00.000Z" }],
])("the %s filter requests %s", async (chipName, optionName, expectedQuery) => {
  const { getLastQuery } = await renderFilters();

  await selectFilter(chipName, optionName);

  await waitFor(() => expect(getLastQuery()).toEqual(expectedQuery));
});

test("the district filter offers the districts of the chosen city", async () => {
  const { getLastQuery } = await renderFilters();
  await selectFilter("City", "İzmir");

  await selectFilter("District", "Konak");

  await waitFor(() => expect(getLastQuery()).toEqual({ city: "İzmir", district: "Konak" }));
});

test("changing the city clears the district", async () => {
  const { getLastQuery } = await renderFilters();
  await selectFilter("City", "İzmir");
  await selectFilter("District", "Konak");

  await selectFilter("City: İzmir", "Çorum");

  await waitFor(() => expect(getLastQuery()).toEqual({ city: "Çorum" }));
});

test("the home city is the first city offered", async () => {
  await renderFilters({ state: { me: buildMe({ homeCity: "İzmir" }), jobs: [buildJob()] } });

  await pressButton("City");

  expect(screen.getAllByRole("radio")[1]).toHaveTextContent(/İzmir/);
});

test("a custom date range includes its last day", async () => {
  const { getLastQuery } = await renderFilters();
  await pressButton("Date");

  await pickDateTime("From", "2027-01-14");
  await pickDateTime("To", "2027-01-15");
  await pressButton("Show jobs");

  expect(await findButton("Date: 14 Jan – 15 Jan")).toBeOnTheScreen();
  expect(getLastQuery()).toEqual({
    from: "2027-01-13T21:00:00.000Z",
    to: "2027-01-15T21:00:00.000Z",
  });
});

test("a first day after the last day moves the last day", async () => {
  await renderFilters();
  await pressButton("Date");

  await pickDateTime("From", "2027-01-14");
  await pressButton("Show jobs");

  expect(await findButton("Date: 14 Jan")).toBeOnTheScreen();
});

test("a burst of keystrokes sends one search", async () => {
  const { fakeApi } = await renderFilters();

  ["i", "iz", "izmir"].forEach(typeSearch);
  await screen.findByText("No matching jobs");

  const searchTexts = fakeApi.getRequests("GET /jobs").map(({ query }) => query.q);
  expect(searchTexts.filter(Boolean)).toEqual(["izmir"]);
});

test("Clear filters restores the full list", async () => {
  await renderFilters();
  typeSearch("izmir");

  await pressButton("Clear filters");

  expect(await findButton(/Witness hearing/)).toBeOnTheScreen();
  expect(screen.getByRole("searchbox")).toHaveDisplayValue("");
});

test("a chip's clear button removes only its filter", async () => {
  const { getLastQuery } = await renderFilters();
  await selectFilter("City", "İzmir");
  await selectFilter("Type", "Filing");

  await pressButton("Clear İzmir");

  await waitFor(() => expect(getLastQuery()).toEqual({ type: "filing" }));
});

test("a city without jobs offers to follow it", async () => {
  await renderFilters();

  await selectFilter("City", "Çorum");

  expect(await findButton("Follow Çorum")).toBeOnTheScreen();
});

test("all five filters survive a restart", async () => {
  const { restartStore } = await renderFilters();
  await selectFilter("City", "İzmir");
  await selectFilter("District", "Konak");
  await selectFilter("Type", "Filing");
  await selectFilter("Date", "Today");
  typeSearch("petition");

  await screen.unmountAsync();
  const store = await restartStore();

  expect(selectJobFilters(store.getState())).toMatchObject({
    city: "İzmir",
    district: "Konak",
    type: "filing",
    dateRange: { preset: "today" },
    searchText: "petition",
  });
});

describe("a venue from the map", () => {
  async function openVenueWithCityFilter() {
    const result = await renderFilters();
    await selectFilter("City", "İzmir");
    await act(async () => result.navigationRef.setParams({ venue: VENUE }));
    return result;
  }

  test("shows its jobs whatever filters are remembered", async () => {
    const { getLastQuery } = await openVenueWithCityFilter();

    expect(await findButton(/Witness hearing/)).toBeOnTheScreen();
    expect(getLastQuery()).toEqual({ venueId: VENUE.id });
  });

  test("restores the remembered filters when it is cleared", async () => {
    await openVenueWithCityFilter();

    await pressButton("Clear Ankara Adliyesi");

    expect(await findButton("City: İzmir")).toBeOnTheScreen();
  });
});
