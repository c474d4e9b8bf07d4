import { fireEventAsync, screen } from "@testing-library/react-native";
import { useState } from "react";

import VenueField from "@/app/map/VenueField";
import VenuePickerScreen from "@/app/map/VenuePickerScreen";

import { buildVenue } from "../../fixtures/venues";
import { renderScreen } from "../../support/renderScreen";
import { findPin, findVenueRow, getMapCamera } from "./mapScreenActions";

const venue = buildVenue({ name: "İzmir Adliyesi", lat: 38.45, lng: 27.18 });
const POINT = { lat: 38.4, lng: 27.1 };
const EMPTY_VALUE = { venueName: "", venueId: null, venuePoint: null };
const LINKED_VALUE = {
  venueName: venue.name,
  venueId: venue.id,
  venuePoint: { lat: 38.45, lng: 27.18 },
};

async function renderField({ initialValue = EMPTY_VALUE, city = "İzmir", services } = {}) {
  const onChange = jest.fn();

  function Form() {
    const [value, setValue] = useState(initialValue);
    return (
      <VenueField value={value} city={city} onChange={onChange.mockImplementation(setValue)} />
    );
  }

  const options = {
    state: { venues: [venue] },
    screens: { VenuePicker: VenuePickerScreen },
    services,
  };
  return { ...(await renderScreen(Form, options)), onChange };
}

describe("typing", () => {
  test("links the job to a chosen suggestion", async () => {
    const { onChange, user } = await renderField();
    await user.paste(screen.getByLabelText("Venue"), "izmir adl");

    await user.press(await findVenueRow(venue));

    expect(await screen.findByText("Venue on map")).toBeOnTheScreen();
    expect(onChange).toHaveBeenLastCalledWith(LINKED_VALUE);
  });

  test("shows how far a suggestion is from the job's city", async () => {
    const { user } = await renderField();

    await user.paste(screen.getByLabelText("Venue"), "adliye");

    expect(await screen.findByText("Courthouse · 5.7 km from centre")).toBeOnTheScreen();
  });

  test("keeps the link when text is added to the venue's name", async () => {
    const { onChange, user } = await renderField({ initialValue: LINKED_VALUE });
    const venueName = "İzmir Adliyesi, C Blok";

    await user.paste(screen.getByLabelText("Venue"), venueName);

    expect(onChange).toHaveBeenLastCalledWith({ ...LINKED_VALUE, venueName });
  });

  test("drops the link when the name is replaced", async () => {
    const { onChange, user } = await renderField({ initialValue: LINKED_VALUE });

    await user.paste(screen.getByLabelText("Venue"), "Noter");

    expect(onChange).toHaveBeenLastCalledWith({ ...EMPTY_VALUE, venueName: "Noter" });
  });

  test("keeps a point that belongs to no venue", async () => {
    const { onChange, user } = await renderField({
      initialValue: { ...EMPTY_VALUE, venuePoint: POINT },
    });

    await user.paste(screen.getByLabelText("Venue"), "Noter");

    expect(onChange).toHaveBeenLastCalledWith({
      venueName: "Noter",
      venueId: null,
      venuePoint: POINT,
    });
  });
});

test("clearing the point keeps the name", async () => {
  const { onChange, user } = await renderField({ initialValue: LINKED_VALUE });

  await user.press(screen.getByRole("button", { name: "Clear Venue on map" }));

  expect(onChange).toHaveBeenLastCalledWith({ ...EMPTY_VALUE, venueName: venue.name });
});

describe("the city", () => {
  test("is not changed by a venue in another province", async () => {
    const { onChange, user } = await renderField({ city: "Ankara" });
    await user.paste(screen.getByLabelText("Venue"), "izmir adl");

    await user.press(await findVenueRow(venue));

    expect(onChange).toHaveBeenLastCalledWith(LINKED_VALUE);
  });

  test.each([
    ["far from it", "Ankara", LINKED_VALUE.venuePoint, "İzmir"],
    ["just across its border", "İstanbul", { lat: 40.8, lng: 29.44 }, "Kocaeli"],
  ])("gets a warning for a point %s", async (_, city, venuePoint, nearestCity) => {
    await renderField({ initialValue: { ...EMPTY_VALUE, venuePoint }, city });

    expect(
      await screen.findByText(
        `The venue’s nearest province centre is ${nearestCity}. Check that the job is in ${city}.`,
      ),
    ).toBeOnTheScreen();
  });

  test("gets no warning for a point that is nearest to its own centre", async () => {
    const { user } = await renderField({ city: "İzmir" });
    await user.paste(screen.getByLabelText("Venue"), "izmir adl");

    await user.press(await findVenueRow(venue));

    expect(screen.queryByText(/^The venue’s nearest province centre/)).not.toBeOnTheScreen();
  });
});

describe("the picker", () => {
  async function openPicker(options) {
    const result = await renderField(options);
    await result.user.press(screen.getByRole("button", { name: "Pick on map" }));
    await findPin(venue);
    return result;
  }

  test("opens on the job's city with nothing to confirm", async () => {
    await openPicker();

    expect(getMapCamera().center).toEqual({ lat: 38.41, lng: 27.14 });
    expect(screen.getByRole("button", { name: "Use this venue" })).toBeDisabled();
  });

  test("fills in the name, id and point of a pressed pin", async () => {
    const { onChange, user } = await openPicker();

    await user.press(await findPin(venue));
    await user.press(screen.getByRole("button", { name: "Use this venue" }));

    expect(await screen.findByDisplayValue(venue.name)).toBeOnTheScreen();
    expect(onChange).toHaveBeenLastCalledWith(LINKED_VALUE);
  });

  test("replaces a linked venue with any point and keeps the name", async () => {
    const { onChange, user } = await openPicker({ initialValue: LINKED_VALUE });

    await fireEventAsync.press(screen.getByTestId("map"), POINT);
    await user.press(screen.getByRole("button", { name: "Use this point" }));

    expect(await screen.findByText("Point on map")).toBeOnTheScreen();
    expect(onChange).toHaveBeenLastCalledWith({
      venueName: venue.name,
      venueId: null,
      venuePoint: POINT,
    });
  });

  test("moves the map to a search result", async () => {
    const { user } = await openPicker();
    await user.paste(screen.getByLabelText("Search venues"), "izmir");

    await user.press(await findVenueRow(venue));

    expect(await findPin(venue)).toBeSelected();
    expect(getMapCamera().center).toMatchObject(LINKED_VALUE.venuePoint);
  });

  test("changes nothing when the user goes back", async () => {
    const { onChange, user } = await openPicker();
    await user.press(await findPin(venue));

    await user.press(screen.getByRole("button", { name: "Back" }));

    expect(onChange).not.toHaveBeenCalled();
  });

  test("measures from the city's centre in a build without a map", async () => {
    const { user } = await renderField({ initialValue: LINKED_VALUE, services: { MapView: null } });

    await user.press(screen.getByRole("button", { name: "Pick from list" }));

    expect(await screen.findByText("Courthouse · 5.7 km from centre")).toBeOnTheScreen();
  });

  test("picks from a list in a build without a map", async () => {
    const { onChange, user } = await renderField({ services: { MapView: null } });

    await user.press(screen.getByRole("button", { name: "Pick from list" }));
    await user.press(await findVenueRow(venue));

    expect(await screen.findByDisplayValue(venue.name)).toBeOnTheScreen();
    expect(onChange).toHaveBeenLastCalledWith(LINKED_VALUE);
  });
});
