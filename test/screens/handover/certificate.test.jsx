import { screen, waitFor } from "@testing-library/react-native";

import CertificateFormScreen from "@/app/handover/CertificateFormScreen";
import CertificateScreen from "@/app/handover/CertificateScreen";

import { buildCaseDetails, buildPickedFile } from "../../fixtures/handover";
import { buildGivenJob, buildTakenJob } from "../../fixtures/jobs";
import { buildMe } from "../../fixtures/users";
import { pressButton } from "../../support/screenActions";
import { renderJobScreen } from "./renderJobScreen";

const CLIENT_NAME = "Şükrü Çağlar";

describe("status", () => {
  test("the owner records a filing on UYAP", async () => {
    const { user } = await renderJobScreen(CertificateScreen, buildGivenJob());

    await user.press(await screen.findByRole("switch", { name: "I filed it on UYAP" }));

    expect(await screen.findByText("Filed on UYAP")).toBeOnTheScreen();
  });

  test("a signed copy is uploaded as a certificate", async () => {
    const { services, fakeApi } = await renderJobScreen(CertificateScreen, buildGivenJob());
    services.filePicker.pickDocuments.mockResolvedValue([buildPickedFile({ name: "Yetki.pdf" })]);

    await pressButton("Attach signed copy");
    await pressButton("Choose files");

    await screen.findByRole("button", { name: "Delete Yetki.pdf" });
    expect(fakeApi.state.attachments).toMatchObject([{ kind: "certificate" }]);
  });

  test("the assignee sees the status without the owner's controls", async () => {
    await renderJobScreen(CertificateScreen, buildTakenJob());

    expect(await screen.findByText("Missing")).toBeOnTheScreen();
    expect(screen.queryByRole("switch")).toBeNull();
    expect(screen.queryByRole("button", { name: "Prepare certificate" })).toBeNull();
  });

  test("the assignee opens the thread to ask for a missing certificate", async () => {
    const { getCurrentRoute } = await renderJobScreen(CertificateScreen, buildTakenJob());

    await pressButton("Message your colleague");

    await waitFor(() => expect(getCurrentRoute().name).toBe("Thread"));
  });
});

describe("form", () => {
  function renderForm(assignment) {
    const me = buildMe({ taxOffice: "Çankaya", taxNumber: "1234567890" });
    return renderJobScreen(CertificateFormScreen, buildGivenJob({ assignment }), {
      state: { me, caseDetails: buildCaseDetails() },
    });
  }

  async function shareCertificate({ user }) {
    await user.paste(await screen.findByLabelText("Client's name"), CLIENT_NAME);
    await pressButton("Preview");
    await pressButton("Share PDF");
  }

  test("is prefilled from both profiles and the case details", async () => {
    await renderForm({
      assigneeOffice: { officeAddress: "Strazburg Cad. 28", taxOffice: null, taxNumber: null },
    });

    expect(await screen.findByLabelText("File number")).toHaveDisplayValue("2026/418 E.");
    expect(screen.getByLabelText("Your tax office and number")).toHaveDisplayValue(
      "Çankaya / 1234567890",
    );
    expect(screen.getByLabelText("Colleague's office address")).toHaveDisplayValue(
      "Strazburg Cad. 28",
    );
  });

  test("explains the missing office details before the acknowledgement", async () => {
    await renderForm();

    expect(await screen.findByText(/filled in once they confirm attendance/)).toBeOnTheScreen();
  });

  test("shares a PDF with the entered values", async () => {
    const view = await renderForm();

    await shareCertificate(view);

    expect(view.services.fileSharing.sharePdf).toHaveBeenCalledWith({
      fileName: "Yetki belgesi 11.01.2027.pdf",
      html: expect.stringContaining(CLIENT_NAME),
    });
  });

  test("neither sends nor stores the client's name", async () => {
    const view = await renderForm();
    const sendRequest = jest.spyOn(view.services.httpClient, "request");

    await shareCertificate(view);
    await view.flushStorage();

    const records = [
      sendRequest.mock.calls,
      view.store.getState(),
      [...view.services.storage.items],
    ];
    expect(JSON.stringify(records)).not.toContain(CLIENT_NAME);
  });

  test("deletes the cached PDF when the form closes", async () => {
    const { services } = await renderForm();
    await screen.findByLabelText("Client's name");
    services.fileSharing.deleteCachedFiles.mockClear();

    await pressButton("Back");

    expect(services.fileSharing.deleteCachedFiles).toHaveBeenCalled();
  });
});
