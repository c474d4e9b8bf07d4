import { screen, waitFor } from "@testing-library/react-native";

import FeesRow from "@/app/handover/FeesRow";
import FeesScreen from "@/app/handover/FeesScreen";
import JobDetailScreen from "@/app/jobs/JobDetailScreen";

import { buildFee, TEST_IBAN } from "../../fixtures/handover";
import { buildGivenJob, buildTakenJob } from "../../fixtures/jobs";
import { renderScreen } from "../../support/renderScreen";
import { renderJobScreen } from "./renderJobScreen";

const FEE_SUMMARY = {
  toPayKurus: 258_500,
  toReceiveKurus: 400_000,
  months: [{ month: "2027-01", payableKurus: 258_500, receivableKurus: 650_000 }],
};

describe("payment of a job", () => {
  async function openPayment(buildJob, assignment) {
    const view = await renderJobScreen(
      JobDetailScreen,
      buildJob({ status: "completed", assignment }),
    );
    await view.pressButton(/^Payment/);
    return view;
  }

  test("the owner copies the IBAN without spaces", async () => {
    const { pressButton, services } = await openPayment(buildGivenJob, { assigneeIban: TEST_IBAN });

    await pressButton("Copy IBAN");

    expect(services.systemActions.copyText).toHaveBeenCalledWith(TEST_IBAN);
  });

  test("the owner marks the fee paid", async () => {
    const { pressButton } = await openPayment(buildGivenJob);

    await pressButton("Mark paid");

    expect(await screen.findByRole("button", { name: "Payment, ₺2,500, Paid" })).toBeOnTheScreen();
  });

  test("the owner removes a mistaken mark", async () => {
    const { pressButton } = await openPayment(buildGivenJob, {
      paidAt: "2027-01-11T05:00:00.000Z",
    });

    await pressButton("Mark unpaid");

    expect(
      await screen.findByRole("button", { name: "Payment, ₺2,500, Unpaid" }),
    ).toBeOnTheScreen();
  });

  test("an assignee without an IBAN is led to the profile form", async () => {
    const { pressButton, getCurrentRoute } = await openPayment(buildTakenJob);

    await pressButton("Add IBAN");

    expect(getCurrentRoute().name).toBe("ProfileEdit");
  });
});

describe("Fees", () => {
  const renderFees = (fees) =>
    renderScreen(FeesScreen, { state: { fees, feeSummary: FEE_SUMMARY } });

  test("shows an empty state without fees", async () => {
    await renderScreen(FeesScreen);

    expect(await screen.findByRole("heading", { name: "No fees yet" })).toBeOnTheScreen();
  });

  test.each([
    ["To receive", "Total ₺6,500"],
    ["To pay", "Total ₺2,585"],
  ])("the tab %j shows its own monthly total", async (tabName, expectedTotal) => {
    const { user } = await renderFees([buildFee(), buildFee({ direction: "payable" })]);

    await user.press(screen.getByRole("tab", { name: tabName }));

    expect(await screen.findByRole("heading", { name: "January 2027" })).toBeOnTheScreen();
    expect(await screen.findByText(expectedTotal)).toBeOnTheScreen();
  });

  test("updates the list when a fee is marked received", async () => {
    const { user } = await renderFees([buildFee()]);

    await user.press(await screen.findByRole("button", { name: /Witness hearing/ }));
    await user.press(screen.getByRole("button", { name: "Mark received" }));

    expect(await screen.findByText("Received")).toBeOnTheScreen();
  });

  test("exports the fees of every page", async () => {
    const fees = Array.from({ length: 101 }, () => buildFee({ direction: "payable" }));
    const { user, services } = await renderFees(fees);
    const { shareFile } = services.fileSharing;

    await user.press(screen.getByRole("button", { name: "Export CSV" }));

    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    expect(shareFile.mock.lastCall[0].content.match(/Witness hearing/g)).toHaveLength(101);
  });
});

test("the Profile row shows both outstanding amounts", async () => {
  await renderScreen(FeesRow, { state: { feeSummary: FEE_SUMMARY } });

  expect(await screen.findByText("₺4,000 to receive · ₺2,585 to pay")).toBeOnTheScreen();
});
