import { pickDateTime } from "./controls.js";

/** Fills the open job form with a hearing in Ankara on `date` at 10:00. */
export async function fillJobForm(page, { title, date }) {
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.getByRole("combobox", { name: "City" }).selectOption({ label: "Ankara" });
  await page.getByRole("combobox", { name: "District" }).selectOption({ label: "Altındağ" });
  await page.getByRole("textbox", { name: "Venue" }).fill("Ankara Adliyesi");
  await page.getByRole("textbox", { name: "Duration" }).fill("45");
  await page.getByRole("textbox", { name: "Fee" }).fill("2.500 TL");
  await pickDateTime(page, "Date", date);
  await pickDateTime(page, "Time", "10:00");
}
