import { screen, waitFor } from "@testing-library/react-native";

import AttachmentsScreen from "@/app/handover/AttachmentsScreen";

import { ATTACHMENT_BYTES } from "../../fakeApi/handoverHandlers";
import { throwProblem } from "../../fakeApi/responses";
import { buildAttachment, buildPickedFile } from "../../fixtures/handover";
import { buildGivenJob } from "../../fixtures/jobs";
import { pressButton } from "../../support/screenActions";
import { renderJobScreen } from "./renderJobScreen";

const UPLOAD_ROUTE = "POST /jobs/{id}/attachments";

function renderAttachments(attachments = [], job = buildGivenJob()) {
  return renderJobScreen(AttachmentsScreen, job, { state: { attachments } });
}

async function pickDocument(file, uploadHandler) {
  const view = await renderAttachments();
  if (uploadHandler) view.fakeApi.setHandler(UPLOAD_ROUTE, uploadHandler);
  view.services.filePicker.pickDocuments.mockResolvedValue([file]);
  await pressButton("Add files");
  await pressButton("Choose files");
  return view;
}

test("shows an empty state without attachments", async () => {
  await renderAttachments();

  expect(await screen.findByRole("heading", { name: "No files yet" })).toBeOnTheScreen();
});

test("lists an uploaded document", async () => {
  await pickDocument(buildPickedFile({ name: "Cevap dilekçesi.udf" }));

  expect(
    await screen.findByRole("button", { name: /^Cevap dilekçesi\.udf, 2 KB · You/ }),
  ).toBeOnTheScreen();
});

test("shows a progress bar during an upload", async () => {
  await pickDocument(buildPickedFile(), () => new Promise(() => {}));

  expect(
    await screen.findByRole("progressbar", { name: "Uploading Dilekçe.pdf" }),
  ).toBeOnTheScreen();
});

test("retries a failed upload", async () => {
  const { fakeApi } = await pickDocument(buildPickedFile(), () => throwProblem("internal_error"));
  await screen.findByText("1 file was not uploaded");
  fakeApi.resetHandler(UPLOAD_ROUTE);

  await pressButton("Retry Dilekçe.pdf");

  expect(await screen.findByRole("button", { name: "Delete Dilekçe.pdf" })).toBeOnTheScreen();
});

test("refuses an oversized file without sending it", async () => {
  const { fakeApi } = await pickDocument({ name: "Tarama.pdf", size: 11_000_000 });

  expect(await screen.findByText("The file is larger than 10 MB.")).toBeOnTheScreen();
  expect(fakeApi.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test("offers no retry for a file whose content the server refused", async () => {
  await pickDocument(buildPickedFile(), () => throwProblem("file_type_unsupported"));

  await screen.findByText(/the content must match the extension/);

  expect(screen.queryByRole("button", { name: /^Retry/ })).toBeNull();
});

test("names photos after the current time in Turkey", async () => {
  const { services } = await renderAttachments();

  await pressButton("Add files");
  await pressButton("Choose photos");

  expect(services.filePicker.pickPhotos).toHaveBeenCalledWith("Photo 2027-01-11 09.00.00");
});

test("leads to the system settings when camera access is denied", async () => {
  const { services } = await renderAttachments();
  services.filePicker.requestCameraPermission.mockResolvedValue(false);

  await pressButton("Add files");
  await pressButton("Take a photo");
  await pressButton("Settings");

  expect(services.systemActions.openAppSettings).toHaveBeenCalled();
});

test("opens a downloaded attachment in the share sheet", async () => {
  const { services } = await renderAttachments([buildAttachment()]);

  await pressButton(/^Duruşma tutanağı\.pdf/);

  await waitFor(() =>
    expect(services.fileSharing.shareFile).toHaveBeenCalledWith({
      fileName: "Duruşma tutanağı.pdf",
      mimeType: "application/pdf",
      content: Uint8Array.from(ATTACHMENT_BYTES),
    }),
  );
});

test("deletes an attachment after a confirmation", async () => {
  await renderAttachments([buildAttachment()]);

  await pressButton("Delete Duruşma tutanağı.pdf");
  await pressButton("Delete");

  expect(await screen.findByRole("heading", { name: "No files yet" })).toBeOnTheScreen();
});

test("offers no deletion that the server does not allow", async () => {
  await renderAttachments([buildAttachment({ canDelete: false })]);

  await screen.findByText("Duruşma tutanağı.pdf");

  expect(screen.queryByRole("button", { name: /^Delete/ })).toBeNull();
});

test("lets the owner read but not add files after the assignment has ended", async () => {
  await renderAttachments(
    [buildAttachment({ isShared: false })],
    buildGivenJob({ status: "cancelled" }),
  );

  expect(await screen.findByRole("heading", { name: "Earlier assignments" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add files" })).toBeNull();
});
