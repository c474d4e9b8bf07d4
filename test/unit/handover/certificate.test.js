import { JOB_TYPES } from "@/generated/enums";
import { createCertificate } from "@/utils/certificateContent";
import { getCertificateFormValues } from "@/utils/certificateForm";
import { renderCertificateHtml } from "@/utils/certificateHtml";

import { buildCaseDetails } from "../../fixtures/handover";
import { buildGivenJob } from "../../fixtures/jobs";
import { buildMe, buildUserProfile } from "../../fixtures/users";

function getFormValues(jobOverrides) {
  return getCertificateFormValues({
    job: buildGivenJob(jobOverrides),
    owner: buildMe(),
    caseDetails: buildCaseDetails(),
  });
}

function renderHtml({ values, owner = buildMe() }) {
  return renderCertificateHtml(
    createCertificate({
      values: { ...getFormValues(), ...values },
      owner,
      assignee: buildUserProfile(),
      issuedAt: "2027-01-11",
    }),
  );
}

test.each(JOB_TYPES)(
  "the default scope of a %s job lists acts and excludes settlement, waiver and admission",
  (type) => {
    expect(getFormValues({ type }).scope).toMatch(
      /almak\. Sulh, feragat ve kabul bu yetkinin kapsamı dışındadır\.$/,
    );
  },
);

test("names the bar in Turkish while the app is in English", () => {
  const html = renderHtml({ owner: buildMe({ barCity: "İstanbul", isSecondBar: true }) });

  expect(html).toContain("İstanbul 2 No&#39;lu Barosu, 54321");
});

test("escapes markup in every value", () => {
  const values = Object.fromEntries(Object.keys(getFormValues()).map((name) => [name, "<b>&"]));

  const html = renderHtml({ values, owner: buildMe({ fullName: "<b>&", barRegistryNo: "<b>" }) });

  expect(html).not.toContain("<b>");
  expect(html).toContain("Av. &lt;b&gt;&amp;");
});

test("joins the notary, date and journal number", () => {
  const html = renderHtml({
    values: { notary: "Ankara 5. Noterliği", notaryDate: "03.02.2026", journalNumber: "1204" },
  });

  expect(html).toContain("Ankara 5. Noterliği, 03.02.2026, yevmiye no 1204");
});

test("leaves the cell of a blank value empty", () => {
  expect(renderHtml({ values: { fileNumber: " \n" } })).toContain("Esas no</th><td></td>");
});
