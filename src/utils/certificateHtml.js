const HTML_ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

// The margin is body padding because the iOS and Android renderers treat page margins differently.
const STYLESHEET = `
  @page { size: A4; margin: 0; }
  body { margin: 0; padding: 15mm 18mm 0; font: 10.5pt/1.25 "Times New Roman", Times, serif; }
  h1 { margin: 0 0 5mm; font-size: 16pt; letter-spacing: 1pt; text-align: center; }
  h2 { margin: 4mm 0 1.2mm; padding-bottom: 0.8mm; border-bottom: 0.5pt solid; font-size: 10.5pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 0.5mm 0; font-weight: normal; text-align: left; vertical-align: top; }
  th { width: 38mm; }
  td, footer { overflow-wrap: break-word; }
  td:empty { height: 5.5mm; border-bottom: 0.5pt dotted; }
  p { margin: 5mm 0; text-align: justify; }
  footer { width: 75mm; margin-left: auto; text-align: center; break-inside: avoid; }
  .signature { margin-top: 14mm; padding-top: 1mm; border-top: 0.5pt solid; }
`;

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
  <body>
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
