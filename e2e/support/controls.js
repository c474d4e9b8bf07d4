/** Returns the button whose whole accessible name is `name`. */
export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

/** Sets the date or time field named `label` to `value`, as `yyyy-MM-dd` or `HH:mm`. */
export async function pickDateTime(page, label, value) {
  await getButton(page, label).click();
  await page.getByRole("textbox", { name: label, exact: true }).fill(value);
  await getButton(page, "Done").click();
}
