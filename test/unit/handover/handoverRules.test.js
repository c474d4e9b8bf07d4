import { isAcknowledgementDue } from "@/utils/assignments";
import { findFileError } from "@/utils/attachmentFiles";
import { groupFeesByMonth } from "@/utils/fees";

import { buildFee } from "../../fixtures/handover";

const TEN_MEGABYTES = 10 * 1024 * 1024;

test.each([
  ["2027-01-11T17:59:00+03:00", false],
  ["2027-01-11T18:00:00+03:00", true],
])("at %s, whether the acknowledgement of the next day's job is due is %s", (now, expected) => {
  expect(isAcknowledgementDue({ startAt: "2027-01-12T06:40:00Z" }, new Date(now))).toBe(expected);
});

test.each([
  ["Tutanak.UDF", TEN_MEGABYTES, undefined],
  ["tarama.tif", 1, undefined],
  ["Tutanak.pdf", TEN_MEGABYTES + 1, "file_too_large"],
  ["Tutanak.pdf.zip", 1, "file_type_unsupported"],
  ["pdf", 1, "file_type_unsupported"],
])("the error of the file %s with %i bytes is %s", (name, size, expectedCode) => {
  expect(findFileError({ name, size })?.code).toBe(expectedCode);
});

test("groups fees by their month in Turkey time", () => {
  const fees = ["2027-02-03T09:00:00Z", "2027-01-31T21:30:00Z", "2027-01-31T20:30:00Z"].map(
    (claimedAt) => buildFee({ claimedAt }),
  );

  const rows = groupFeesByMonth(fees);

  expect(rows.map((row) => row.month ?? row.type)).toEqual([
    "2027-02",
    "fee",
    "fee",
    "2027-01",
    "fee",
  ]);
});
