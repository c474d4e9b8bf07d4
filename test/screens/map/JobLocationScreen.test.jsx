import { screen } from "@testing-library/react-native";

import JobLocationScreen from "@/app/map/JobLocationScreen";

import { createId } from "../../fixtures/ids";
import { buildJob } from "../../fixtures/jobs";
import { renderScreen } from "../../support/renderScreen";
import { getMapCamera } from "./mapScreenActions";

const POINT = { lat: 39.931, lng: 32.8541 };

function renderJobLocation({ services, ...jobFields } = {}) {
  const job = buildJob({ venueName: "Ankara Adliyesi", venuePoint: POINT, ...jobFields });
  return renderScreen(JobLocationScreen, {
    params: { jobId: job.id },
    state: { jobs: [job] },
    services,
  });
}

test("centres the map on the job's point", async () => {
  await renderJobLocation();

  expect(await screen.findByRole("img", { name: "Ankara Adliyesi" })).toBeOnTheScreen();
  expect(getMapCamera().center).toEqual(POINT);
});

test("shows the coordinates in a build without a map", async () => {
  await renderJobLocation({ services: { MapView: null } });

  expect(await screen.findByText("39.93100, 32.85410")).toBeOnTheScreen();
});

test("says when the job has no point", async () => {
  await renderJobLocation({ venuePoint: null });

  expect(await screen.findByText("This job has no point on the map")).toBeOnTheScreen();
});

test("opens the point in the phone's maps app", async () => {
  const { services, user } = await renderJobLocation();
  const openInMapsApp = jest.spyOn(services.location, "openInMapsApp");

  await user.press(await screen.findByRole("button", { name: "Open in Maps" }));

  expect(openInMapsApp).toHaveBeenCalledWith(POINT, "Ankara Adliyesi");
});

test("says when the phone has no maps app", async () => {
  const { services, user } = await renderJobLocation();
  jest.spyOn(services.location, "openInMapsApp").mockRejectedValue(new Error("No activity"));

  await user.press(await screen.findByRole("button", { name: "Open in Maps" }));

  expect(await screen.findByText("No maps app could be opened.")).toBeOnTheScreen();
});

test("opens a linked venue on the Map tab", async () => {
  const venueId = createId();
  const { getCurrentRoute, user } = await renderJobLocation({ venueId });

  await user.press(await screen.findByRole("button", { name: "Who is here" }));

  expect(getCurrentRoute()).toEqual({
    name: "Tabs",
    params: { screen: "Map", params: { venueId } },
  });
});
