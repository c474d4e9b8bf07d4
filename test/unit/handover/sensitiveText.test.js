import { findSensitiveText } from "@/utils/sensitiveText";

test.each([
  ["TC 10000000146 müvekkil", "nationalId"],
  ["TCKN:100 000 001 46", "nationalId"],
  ["Salon 3 10000000146", "nationalId"],
  ["2026/418 E. sayılı dosya", "fileNumber"],
  ["E.2026/418", "fileNumber"],
  ["Soruşturma 2025 / 123456.", "fileNumber"],
  ["0532 000 00 01", "phone"],
  ["(532) 000 0001", "phone"],
  ["Tel:+90 532 000 00 01", "phone"],
  ["905320000001", "phone"],
  ["0312-310-00-00", "phone"],
  ["TR33 0006 1005 1978 6457 8413 26", "iban"],
  ["iban tr330006100519786457841326", "iban"],
])("finds in %j only a %s", (text, expectedKind) => {
  expect(findSensitiveText(text)).toEqual([expectedKind]);
});

test.each([
  "12. İş Mahkemesi, 3. kat, 2.500 TL",
  "12/01/2027 09:40",
  "2027/01/12",
  "12.01.2027/09:40",
  "12 Ocak 2027 / 09.40",
  "HMK 6100 sayılı kanun m. 150/1",
  "10000000147",
])("finds nothing in %j", (text) => {
  expect(findSensitiveText(text)).toEqual([]);
});

test("lists every kind that a text contains", () => {
  expect(findSensitiveText("2026/418 E.\n0532 000 00 01")).toEqual(["fileNumber", "phone"]);
});
