import { parse } from "papaparse";

import { i18n } from "@/locales/i18n";
import { createFeeCsv } from "@/utils/feeCsv";

import { buildFee } from "../../fixtures/handover";
import { buildJobSummary } from "../../fixtures/jobs";

const t = i18n.getFixedT("tr");

function exportRow(overrides) {
  return parse(createFeeCsv([buildFee(overrides)], t), { delimiter: ";", header: true }).data[0];
}

test("starts with a byte order mark", () => {
  expect(createFeeCsv([], t)).toMatch(/^\uFEFF"Tamamlanma tarihi";/);
});

test("writes amounts with a decimal comma and no grouping", () => {
  const row = exportRow({ feeKurus: 1_250_050, expensesKurus: 5 });

  expect(row).toMatchObject({
    "Tevkil ücreti (TL)": "12500,50",
    "Masraf (TL)": "0,05",
    "Toplam (TL)": "12500,55",
  });
});

test("writes dates in Turkey time, day first", () => {
  const row = exportRow({ claimedAt: "2027-01-31T21:30:00.000Z" });

  expect(row["Tamamlanma tarihi"]).toBe("01.02.2027");
});

test("keeps a title with a delimiter, quotes and a line break in one cell", () => {
  const title = 'Keşif; "acil"\nÇağlayan';

  expect(exportRow({ job: buildJobSummary({ title }) }).Görev).toBe(title);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", " =1+1", "\t=1", "=1+1\n2"])(
  "prefixes the title %j so that it is not a formula",
  (title) => {
    expect(exportRow({ job: buildJobSummary({ title }) }).Görev).toBe(`'${title}`);
  },
);
