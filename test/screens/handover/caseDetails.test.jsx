import { screen, waitFor } from "@testing-library/react-native";

import CaseDetailsScreen from "@/app/handover/CaseDetailsScreen";

import { buildCaseDetails } from "../../fixtures/handover";
import { buildAppliedJob, buildOwnJob, buildTakenJob } from "../../fixtures/jobs";
import { pressButton } from "../../support/screenActions";
import { renderJobScreen } from "./renderJobScreen";

async function editFileNumber(fileNumber) {
  const view = await renderJobScreen(CaseDetailsScreen, buildOwnJob());
  await view.user.paste(await screen.findByLabelText("File number"), fileNumber);
  return view;
}

test("saves the owner's trimmed values and goes back", async () => {
  const { fakeApi, getCurrentRoute } = await editFileNumber(" 2026/418 E. ");

  await pressButton("Save");

  await screen.findByText("Case details saved");
  expect(fakeApi.state.caseDetails.fileNumber).toBe("2026/418 E.");
  expect(getCurrentRoute().name).toBe("Tabs");
});

test("refuses a value over its limit", async () => {
  const { fakeApi } = await editFileNumber("1".repeat(61));

  await pressButton("Save");

  expect(await screen.findByText("Use at most 60 characters.")).toBeOnTheScreen();
  expect(fakeApi.getRequests("PUT /jobs/{id}/case-details")).toEqual([]);
});

test("keeps the values when saving offline", async () => {
  const { setOnline } = await editFileNumber("2026/418 E.");
  await setOnline(false);

  await pressButton("Save");

  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  expect(screen.getByLabelText("File number")).toHaveDisplayValue("2026/418 E.");
});

test.each([
  ["Keep editing", "ScreenUnderTest"],
  ["Discard", "Tabs"],
])("answering %j when leaving an edited form ends on %s", async (buttonName, expectedRouteName) => {
  const { getCurrentRoute } = await editFileNumber("2026/418 E.");

  await pressButton("Back");
  await pressButton(buttonName);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test("is read-only for the assignee", async () => {
  await renderJobScreen(CaseDetailsScreen, buildTakenJob(), {
    state: { caseDetails: buildCaseDetails() },
  });

  expect(await screen.findByText("2026/418 E.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test("tells the assignee when the owner has written nothing", async () => {
  await renderJobScreen(CaseDetailsScreen, buildTakenJob());

  expect(await screen.findByRole("heading", { name: "No case details" })).toBeOnTheScreen();
});

test("lets the assignee ask for missing details", async () => {
  const { getCurrentRoute } = await renderJobScreen(CaseDetailsScreen, buildTakenJob());

  await pressButton("Message your colleague");

  await waitFor(() => expect(getCurrentRoute().name).toBe("Thread"));
});

test("offers no request for the details of a completed job", async () => {
  await renderJobScreen(CaseDetailsScreen, buildTakenJob({ status: "completed" }));
  await screen.findByRole("heading", { name: "No case details" });

  expect(screen.queryByRole("button", { name: "Message your colleague" })).toBeNull();
});

test("is unavailable to an applicant", async () => {
  await renderJobScreen(CaseDetailsScreen, buildAppliedJob());

  expect(await screen.findByRole("heading", { name: "No longer available" })).toBeOnTheScreen();
});
