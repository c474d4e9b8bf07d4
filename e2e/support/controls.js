/** Returns the button whose whole accessible name is `name`. */
export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

/** Sets the date or time field named `label` to `value`, as `yyyy-MM-dd` or `HH:mm`. */
export async function pickDateTime(page, label, value) {
  await pressButton(page, label);
  await page.getByRole("textbox", { name: label, exact: true }).fill(value);
  await pressButton(page, "Done");
}
