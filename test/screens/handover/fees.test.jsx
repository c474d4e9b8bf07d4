import { screen, waitFor } from "@testing-library/react-native";

import FeesRow from "@/app/handover/FeesRow";
import FeesScreen from "@/app/handover/FeesScreen";

import { buildFee } from "../../fixtures/handover";
import { renderScreen } from "../../support/renderScreen";

const FEE_SUMMARY = {
  toPayKurus: 258_500,
  toReceiveKurus: 400_000,
  months: [{ month: "2027-01", payableKurus: 258_500, receivableKurus: 650_000 }],
};

describe("Fees", () => {
  const renderFees = (fees) =>
    renderScreen(FeesScreen, { state: { fees, feeSummary: FEE_SUMMARY } });

  test("shows an empty state without fees", async () => {
    await renderScreen(FeesScreen);

    expect(await screen.findByRole("heading", { name: "No fees yet" })).toBeOnTheScreen();
  });

  test.each([
    [
      "To receive",
      "Browse open jobs",
      { name: "Tabs", params: { screen: "Jobs", params: { segment: "open" } } },
    ],
    ["To pay", "Post job", { name: "JobForm" }],
  ])("the empty tab %j leads on with %j", async (tabName, buttonName, expectedRoute) => {
    const { user, getCurrentRoute } = await renderScreen(FeesScreen);
    await user.press(screen.getByRole("tab", { name: tabName }));

    await user.press(await screen.findByRole("button", { name: buttonName }));

    expect(getCurrentRoute()).toEqual(expectedRoute);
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
