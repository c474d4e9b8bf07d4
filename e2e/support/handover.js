import { pressButton } from "./controls.js";

export const PDF_CONTENT = Buffer.from("%PDF-1.7\n1 0 obj\n<<>>\nendobj\ntrailer\n<<>>\n%%EOF\n");

export const CASE_DETAILS = {
  court: "Ankara 12. İş Mahkemesi",
  fileNumber: "2026/418 E.",
  representedSide: "Claimant",
  instructions: "Ask for two weeks to respond to the expert report.",
};

export const OFFICE_PROFILE = {
  phone: "0532 000 00 01",
  officeAddress: "Strazburg Caddesi No: 28/7, Sıhhiye, Çankaya / Ankara",
  taxOffice: "Mithatpaşa",
  taxNumber: "1234567890",
  iban: "TR330006100519786457841326",
};

/** Uploads a PDF to `job` through the API. */
export function uploadAttachment(user, job, { fileName, kind = "document" }) {
  const body = new FormData();
  body.append("file", new File([PDF_CONTENT], fileName));
  return user.post(`/jobs/${job.id}/attachments?kind=${kind}`, body);
}

/** Presses `buttonName` and picks one document. */
export async function chooseFile(page, buttonName, { name, buffer = PDF_CONTENT }) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await pressButton(page, "Choose files");
  await (await fileChooser).setFiles({ name, mimeType: "application/pdf", buffer });
}
