import { screen } from "@testing-library/react-native";

import CalendarItemScreen from "@/app/calendar/CalendarItemScreen";

import { buildCalendarItem } from "../../fixtures/calendar";
import { renderScreen } from "../../support/renderScreen";

/** Renders the loaded screen of an item that starts tomorrow at 10:00. */
export async function renderCalendarItem(itemOverrides, options) {
  const item = buildCalendarItem({ startAt: "2027-01-12T10:00:00+03:00", ...itemOverrides });
  const context = await renderScreen(CalendarItemScreen, {
    params: { jobId: item.id },
    state: { calendarItems: [item] },
    ...options,
  });
  await screen.findByRole("heading", { name: "Alarms" });

  return { ...context, item };
}
