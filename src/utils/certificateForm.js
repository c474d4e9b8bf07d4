import { CASE_DETAILS_INPUT_LIMITS, PROFILE_INPUT_LIMITS } from "@/generated/fieldLimits";

const { officeAddress, taxOffice, taxNumber } = PROFILE_INPUT_LIMITS;
const TAX_SEPARATOR = " / ";
const TAX_LIMITS = { maxLength: taxOffice.maxLength + TAX_SEPARATOR.length + taxNumber.maxLength };

/** With every field at its limit, the certificate still fits one A4 page. */
export const CERTIFICATE_FIELD_LIMITS = {
  clientName: { maxLength: 120 },
  clientAddress: officeAddress,
  notary: { maxLength: 60 },
  notaryDate: { maxLength: 20 },
  journalNumber: { maxLength: 20 },
  court: CASE_DETAILS_INPUT_LIMITS.court,
  fileNumber: CASE_DETAILS_INPUT_LIMITS.fileNumber,
  scope: { maxLength: 500 },
  ownerTax: TAX_LIMITS,
  ownerAddress: officeAddress,
  assigneeTax: TAX_LIMITS,
  assigneeAddress: officeAddress,
};

const DEFAULT_ACTS = {
  hearing:
    "Duruşmaya katılmak, beyanda bulunmak, dilekçe ve belge sunmak, dosyayı incelemek ve örnek almak.",
  police_statement:
    "İfade alma işleminde hazır bulunmak, beyanda bulunmak, soruşturma evrakını incelemek ve örnek almak.",
  file_review: "Dosyayı incelemek ve dosyadan örnek almak.",
  filing: "Dilekçe ve belge sunmak, harç ve masraf yatırmak, evrak teslim almak.",
  enforcement_office:
    "İcra dosyasında talepte bulunmak, hacze katılmak, dosyayı incelemek ve örnek almak.",
  other: "Dilekçe ve belge sunmak, dosyayı incelemek ve örnek almak.",
};
const DEFAULT_EXCLUSION = "Sulh, feragat ve kabul bu yetkinin kapsamı dışındadır.";

function formatTaxDetails(office) {
  return [office?.taxOffice, office?.taxNumber].filter(Boolean).join(TAX_SEPARATOR);
}

/** Prefills the form from the signed-in `owner`, the assignment of `job` and its `caseDetails`. */
export function getCertificateFormValues({ job, owner, caseDetails }) {
  const { assigneeOffice } = job.assignment;
  return {
    clientName: "",
    clientAddress: "",
    notary: "",
    notaryDate: "",
    journalNumber: "",
    court: caseDetails.court,
    fileNumber: caseDetails.fileNumber,
    scope: `${DEFAULT_ACTS[job.type]} ${DEFAULT_EXCLUSION}`,
    ownerTax: formatTaxDetails(owner),
    ownerAddress: owner.officeAddress ?? "",
    assigneeTax: formatTaxDetails(assigneeOffice),
    assigneeAddress: assigneeOffice?.officeAddress ?? "",
  };
}
