import { getButton } from "./controls.js";
import { openTab } from "./device.js";
import { postJob } from "./jobs.js";

export function getSubscribeButton(page) {
  return page.getByRole("button", { name: /^Subscribe for/ });
}

/** Opens the Profile row whose title is `title`. */
export async function openProfileRow(page, title) {
  await openTab(page, "Profile");
  await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
}

/** Chooses the fake store's outcome by its `label` in the developer panel. */
export async function setStoreOutcome(page, label) {
  await getButton(page, "Developer panel").click();
  const panel = page.getByRole("dialog", { name: "Developer panel" });
  await panel.getByRole("tab", { name: "Fakes" }).click();
  await panel
    .getByRole("radiogroup", { name: "Store outcome" })
    .getByRole("radio", { name: label })
    .click();
  await getButton(panel, "Close").click();
}

/** Posts "Hearing 1" to "Hearing {count}", in the order in which Open jobs lists them. */
export async function postNumberedJobs(owner, count) {
  for (let number = 1; number <= count; number += 1) {
    await postJob(owner, {
      title: `Hearing ${number}`,
      startAt: `2027-06-${10 + number}T10:00:00+03:00`,
    });
  }
}
