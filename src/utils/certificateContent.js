import { format } from "date-fns/format";

import { i18n } from "@/locales/i18n";
import { toTurkeyTime } from "@/utils/turkeyTime";
import { createUserFormatters } from "@/utils/userFormatters";

/**
 * The text of an authorisation certificate, shared by the preview and the PDF. A row with an empty
 * `value` is left blank, to be filled in by hand.
 *
 * @typedef {object} Certificate
 * @property {string} title
 * @property {{ heading: string, rows: { label: string, value: string }[] }[]} sections
 * @property {string} closing
 * @property {string} date
 * @property {string} signatory
 * @property {string} signatureLabel
 */

const CLOSING_SENTENCE =
  "Bu yetki belgesi, 1136 sayılı Avukatlık Kanunu’nun 4667 sayılı Kanun’un 36. maddesiyle değişik " +
  "56. maddesi uyarınca, vekaletname yerine geçmek üzere tarafımdan düzenlenmiştir.";

const { formatUserName, formatBarName } = createUserFormatters({ t: i18n.getFixedT("tr") });

function createRow(label, ...parts) {
  const values = parts.map((part) => (part ?? "").replace(/\s+/g, " ").trim());
  return { label, value: values.filter(Boolean).join(", ") };
}

function createLawyerRows(user, taxDetails, address) {
  return [
    createRow("Adı soyadı", formatUserName(user)),
    createRow("Baro ve sicil no", formatBarName(user), user.barRegistryNo),
    createRow("Vergi dairesi ve no", taxDetails),
    createRow("Adres", address),
  ];
}

/**
 * Returns the certificate for the form `values`. It is Turkish in every app language.
 *
 * @returns {Certificate}
 */
export function createCertificate({ values, owner, assignee, issuedAt }) {
  const journalNumber = values.journalNumber.trim();

  return {
    title: "YETKİ BELGESİ",
    sections: [
      {
        heading: "YETKİ BELGESİ VEREN AVUKAT",
        rows: createLawyerRows(owner, values.ownerTax, values.ownerAddress),
      },
      {
        heading: "YETKİLİ KILINAN AVUKAT",
        rows: createLawyerRows(assignee, values.assigneeTax, values.assigneeAddress),
      },
      {
        heading: "VEKİL EDEN",
        rows: [
          createRow("Adı soyadı", values.clientName),
          createRow("Adres", values.clientAddress),
          createRow(
            "Dayanak vekaletname",
            values.notary,
            values.notaryDate,
            journalNumber && `yevmiye no ${journalNumber}`,
          ),
        ],
      },
      {
        heading: "KAPSAM",
        rows: [
          createRow("Mahkeme / merci", values.court),
          createRow("Esas no", values.fileNumber),
          createRow("Yetkiler", values.scope),
        ],
      },
    ],
    closing: CLOSING_SENTENCE,
    date: format(toTurkeyTime(issuedAt), "dd.MM.yyyy"),
    signatory: formatUserName(owner),
    signatureLabel: "İmza",
  };
}
