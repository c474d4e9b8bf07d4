const HTML_ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

// The margin is body padding because the iOS and Android renderers treat page margins differently.
const STYLESHEET = `
  @page { size: A4; margin: 0; }
  body { margin: 0; padding: 5em 5em 0; font-family: "Times New Roman", serif; line-height: 1.25; }
  h1 { margin: 0 0 1em; font-size: 1.5em; letter-spacing: 0.06em; text-align: center; }
  h2 { margin: 1.2em 0 0.3em; padding-bottom: 0.2em; border-bottom: 0.5pt solid; font-size: 1em; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 0.14em 0; font-weight: normal; text-align: left; vertical-align: top; }
  th { width: 11.5em; }
  td, footer { overflow-wrap: break-word; }
  td:empty { height: 1.4em; border-bottom: 0.5pt dotted; }
  p { margin: 1.4em 0; text-align: justify; }
  footer { width: 45%; margin-left: auto; text-align: center; break-inside: avoid; }
  .signature { margin-top: 14mm; padding-top: 0.3em; border-top: 0.5pt solid; }
`;

/** Longer values get smaller type, which keeps the signature on the same page as the text. */
const FONT_SIZES = [
  { maxCharacterCount: 750, points: 11 },
  { maxCharacterCount: 1100, points: 10 },
  { maxCharacterCount: 1800, points: 9 },
  { maxCharacterCount: Infinity, points: 8 },
];

function getFontSize(sections) {
  const characterCount = sections
    .flatMap(({ rows }) => rows)
    .reduce((sum, { value }) => sum + value.length, 0);
  return FONT_SIZES.find(({ maxCharacterCount }) => characterCount <= maxCharacterCount).points;
}

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}

function renderRow({ label, value }) {
  return `<tr><th scope="row">${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`;
}

function renderSection({ heading, rows }) {
  return `<h2>${escapeHtml(heading)}</h2><table>${rows.map(renderRow).join("")}</table>`;
}

/**
 * Returns a self-contained A4 document.
 *
 * @param {import("@/utils/certificateContent").Certificate} certificate
 */
export function renderCertificateHtml({
  title,
  sections,
  closing,
  date,
  signatory,
  signatureLabel,
}) {
  return `<!DOCTYPE html>
<html lang="tr">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
    <style>${STYLESHEET}</style>
  </head>
  <body style="font-size: ${getFontSize(sections)}pt">
    <h1>${escapeHtml(title)}</h1>
    ${sections.map(renderSection).join("\n")}
    <p>${escapeHtml(closing)}</p>
    <footer>
      <div>${escapeHtml(date)}</div>
      <strong>${escapeHtml(signatory)}</strong>
      <div class="signature">${escapeHtml(signatureLabel)}</div>
    </footer>
  </body>
</html>`;
}
