import { screen } from "@testing-library/react-native";

import JobDetailScreen from "@/app/jobs/JobDetailScreen";

import { TEST_IBAN } from "../../fixtures/handover";
import { buildGivenJob, buildTakenJob } from "../../fixtures/jobs";
import { pressButton } from "../../support/screenActions";
import { renderJobScreen } from "./renderJobScreen";

async function openPayment(buildJob, assignment) {
  const view = await renderJobScreen(
    JobDetailScreen,
    buildJob({ status: "completed", assignment }),
  );
  await pressButton(/^Payment/);
  return view;
}

test("the owner copies the IBAN without spaces", async () => {
  const { services } = await openPayment(buildGivenJob, { assigneeIban: TEST_IBAN });

  await pressButton(/TR33 0006/);

  expect(services.systemActions.copyText).toHaveBeenCalledWith(TEST_IBAN);
});

test("the owner marks the fee paid", async () => {
  await openPayment(buildGivenJob);

  await pressButton("Mark paid");

  expect(await screen.findByRole("button", { name: "Payment, ₺2,500, Paid" })).toBeOnTheScreen();
});

test("the owner removes a mistaken mark", async () => {
  await openPayment(buildGivenJob, {
    paidAt: "2027-01-11T05:00:00.000Z",
  });

  await pressButton("Mark unpaid");

  expect(await screen.findByRole("button", { name: "Payment, ₺2,500, Unpaid" })).toBeOnTheScreen();
});

test("an assignee without an IBAN is led to the profile form", async () => {
  const { getCurrentRoute } = await openPayment(buildTakenJob);

  await pressButton("Add IBAN");

  expect(getCurrentRoute().name).toBe("ProfileEdit");
});
