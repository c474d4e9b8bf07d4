import { openTab } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";

test("the developer panel switches to a demo member", async ({ createUser, openApp }) => {
  await createUser({ email: "elif@example.com" });
  const page = await openApp(await createUser());

  await page.getByRole("button", { name: "Developer panel" }).click();
  await page.getByRole("button", { name: "Elif Aydın" }).click();

  await openTab(page, "Profile");
  await expect(page.getByRole("heading", { name: "Av. Elif Aydın" })).toBeVisible();
});
