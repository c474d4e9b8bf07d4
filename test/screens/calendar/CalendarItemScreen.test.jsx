import { screen } from "@testing-library/react-native";

import CalendarItemScreen from "@/app/calendar/CalendarItemScreen";

import { throwTimeout } from "../../fakeApi/responses";
import { createId } from "../../fixtures/ids";
import { renderScreen } from "../../support/renderScreen";
import { pressButton } from "../../support/screenActions";
import { renderCalendarItem } from "./renderCalendarItem";

const CREATE_NOTE_ROUTE = "POST /jobs/{id}/notes";

async function renderNoteDraft(text) {
  const context = await renderCalendarItem();
  await pressButton("Add note");
  await context.user.paste(await screen.findByLabelText("Note"), text);
  return context;
}

test("links to the job", async () => {
  const { item, getCurrentRoute } = await renderCalendarItem();

  await pressButton(`${item.title}, For Av. Elif Aydın · ₺2,500`);

  expect(getCurrentRoute()).toEqual({ name: "JobDetail", params: { jobId: item.id } });
});

test("says when the job is not on the calendar", async () => {
  await renderScreen(CalendarItemScreen, { params: { jobId: createId() } });

  expect(await screen.findByRole("heading", { name: "Not on your calendar" })).toBeOnTheScreen();
});

describe("notes", () => {
  test("a saved note is listed", async () => {
    await renderNoteDraft("Courtroom is in block C");

    await pressButton("Save");

    expect(await screen.findByText("Courtroom is in block C")).toBeOnTheScreen();
  });

  test.each([
    ["an upcoming", "2027-01-12T10:00:00+03:00"],
    ["a past", "2026-12-01T10:00:00+03:00"],
  ])("a note of %s job can be edited", async (description, startAt) => {
    const { user } = await renderCalendarItem({ startAt, noteTexts: ["Block C"] });
    await pressButton("Edit note");
    await user.paste(await screen.findByDisplayValue("Block C"), "Block D");

    await pressButton("Save");

    expect(await screen.findByText("Block D")).toBeOnTheScreen();
    expect(screen.queryByText("Block C")).not.toBeOnTheScreen();
  });

  test("a note is deleted after a confirmation", async () => {
    await renderCalendarItem({ noteTexts: ["Block C"] });
    await pressButton("Delete note");

    await pressButton("Delete");

    await screen.findByText("Note deleted");
    expect(screen.queryByText("Block C")).not.toBeOnTheScreen();
  });

  test.each([
    ["blank", "   ", "This field is required."],
    ["over 500 characters", "ş".repeat(501), "Use at most 500 characters."],
  ])("a note that is %s is refused", async (description, text, expectedError) => {
    const { fakeApi } = await renderNoteDraft(text);

    await pressButton("Save");

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(fakeApi.getRequests(CREATE_NOTE_ROUTE)).toEqual([]);
  });

  test("saving offline keeps the text", async () => {
    const { setOnline } = await renderNoteDraft("Block C");
    await setOnline(false);

    await pressButton("Save");

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Block C");
  });

  test("a retry after a timeout reuses the idempotency key", async () => {
    const { fakeApi } = await renderNoteDraft("Block C");
    fakeApi.setHandler(CREATE_NOTE_ROUTE, throwTimeout);
    await pressButton("Save");
    await screen.findByRole("alert");
    fakeApi.resetHandler(CREATE_NOTE_ROUTE);

    await pressButton("Save");

    await screen.findByText("Note saved");
    const keys = fakeApi
      .getRequests(CREATE_NOTE_ROUTE)
      .map(({ headers }) => headers["Idempotency-Key"]);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test("closing the editor asks first, and Keep editing restores the text", async () => {
    await renderNoteDraft("Block C");
    await pressButton("Close");

    await pressButton("Keep editing");

    expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Block C");
  });
});
